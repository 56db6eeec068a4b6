import {Platform, Vibration} from 'react-native';

export interface SystemAlert {
  /** A later alert with the same tag takes this one's place. */
  tag: string;
  title: string;
  body: string;
  onOpen(): void;
}

/** On iOS a pulse is always 400 ms, and a pattern gives only when each one starts. */
const PATTERN = Platform.OS === 'ios' ? [0, 600, 600, 600] : [0, 500, 200, 500, 200, 900];

export function soundAlarm(): void {
  Vibration.vibrate(PATTERN);
}

/** Call it from a tap. It resolves once the alarm may sound. */
export async function armAlarm(): Promise<void> {}

/** The phone app shows nothing outside itself. */
export const systemAlertState = (): NotificationPermission | 'unavailable' => 'unavailable';

export async function allowSystemAlerts(): Promise<void> {}

export function showSystemAlert(_alert: SystemAlert): void {}
