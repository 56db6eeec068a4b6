import {MINUTE_MS} from '@mmt/domain';
import {useEffect, useState} from 'react';
import {deviceStorage} from '@/device/deviceStorage';

const KEY = 'awaitedCode';
const CODE_LASTS_MS = 10 * MINUTE_MS;

/** The address that a code went to. It is stored, as a phone may end the app while its owner reads mail. */
export function useAwaitedCode(): [
  email: string | undefined,
  set: (email?: string) => Promise<void>,
] {
  const [email, setEmail] = useState<string>();
  useEffect(() => {
    void deviceStorage()
      .getItem(KEY)
      .then(text => {
        const stored = JSON.parse(text ?? '{}') as {email?: string; until?: number};
        setEmail(now => now ?? ((stored.until ?? 0) > Date.now() ? stored.email : undefined));
      });
  }, []);
  async function keep(next?: string): Promise<void> {
    await deviceStorage().setItem(
      KEY,
      JSON.stringify({email: next, until: Date.now() + CODE_LASTS_MS}),
    );
    setEmail(next);
  }
  return [email, keep];
}

export const forgetAwaitedCode = (): Promise<void> => deviceStorage().removeItem(KEY);
