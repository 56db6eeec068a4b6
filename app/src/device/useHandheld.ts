import {useRef} from 'react';
import type {TextInput, TextInputProps} from 'react-native';
import {type Burst, type HandheldSetup, isScanned, withKey} from './keyBurst';

/** A phone tells an app only what a field holds, so a scanner is known by how fast that grows. */
export function useHandheld({onRead, onEnter}: HandheldSetup<TextInput>): TextInputProps {
  const held = useRef<{text: string; burst?: Burst}>({text: ''});
  return {
    // The next label needs the focus to stay in the field.
    submitBehavior: 'submit',
    onChange({nativeEvent: {text}}) {
      const {text: before, burst} = held.current;
      const typed = text.startsWith(before) ? text.slice(before.length) : text;
      held.current = {text, burst: withKey(burst, {typed, byPosition: typed}, Date.now())};
    },
    onSubmitEditing() {
      const {text, burst} = held.current;
      if (burst && isScanned(burst, text, Date.now())) {
        held.current = {text: ''};
        onRead(burst);
      } else {
        onEnter();
      }
    },
  };
}
