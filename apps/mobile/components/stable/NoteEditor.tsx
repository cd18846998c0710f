import { TEXT_LIMITS } from '@horse-marketplace/domain/limits';
import { groupDigits } from '@horse-marketplace/domain/text';
import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { TextField } from '@/components/ui/TextField';
import { useNoteDraft } from '@/hooks/useNoteDraft';
import { useOffline } from '@/hooks/useOffline';
import { useStableEntry } from '@/hooks/useStable';
import type { StableEntry } from '@/types/stable';

const { max } = TEXT_LIMITS.note;
const COUNT_FROM = max * 0.8;

interface Props {
  listingId: string;
  autoFocus?: boolean;
}

/** The private note on a horse. It shows nothing unless that horse is in the Stable. */
export function NoteEditor({ listingId, autoFocus }: Props) {
  const entry = useStableEntry(listingId);
  return entry ? <NoteField key={listingId} entry={entry} autoFocus={autoFocus} /> : null;
}

function NoteField({ entry, autoFocus }: { entry: StableEntry; autoFocus?: boolean }) {
  const { length, field } = useNoteDraft(entry.listingId, entry.note);
  // A browser would put the caret before what is already written.
  const [caret, setCaret] = useState(autoFocus ? { start: entry.note.length } : undefined);
  const input = useRef<TextInput>(null);
  useEffect(() => {
    if (!autoFocus) return;
    // A sheet must first see what had the focus, to give it back on closing.
    const frame = requestAnimationFrame(() => input.current?.focus());
    return () => cancelAnimationFrame(frame);
  }, [autoFocus]);

  const saving = useOffline() ? 'Kept on this device until you are online.' : 'Saved as you type.';
  const count = `${groupDigits(length)} of ${groupDigits(max)} characters.`;
  return (
    <TextField
      multiline
      label="Your note"
      placeholder="Questions to ask, viewing times, first impressions"
      hint={`${length < COUNT_FROM ? 'Only you can see this.' : count} ${saving}`}
      error={length > max ? `${count} Only the first ${groupDigits(max)} are saved.` : undefined}
      ref={input}
      selection={caret}
      onSelectionChange={() => setCaret(undefined)}
      {...field}
    />
  );
}
