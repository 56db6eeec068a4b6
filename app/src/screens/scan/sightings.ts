/** A code that has been out of view for this long counts as scanned anew. */
const GONE_AFTER_MS = 2500;

/** The returned function takes a frame's codes, and says whether any has just come into view. */
export function startSightings(): (texts: string[], now: number) => boolean {
  const lastSeen = new Map<string, number>();
  return (texts, now) => {
    const arrived = texts.some(text => now - (lastSeen.get(text) ?? -Infinity) > GONE_AFTER_MS);
    texts.forEach(text => lastSeen.set(text, now));
    return arrived;
  };
}
