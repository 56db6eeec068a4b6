import type {ComponentProps, ReactElement} from 'react';
import {unstable_createElement as createElement} from 'react-native-web';
import type {PressTargetProps} from './twinProps';

/** The browser's own button knows the keys, and shows hover, focus and press without a render. */
export function PressTarget({
  style,
  disabled,
  testID,
  keepsKeyboard,
  onPress,
  onTapEnd,
  ...rest
}: PressTargetProps): ReactElement {
  return (
    <button
      type="button"
      // A tick or switch that is off while it saves keeps the keyboard's focus.
      disabled={disabled && rest.role === 'button'}
      aria-disabled={disabled || undefined}
      // Without it, Safari gives a button the focus neither on a click nor on Tab.
      tabIndex={disabled ? -1 : 0}
      {...(rest as ComponentProps<'button'>)}
      {...createElement('button', {style, testID}).props}
      onMouseDown={keepsKeyboard ? event => event.preventDefault() : undefined}
      onClick={event => {
        event.stopPropagation();
        if (!disabled) {
          // A press by key counts no clicks.
          if (event.detail > 0) {
            onTapEnd?.();
          }
          onPress();
        }
      }}
    />
  );
}
