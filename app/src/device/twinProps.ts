import type {ReactNode, Ref} from 'react';
import type {AccessibilityProps, StyleProp, TextStyle, View, ViewStyle} from 'react-native';
import type {Ramp} from '@/theme/tokens';

export interface PressTargetProps extends AccessibilityProps {
  onPress(): void;
  /** A finger or the mouse, and not a key, has let go of it. */
  onTapEnd?(): void;
  /** The cursor stays in its field and the keyboard open, as they always do in the phone app. */
  keepsKeyboard?: boolean;
  disabled?: boolean;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

export interface RampProps {
  ramp: Ramp;
  diagonal?: boolean;
}

export interface GlowProps {
  color: string;
  /** Its centre, as shares of the parent such as "40%". */
  x: string;
  y: string;
}

export interface DateInputProps {
  /** The accessible name. */
  label: string;
  value: Date | null;
  mode: 'date' | 'datetime';
  onChange: (date: Date) => void;
  /** In a browser, where it is typed, the field can be empty or hold something that is no date. */
  onNoDate: (empty: boolean) => void;
  style?: StyleProp<ViewStyle>;
  textStyle?: StyleProp<TextStyle>;
}

export interface PhotoPagerProps {
  count: number;
  index: number;
  onIndex: (index: number) => void;
  /** Should fill its parent. */
  renderPhoto: (index: number) => ReactNode;
}

export interface PrintOutProps {
  widthMm: number;
  heightMm: number;
  pages: ReactNode[];
}
