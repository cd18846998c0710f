import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, size, space } from '@/constants/metrics';
import { themedStyles } from '@/hooks/useTheme';
import { DiscButton } from './DiscButton';
import { Icon } from './Icon';
import { TextEntry, type TextEntryProps } from './TextEntry';
import { useFocusRing } from './useFocusRing';

interface Props extends Omit<TextEntryProps, 'style'> {
  /** What a screen reader says, and the placeholder unless another is given. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** A button inside the right edge. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, trailing, style, ...input }: Props) {
  const styles = useStyles();
  const { handlers, ring } = useFocusRing(input);
  return (
    <View style={[styles.box, style, ring]}>
      <Icon name="search-outline" colour="muted" />
      <TextEntry
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...input}
        {...handlers}
      />
      {input.value !== '' && (
        <DiscButton icon="close-circle" label="Clear search" colour="outline" onPress={() => input.onChangeText('')} />
      )}
      {trailing}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.search,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderWidth: 1,
    borderRadius: radius.row,
    borderColor: colours.rule,
    backgroundColor: colours.card,
  },
  input: { flex: 1, minHeight: size.field, paddingHorizontal: space.sm },
}));
