import {type ReactElement, useState} from 'react';
import {leavePlant} from '@/api/account/profileCalls';
import {ConfirmAction} from '@/components/plant/ConfirmAction';
import {useGoToSection} from '@/components/plant/routing';
import {Button} from '@/components/ui/Buttons';
import {Column} from '@/components/ui/Flex';
import {LogOut} from '@/components/ui/icons';
import {ConfirmSheet} from '@/components/ui/Sheet';
import {useTimer} from '@/data/timerHooks';
import {useOrganization, useStoreSelector, useSignedIn} from '@/data/sessionHooks';
import {counted} from '@/format/words';

/** Signing out, and leaving the organization. `unsent` counts the changes in the queue. */
export function WaysOut({unsent}: {unsent: number}): ReactElement {
  const {session, signOut} = useSignedIn();
  const goToSection = useGoToSection();
  const {name} = useOrganization();
  const alone = useStoreSelector(state => state.directory.people?.length === 1);
  const {timer} = useTimer();
  const [asking, setAsking] = useState<'signOut' | 'leave'>();
  const close = (): void => setAsking(undefined);

  // Both go to Home first, since the address bar decides where the next sign-in lands.
  function endSignIn(): void {
    close();
    goToSection('Home');
    void signOut();
  }

  async function leave(): Promise<void> {
    if (unsent > 0) {
      throw new Error('Send or discard your unsent changes first, under Sync.');
    }
    await leavePlant(session.client);
    goToSection('Home');
    await session.cacheSync.refreshQuietly('profile');
  }

  return (
    <Column gap="sm">
      <Button
        large
        look="white"
        label="Sign out"
        icon={LogOut}
        onPress={() => (unsent > 0 || timer ? setAsking('signOut') : endSignIn())}
      />
      <Button look="link" label="Leave organization" onPress={() => setAsking('leave')} />
      {asking === 'signOut' && (
        <ConfirmSheet
          title={unsent > 0 ? `${counted(unsent, 'change')} not sent yet` : 'Your timer is running'}
          message="Unsent work and a timer stay on this device, and no one hears of them until you sign in here again."
          onClose={close}
          dismiss={{label: 'Stay signed in', onPress: close}}
          confirm={{label: 'Sign out anyway', look: 'danger', onPress: endSignIn}}
        />
      )}
      {asking === 'leave' && (
        <ConfirmAction
          title={`Leave ${name}?`}
          message={
            alone
              ? 'You are its only user, so it is deleted for good, with its assets, parts and plans.'
              : 'You will need a new invite to come back. Someone who appears on a work order cannot leave.'
          }
          label="Leave"
          call={leave}
          onClose={close}
        />
      )}
    </Column>
  );
}
