import fc from 'fast-check';

/** Seeded choices, for tests that build up one large state. */
export function dice(seed: number) {
  const rolls = fc.sample(fc.noBias(fc.nat()), {seed, numRuns: 50_000});
  let next = 0;
  const below = (limit: number) => (rolls[next++ % rolls.length] as number) % limit;
  return {
    below,
    chance: (percent: number) => below(100) < percent,
    pick: <T>(choices: readonly T[]) => choices[below(choices.length)] as T,
  };
}
