/** Only what the person touched, so that an edit never undoes someone else's to another field. */
export const changedFields = <T extends object>(
  now: T,
  before: Partial<Record<keyof T, unknown>>,
): Partial<T> =>
  Object.fromEntries(
    Object.entries(now).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name as keyof T]),
    ),
  ) as Partial<T>;
