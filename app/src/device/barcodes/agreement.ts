export interface Reading {
  text: string;
  /** A bar code rather than a QR or Data Matrix, whose error correction vouches for one read. */
  linear: boolean;
}

const REMEMBERED_MS = 1500;

/**
 * A blurred bar code can be misread, so its text counts only once two pictures agree on it.
 * The returned function takes what one picture held, and gives the texts that count.
 */
export function startAgreement(): (readings: Reading[], now: number) => string[] {
  let recent: {text: string; at: number}[] = [];
  return (readings, now) => {
    recent = recent.filter(({at}) => now - at <= REMEMBERED_MS);
    const agreed = readings.filter(
      ({text, linear}) => !linear || recent.some(seen => seen.text === text),
    );
    recent.push(...readings.map(({text}) => ({text, at: now})));
    return [...new Set(agreed.map(({text}) => text))];
  };
}
