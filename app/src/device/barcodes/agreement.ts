export interface Reading {
  text: string;
  /** A bar code rather than a QR or Data Matrix, whose error correction vouches for one read. */
  linear: boolean;
}

export const AGREEING_READS = 2;
const REMEMBERED_MS = 1500;

/**
 * A blurred bar code can be misread, so its text counts only once two pictures agree on it.
 * The returned function takes what one picture held, and gives the texts that count.
 */
export function startAgreement(): (readings: Reading[], now: number) => string[] {
  let recent: {text: string; at: number}[] = [];
  return (readings, now) => {
    recent = recent.filter(({at}) => now - at <= REMEMBERED_MS);
    recent.push(...[...new Set(readings.map(({text}) => text))].map(text => ({text, at: now})));
    const agreed = readings.filter(
      ({text, linear}) =>
        !linear || recent.filter(seen => seen.text === text).length >= AGREEING_READS,
    );
    return [...new Set(agreed.map(({text}) => text))];
  };
}
