import {Vibration} from 'react-native';

/** One pulse for yes and two for no, so that the answer is felt through a glove. */
export function buzz(good: boolean): void {
  Vibration.vibrate(good ? 80 : [0, 160, 120, 160]);
}
