import { createContext, use, type ComponentType, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { inputText } from '@/constants/typography';
import { themedStyles, useColours } from '@/hooks/useTheme';

export type TextEntryProps = TextInputProps & { ref?: Ref<TextInput> };

/** A phone's sheet supplies its own input, which lifts the sheet clear of the keyboard. */
export const InputKind = createContext<ComponentType<TextEntryProps>>(TextInput);

/** An input with the product's type and colours and no frame. Whatever frames it must show its focus. */
export function TextEntry({ style, ...rest }: TextEntryProps) {
  const Input = use(InputKind);
  const styles = useStyles();
  const colours = useColours();
  // eslint-disable-next-line react-hooks/static-components -- the context holds one of two fixed components.
  return <Input placeholderTextColor={colours.muted} style={[styles.input, style]} {...rest} />;
}

const useStyles = themedStyles((colours) => ({
  input: { ...inputText, minWidth: 0, padding: 0, color: colours.text },
}));
