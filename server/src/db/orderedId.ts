import {randomUUID} from 'node:crypto';

/**
 * A UUID of version 7, which starts with the time. Records that are made together then share the
 * pages of each index, where random ids would have a page written for every one.
 */
export function orderedId(): string {
  const time = Date.now().toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomUUID().slice(15)}`;
}
