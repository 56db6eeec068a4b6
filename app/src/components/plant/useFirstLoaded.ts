import {useState} from 'react';

/** A form's record as it first was, so that what is typed stays on screen if someone deletes it. */
export function useFirstLoaded<T extends {id: string}>(
  id: string | undefined,
  record?: T,
): T | undefined {
  const [first, setFirst] = useState(record);
  if (record && record.id !== first?.id) {
    setFirst(record);
  }
  return first?.id === id ? first : undefined;
}
