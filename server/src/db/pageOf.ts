import type {Page} from '@mmt/domain';

/** `rows` holds one more than the limit when there is a next page. */
export function pageOf<T>(rows: T[], limit: number, placeOf: (last: T) => unknown): Page<T> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last ? Buffer.from(JSON.stringify(placeOf(last))).toString('base64url') : null,
  };
}
