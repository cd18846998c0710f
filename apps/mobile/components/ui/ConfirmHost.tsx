import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { maxWidth, radius, space } from '@/constants/metrics';
import { themedStyles } from '@/hooks/useTheme';
import { questionStore } from '@/services/confirm';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

/** Shows whatever `confirm` is asking. */
export function ConfirmHost() {
  const styles = useStyles();
  const { asking } = useStore(questionStore);
  if (!asking) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive, answer } = asking;
  return (
    <Overlay centred label={title} onClose={() => answer(false)} style={styles.dialog}>
      <ScrollView contentContainerStyle={styles.content}>
        <Text variant="heading" heading={2}>
          {title}
        </Text>
        {!!message && <Text colour="muted">{message}</Text>}
        <View style={styles.answers}>
          <Button label={cancelLabel} variant="outline" style={styles.answer} onPress={() => answer(false)} />
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            style={styles.answer}
            onPress={() => answer(true)}
          />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = themedStyles((colours) => ({
  dialog: { maxWidth: maxWidth.card, borderRadius: radius.sheet, backgroundColor: colours.card },
  content: { gap: space.sm, padding: space.xl },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.lg },
  answer: { flexGrow: 1 },
}));
