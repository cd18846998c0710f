import { TEXT_LIMITS } from '@horse-marketplace/domain/limits';
import { countCharacters, groupDigits } from '@horse-marketplace/domain/text';
import { useStore } from 'zustand';
import { createChat } from '@/services/chat/createChat';
import { topicKey } from '@/services/chat/topics';
import type { Topic } from '@/types/chat';
import { useService } from './useServices';

const { min, max } = TEXT_LIMITS.message;

function excessIn(text: string) {
  const excess = countCharacters(text) - max;
  if (excess <= 0) return undefined;
  return `A message can have at most ${groupDigits(max)} characters. Take out ${groupDigits(excess)}.`;
}

const canSend = (text: string) => countCharacters(text) >= min && !excessIn(text);

/** What is typed stays with its conversation, through leaving it and closing the app. */
export function useMessageDraft(topic: Topic) {
  const { drafts, send } = useService(createChat);
  const key = topicKey(topic);
  const text = useStore(drafts, ({ texts }) => texts[key] ?? '');

  function setText(typed: string) {
    const { [key]: _replaced, ...others } = drafts.getState().texts;
    drafts.setState({ texts: typed === '' ? others : { ...others, [key]: typed } });
  }

  function submit() {
    // Read afresh, since a double tap comes twice before the next render.
    const typed = drafts.getState().texts[key] ?? '';
    if (!canSend(typed)) return false;
    send(topic, typed);
    setText('');
    return true;
  }

  return { text, setText, submit, ready: canSend(text), error: excessIn(text) };
}
