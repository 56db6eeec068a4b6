import {usCharacter} from '@mmt/domain';
import {useEffect, useEffectEvent} from 'react';
import type {TextInputProps} from 'react-native';
import {type Burst, type HandheldSetup, isScanned, PAUSE_MS, withKey} from './keyBurst';

const LINE_BREAK = {typed: '\n', byPosition: '\n'};

/** A handheld scanner types wherever the focus is, faster than a person, and ends with Enter or Tab. */
export function useHandheld({
  field,
  listening,
  onRead,
  onEnter,
}: HandheldSetup<HTMLInputElement>): TextInputProps {
  const read = useEffectEvent(onRead);
  useEffect(() => {
    if (!listening) {
      return;
    }
    let burst: Burst | undefined;
    let ending: ReturnType<typeof setTimeout> | undefined;

    function hear(event: KeyboardEvent): void {
      const {key, code, shiftKey, target, timeStamp} = event;
      // AltGr reports itself as Control and Alt.
      const shortcut = event.metaKey || (event.ctrlKey && !event.altKey);
      if (key === 'Enter' || key === 'Tab') {
        if (burst && isScanned(burst, field.current?.value ?? '', timeStamp)) {
          event.preventDefault();
          event.stopPropagation();
          // A code of several lines goes on after its Enter.
          burst = withKey(burst, LINE_BREAK, timeStamp);
          clearTimeout(ending);
          ending = setTimeout(read, PAUSE_MS, burst);
        }
      } else if (/^(.|Dead)$/u.test(key) && !shortcut && !event.repeat) {
        const typed = key === 'Dead' ? '' : key;
        clearTimeout(ending);
        burst = withKey(
          burst,
          {typed, byPosition: usCharacter(code, shiftKey) ?? typed},
          timeStamp,
        );
        if (key !== ' ' && !(target instanceof HTMLInputElement)) {
          field.current?.focus();
          field.current?.select();
        }
      }
    }

    document.addEventListener('keydown', hear, true);
    return () => {
      clearTimeout(ending);
      document.removeEventListener('keydown', hear, true);
    };
  }, [field, listening]);
  return {onSubmitEditing: onEnter};
}
