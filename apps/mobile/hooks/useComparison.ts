import { COMPARE_SIZE } from '@horse-marketplace/domain/stableRules';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { availableAmong, createTicks } from '@/services/stable/createTicks';
import type { StackParams } from '@/types/navigation';
import { useService } from './useServices';
import { useStable } from './useStable';

/** The Stable's horses that the address names. A change to them moves the address and the Stable's ticks alike. */
export function useComparison(joinedIds = '') {
  const navigation = useNavigation<NativeStackNavigationProp<StackParams, 'Compare'>>();
  const ticks = useService(createTicks);
  const byId = useStable((stable) => stable.byId);
  const status = useStable((stable) => stable.status);
  const asked = [...new Set(joinedIds.split(','))].slice(0, COMPARE_SIZE.max);
  const entries = availableAmong(byId, asked);
  const ids = entries.map(({ listingId }) => listingId);

  function show(next: string[]) {
    ticks.set(next);
    navigation.setParams({ ids: next.join() });
  }

  return {
    status,
    entries,
    gone: asked.flatMap((id) => (byId[id]?.available === false ? byId[id].listing.name : [])),
    drop: (id: string) => show(ids.filter((other) => other !== id)),
    /** Puts a horse in another's column, or in a new one. */
    bringIn: (id: string, replacing?: string) =>
      show(replacing ? ids.map((other) => (other === replacing ? id : other)) : [...ids, id]),
  };
}
