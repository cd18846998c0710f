import { useRef } from 'react';
import { Platform, View, type TextInput, type TextInputKeyPressEvent, type TextStyle } from 'react-native';
import { DiscButton } from '@/components/ui/DiscButton';
import { FieldError } from '@/components/ui/Field';
import { TextEntry } from '@/components/ui/TextEntry';
import { useFocusRing } from '@/components/ui/useFocusRing';
import { radius, size, space } from '@/constants/metrics';
import { useMessageDraft } from '@/hooks/useMessageDraft';
import { themedStyles } from '@/hooks/useTheme';
import type { Topic } from '@/types/chat';

const TALLEST = 160;
const onWeb = Platform.OS === 'web';

export function Composer({ topic, onSent }: { topic: Topic; onSent: () => void }) {
  const styles = useStyles();
  const input = useRef<TextInput>(null);
  const { handlers, ring } = useFocusRing({});
  const { text, setText, submit, ready, error } = useMessageDraft(topic);

  function send() {
    if (submit()) onSent();
    input.current?.focus();
  }

  /** In a browser, Enter sends and Shift with Enter starts a new line. */
  function sendOnEnter(event: TextInputKeyPressEvent) {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    send();
  }

  return (
    <>
      <FieldError message={error} />
      <View style={[styles.box, ring]}>
        <TextEntry
          ref={input}
          multiline
          aria-label="Message"
          placeholder="Message"
          value={text}
          onChangeText={setText}
          style={styles.input}
          {...handlers}
          {...(onWeb && { rows: 1, enterKeyHint: 'send', onKeyPress: sendOnEnter })}
        />
        <DiscButton
          icon="arrow-up"
          label="Send"
          variant="accent"
          disabled={!ready}
          style={styles.send}
          onPress={send}
        />
      </View>
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.search,
    paddingRight: space.xs,
    borderWidth: 1,
    borderRadius: radius.row,
    borderColor: colours.rule,
    backgroundColor: colours.card,
  },
  input: {
    flex: 1,
    maxHeight: TALLEST,
    paddingLeft: space.lg,
    paddingTop: space.lg,
    paddingBottom: space.lg,
    ...(onWeb && ({ fieldSizing: 'content' } as TextStyle)),
  },
  send: { alignSelf: 'flex-end', marginVertical: space.xs, borderRadius: radius.panel },
}));
