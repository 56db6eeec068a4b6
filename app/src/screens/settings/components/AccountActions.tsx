import {type ReactElement, useState} from 'react';
import {ConfirmAction} from '@/components/plant/ConfirmAction';
import {useGoToSection} from '@/components/plant/routing';
import {Button} from '@/components/ui/Buttons';
import {Column} from '@/components/ui/Flex';
import {LogOut} from '@/components/ui/icons';
import {ConfirmSheet} from '@/components/ui/Sheet';
import {useLeaveOrganization} from '@/data/accountHooks';
import {useCopy} from '@/data/copyHooks';
import {useMe, useOnline, useOrganization, useSignOut} from '@/data/sessionHooks';
import {useTimer} from '@/data/timerHooks';
import {forgetAddress} from '@/device/pageAddress';
import {counted} from '@/format/words';

/** What signing out now would cost, the worst first. */
function useSignOutRisks(unsent: number): {title: string; message: string}[] {
  const {timer} = useTimer();
  const online = useOnline();
  const {email} = useMe();
  return [
    {
      applies: unsent > 0 || timer,
      title: unsent > 0 ? `${counted(unsent, 'change')} not sent yet` : 'Your timer is running',
      message:
        'Unsent work and a timer stay on this device, and no one hears of them until you sign in here again.',
    },
    {
      applies: !online,
      title: 'You are offline',
      message: 'No one can sign in on this device until the network is back.',
    },
    {
      applies: !email,
      title: 'You have no e-mail to sign in with',
      message: 'Only a new QR code from a manager gets you back in.',
    },
  ].filter(risk => risk.applies);
}

/** Signing out, and leaving the organization. `unsent` counts the changes in the queue. */
export function AccountActions({unsent}: {unsent: number}): ReactElement {
  const signOut = useSignOut();
  const leaveOrganization = useLeaveOrganization();
  const goToSection = useGoToSection();
  const {name} = useOrganization();
  const {email} = useMe();
  const alone = useCopy('users').items.length === 1;
  const risks = useSignOutRisks(unsent);
  const [asking, setAsking] = useState<'signOut' | 'leave'>();
  const close = (): void => setAsking(undefined);

  // Both leave this page, since the address bar decides where the next sign-in lands.
  function endSignIn(): void {
    close();
    goToSection('Home');
    void signOut();
  }

  async function leave(): Promise<void> {
    if (unsent > 0) {
      throw new Error('Send or discard your unsent changes first, under Sync.');
    }
    await leaveOrganization();
    forgetAddress();
  }

  return (
    <Column gap="sm">
      <Button
        large
        look="white"
        label="Sign out"
        icon={LogOut}
        onPress={() => (risks.length > 0 ? setAsking('signOut') : endSignIn())}
      />
      {email && (
        <Button look="link" label="Leave organization" onPress={() => setAsking('leave')} />
      )}
      {asking === 'signOut' && (
        <ConfirmSheet
          title={risks[0]?.title ?? 'Sign out?'}
          message={risks.map(risk => risk.message).join(' ')}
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
              ? 'You are its only user, so no one can open it again, or its assets, parts and plans.'
              : 'You will need a new invite to come back. Someone who appears on a work order leaves only by accepting another plant’s invite.'
          }
          label="Leave"
          call={leave}
          onClose={close}
        />
      )}
    </Column>
  );
}
