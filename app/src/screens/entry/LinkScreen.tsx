import type {ReactElement} from 'react';
import {PhoneButton} from '@/components/plant/Receipt';
import {Button} from '@/components/ui/Buttons';
import {CircleAlert, QrCode} from '@/components/ui/icons';
import type {LinkState} from '@/data/SessionManager';
import {useAsyncAction} from '@/data/useAsyncAction';
import {EntryFrame} from './EntryFrame';

/** The refusals that trying again cannot change. */
const TITLES: Record<string, string> = {
  wrong_link: 'Wrong link',
  link_used: 'Link already used',
  link_expired: 'Link expired',
  deactivated: 'Account deactivated',
  poster_revoked: 'Poster revoked',
  poster_archived: 'Machine out of use',
};

interface LinkScreenProps extends Omit<LinkState, 'stage'> {
  onFollow(): Promise<void>;
  onIgnore(): void;
}

/** Says why a poster's or sign-in link let no one in, or asks before it replaces a sign-in. */
export function LinkScreen({
  link,
  failure,
  holder,
  onFollow,
  onIgnore,
}: LinkScreenProps): ReactElement {
  const {busy, run} = useAsyncAction();
  const follow = (): Promise<void> => run('Could not open the link', onFollow);
  if (!failure) {
    return (
      <EntryFrame
        icon={QrCode}
        title="Sign in as someone else?"
        message="This browser is signed in already. The link works once, and signs that account out here."
      >
        <Button large label="Use the link" busy={busy} onPress={follow} />
        <Button look="link" label="Stay signed in" onPress={onIgnore} />
      </EntryFrame>
    );
  }
  const title = TITLES[failure.code];
  const phone = failure.fields?.phone;
  const wayOn = holder?.guest ? 'See my requests' : 'Stay signed in';
  return (
    <EntryFrame
      icon={CircleAlert}
      title={title ?? (link.kind === 'poster' ? 'Can’t open the form' : 'Can’t sign in')}
      message={failure.message}
    >
      {phone && <PhoneButton phone={phone} />}
      {!title && (
        <Button
          large

          label="Retry"
          busy={busy}
          onPress={follow}
        />
      )}
      <Button look="link" label={holder ? wayOn : 'Sign in another way'} onPress={onIgnore} />
    </EntryFrame>
  );
}
