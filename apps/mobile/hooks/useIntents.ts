import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { intentsOf, type Intent, type IntentKind } from '@/services/outbox/intents';
import { useServices } from './useServices';

/** Picks from the unsent intents of one kind, oldest first. Renders again only when the pick changes (shallowly). */
export function useIntents<Payload, Picked>(kind: IntentKind<Payload>, pick: (intents: Intent<Payload>[]) => Picked) {
  return useStore(
    useServices().outbox.store,
    useShallow((state) => pick(intentsOf(state.intents, kind))),
  );
}
