import {lazy, type PropsWithChildren, type ReactNode, Suspense, useSyncExternalStore} from 'react';
import {watchFragment} from '@/device/pageAddress';

const BoardScreen = lazy(async () => ({default: (await import('./BoardScreen')).BoardScreen}));

const keyInAddress = (): string | null =>
  location.pathname === `${import.meta.env.BASE_URL}board` ? location.hash.slice(1) : null;

/** Shows the wall board at its link, in place of the app. The key stays there for the next start. */
export function BoardGate({children}: PropsWithChildren): ReactNode {
  const key = useSyncExternalStore(watchFragment, keyInAddress);
  return key === null ? (
    children
  ) : (
    <Suspense>
      <BoardScreen key={key} address={location.origin} boardKey={key} />
    </Suspense>
  );
}
