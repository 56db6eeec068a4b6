import {useDeferredValue} from 'react';

/** False for a component's first frame, so that what is further down does not hold up its top. */
export const usePainted = (): boolean => useDeferredValue(true, false);
