import {organizationInput, type Profile} from '@mmt/domain';
import type {ReactElement} from 'react';
import {acceptInvite, createOrganization} from '@/api/account/profileCalls';
import {FormText} from '@/components/plant/FormFields';
import {useForm} from '@/components/plant/useForm';
import {Button} from '@/components/ui/Buttons';
import {Chip, ChipCloud} from '@/components/ui/Chips';
import {GlassPanel} from '@/components/ui/Glass';
import {IconTile} from '@/components/ui/AppIcon';
import {Factory, Mail} from '@/components/ui/icons';
import {OptionRow} from '@/components/ui/OptionRow';
import {showToast} from '@/components/ui/toasts';
import {useAsyncAction} from '@/data/useAsyncAction';
import {useSignedIn} from '@/data/sessionHooks';
import {EntryFrame} from './EntryFrame';
import {EntryPanel} from './EntryPanel';

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'INR'];

/** For someone with no organization: accept an invite, or found one. */
export function JoinScreen({profile: {invites, user}}: {profile: Profile}): ReactElement {
  const {session, signOut} = useSignedIn();
  const {client, cacheSync, store} = session;
  const attempt = useAsyncAction();
  const form = useForm({
    initial: {
      name: '',
      currency: '',
      timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    schema: organizationInput,
    async onSubmit(input) {
      await createOrganization(client, input);
      await cacheSync.refresh('profile');
    },
  });
  const lookForInvite = (): Promise<void> =>
    attempt.run('Could not check', async () => {
      await cacheSync.refresh('profile');
      if (store.getState().profile.current?.invites.length === 0) {
        showToast({
          tone: 'info',
          title: 'No invite yet',
          message: `Ask your manager to invite ${user.email}.`,
        });
      }
    });
  const invited = invites.length > 0;
  return (
    <EntryFrame
      icon={Factory}
      title={invited ? 'Choose your plant' : 'Set up your plant'}
      message={
        invited
          ? 'Accept an invite, or set up a plant of your own.'
          : 'You become its first manager. To join one that exists, ask its manager for an invite.'
      }
    >
      {invited && (
        <GlassPanel gap="xs">
          {invites.map(({id, orgName, role}) => (
            <OptionRow
              key={id}
              label={`Join ${orgName}`}
              detail={`As a ${role}`}
              leading={<IconTile shape={Mail} />}
              onPress={() =>
                attempt.run('Could not join', async () =>
                  cacheSync.takeProfile(await acceptInvite(client, id)),
                )
              }
            />
          ))}
        </GlassPanel>
      )}
      <EntryPanel form={form} submitLabel="Create organization">
        <FormText form={form} name="name" label="Organization name" required />
        <FormText
          form={form}
          name="currency"
          label="Currency"
          required
          hint="Any three-letter code. It cannot be changed later."
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <ChipCloud>
          {COMMON_CURRENCIES.map(code => (
            <Chip key={code} label={code} onPress={() => form.set('currency', code)} />
          ))}
        </ChipCloud>
        <FormText
          form={form}
          name="timeZone"
          label="Time zone"
          required
          hint="Where the plant is, such as America/Chicago. It cannot be changed later."
          autoCapitalize="none"
          autoCorrect={false}
        />
      </EntryPanel>
      <Button look="link" label="Check for an invite" busy={attempt.busy} onPress={lookForInvite} />
      <Button look="link" label="Sign out" onPress={signOut} />
    </EntryFrame>
  );
}
