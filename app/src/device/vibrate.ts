import {Platform, Vibration} from 'react-native';

/** On iOS a pulse is always 400 ms, and a pattern gives only when each one starts. */
const TWICE = Platform.OS === 'ios' ? [0, 700] : [0, 160, 120, 160];

/** One pulse for yes and two for no, so that the answer is felt through a glove. */
export function vibrate(good: boolean): void {
  Vibration.vibrate(good ? 80 : TWICE);
}
