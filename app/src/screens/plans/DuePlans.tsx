import type {ReactElement} from 'react';

/** The plans that fall due in the next 7 days, as a section of a manager's Home. */
export function DuePlans(): ReactElement | null {
  return null;
}
