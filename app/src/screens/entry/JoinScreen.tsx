import {organizationInput, type Profile} from '@mmt/domain';
import type {ReactElement} from 'react';
import {FormText} from '@/components/plant/FormFields';
import {useForm} from '@/components/plant/useForm';
import {Button} from '@/components/ui/Buttons';
import {GlassPanel} from '@/components/ui/Glass';
import {IconTile} from '@/components/ui/AppIcon';
import {Factory, Mail} from '@/components/ui/icons';
import {OptionRow} from '@/components/ui/OptionRow';
import {QuickAnswers} from '@/components/ui/QuickAnswers';
import {showToast} from '@/components/ui/toasts';
import {useAnswerInvite, useCheckProfile, useCreateOrganization} from '@/data/accountHooks';
import {useAsyncAction} from '@/data/useAsyncAction';
import {useSignOut} from '@/data/sessionHooks';
import {EntryFrame} from './EntryFrame';
import {EntryPanel} from './EntryPanel';

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'INR'];

function FoundingForm(): ReactElement {
  const createOrganization = useCreateOrganization();
  const form = useForm({
    initial: {
      name: '',
      currency: '',
      timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    schema: organizationInput,
    onSubmit: input => createOrganization(input),
  });
  return (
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
      <QuickAnswers answers={COMMON_CURRENCIES} onChoose={code => form.set('currency', code)} />
      <FormText
        form={form}
        name="timeZone"
        label="Time zone"
        required
        hint="Where the plant is, such as America/Chicago."
        verbatim
      />
    </EntryPanel>
  );
}

function wordsFor({invites, user}: Profile): {title: string; message: string} {
  if (!user.active) {
    return {
      title: 'You are invited',
      message: 'Your former plant has deactivated you, but you can join another.',
    };
  }
  return invites.length > 0
    ? {title: 'Choose your plant', message: 'Accept an invite, or set up a plant of your own.'}
    : {
        title: 'Set up your plant',
        message:
          'You become its first manager. To join one that exists, ask its manager for an invite.',
      };
}

/** For someone with no organization: accept an invite, or found one. */
export function JoinScreen({profile}: {profile: Profile}): ReactElement {
  const {invites, user} = profile;
  const answerInvite = useAnswerInvite();
  const checkProfile = useCheckProfile();
  const signOut = useSignOut();
  const attempt = useAsyncAction();
  const lookForInvite = (): Promise<void> =>
    attempt.run('Could not check', async () => {
      if ((await checkProfile()).invites.length === 0) {
        showToast({
          tone: 'info',
          title: 'No invite yet',
          message: `Ask your manager to invite ${user.email}.`,
        });
      }
    });
  return (
    <EntryFrame icon={Factory} {...wordsFor(profile)}>
      {invites.length > 0 && (
        <GlassPanel gap="xs">
          {invites.map(({id, orgName, role}) => (
            <OptionRow
              key={id}
              label={`Join ${orgName}`}
              detail={`As a ${role}`}
              leading={<IconTile shape={Mail} />}
              onPress={() =>
                attempt.run('Could not join', () => answerInvite({id, answer: 'accept'}))
              }
            />
          ))}
        </GlassPanel>
      )}
      {user.active && <FoundingForm />}
      <Button look="link" label="Check for an invite" busy={attempt.busy} onPress={lookForInvite} />
      <Button look="link" label="Sign out" onPress={signOut} />
    </EntryFrame>
  );
}
