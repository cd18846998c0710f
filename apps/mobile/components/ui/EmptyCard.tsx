import type { ReactNode } from 'react';
import { View } from 'react-native';
import { maxWidth, radius, space } from '@/constants/metrics';
import { themedStyles } from '@/hooks/useTheme';
import type { IconName } from '@/types/icons';
import type { Destination } from '@/types/navigation';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress?: () => void; to?: Destination; busy?: boolean };
  failed?: boolean;
  /** Shown between the words and the button. */
  children?: ReactNode;
}

export function EmptyCard({ icon, title, message, action, failed, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.surround}>
      <View style={styles.card}>
        <View style={[styles.disc, failed && styles.failed]}>
          <Icon name={icon} size="xl" colour={failed ? 'error' : 'accentText'} />
        </View>
        <View role={failed ? 'alert' : undefined} style={styles.words}>
          <Text variant="heading" heading={2} centred>
            {title}
          </Text>
          {!!message && (
            <Text colour="muted" centred>
              {message}
            </Text>
          )}
        </View>
        {children}
        {action && <Button {...action} />}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  surround: { alignItems: 'center', padding: space.lg },
  card: {
    width: '100%',
    maxWidth: maxWidth.card,
    gap: space.lg,
    padding: space.xl,
    borderRadius: radius.row,
    backgroundColor: colours.card,
  },
  disc: { alignSelf: 'center', padding: 20, borderRadius: radius.pill, backgroundColor: colours.accentTint },
  failed: { backgroundColor: colours.errorTint },
  words: { gap: space.xs },
}));
