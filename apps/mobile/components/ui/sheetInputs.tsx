import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState, type ComponentType } from 'react';
import { TextInput } from 'react-native';
import type { TextEntryProps } from './TextEntry';

/**
 * A sheet's content passes through a portal, so a value held outside the sheet arrives one render late. An input that
 * waited for it would be put back to its old text at each key, which moves the caret and doubles letters.
 */
const keepingUp = (Input: ComponentType<TextEntryProps>) =>
  function SheetInput({ value, onChangeText, ...rest }: TextEntryProps) {
    const [text, setText] = useState({ given: value, shown: value });
    if (value !== text.given) setText({ given: value, shown: value });

    function type(typed: string) {
      setText({ given: value, shown: typed });
      onChangeText?.(typed);
    }

    return <Input {...rest} value={text.shown} onChangeText={type} />;
  };

/** Lifts its sheet clear of the keyboard. */
export const LiftingInput = keepingUp(BottomSheetTextInput as ComponentType<TextEntryProps>);

/** For a sheet that has no room to rise. */
export const StillInput = keepingUp(TextInput);
