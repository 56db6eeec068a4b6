import type {SystemAlert} from './alarm';

const PITCHES_HZ = [880, 660, 880, 660, 880, 660];
const NOTE_SECONDS = 0.25;
const VOLUME = 0.2;

/** Calls that arrive together make one sound. */
const QUIET_MS = 3000;

let audio: AudioContext | undefined;
let soundedAt = -Infinity;

/** Call it from a tap. It resolves once the alarm may sound, which a browser allows only then. */
export async function armAlarm(): Promise<void> {
  await (audio ??= new AudioContext()).resume();
}

function play(context: AudioContext): void {
  const {currentTime, destination} = context;
  const tone = new OscillatorNode(context, {type: 'square'});
  PITCHES_HZ.forEach((pitch, place) =>
    tone.frequency.setValueAtTime(pitch, currentTime + place * NOTE_SECONDS),
  );
  tone.connect(new GainNode(context, {gain: VOLUME})).connect(destination);
  tone.start();
  tone.stop(currentTime + PITCHES_HZ.length * NOTE_SECONDS);
}

export function soundAlarm(): void {
  const now = performance.now();
  if (now - soundedAt < QUIET_MS) {
    return;
  }
  soundedAt = now;
  // A sound that had to wait for a tap is no longer news.
  armAlarm().then(
    () => audio && performance.now() - now < QUIET_MS && play(audio),
    () => undefined,
  );
  if ('vibrate' in navigator && navigator.userActivation?.hasBeenActive) {
    navigator.vibrate([500, 200, 500, 200, 900]);
  }
}

/** Browsers show a page's notifications only on HTTPS and localhost. */
export const systemAlertState = (): NotificationPermission | 'unavailable' =>
  isSecureContext && 'Notification' in window ? Notification.permission : 'unavailable';

export async function allowSystemAlerts(): Promise<void> {
  if (systemAlertState() === 'default') {
    await Notification.requestPermission();
  }
}

/** Only from a tab that is not in front. The page itself shows it: no push service takes part. */
export function showSystemAlert({title, onOpen, ...words}: SystemAlert): void {
  if (systemAlertState() !== 'granted' || (!document.hidden && document.hasFocus())) {
    return;
  }
  const options = {...words, requireInteraction: true, renotify: true};
  try {
    const shown = new Notification(title, options);
    shown.onclick = () => {
      window.focus();
      shown.close();
      onOpen();
    };
  } catch {
    // Chrome on Android shows them only through the service worker.
    void navigator.serviceWorker.ready.then(worker => worker.showNotification(title, options));
  }
}
