import {type Invite, inviteInput, type Role} from '@mmt/domain';
import type {ReactElement} from 'react';
import {FormText} from '@/components/plant/FormFields';
import {FormPage} from '@/components/plant/FormFrames';
import type {PushedProps} from '@/components/plant/routing';
import {useForm} from '@/components/plant/useForm';
import {IconTile} from '@/components/ui/AppIcon';
import {Banner} from '@/components/ui/Banner';
import {GlassPanel} from '@/components/ui/Glass';
import {OptionRow} from '@/components/ui/OptionRow';
import {showToast} from '@/components/ui/toasts';
import {QrCode} from '@/components/ui/icons';
import {useUsers} from '@/data/directoryHooks';
import {useDraft} from '@/data/draftHooks';
import {useServerAddress} from '@/data/sessionHooks';
import {useChangeUser, useSendInvite} from '@/data/userHooks';
import {RoleFields, withRate} from './components/RoleFields';

function tellOutcome({email, mail}: Invite, address: string): void {
  const title =
    mail === 'failed' ? 'The invite’s mail was refused' : 'The invite’s mail has not left yet';
  showToast(
    mail
      ? {
          tone: 'pending',
          title,
          message: `It will be tried again. Or tell ${email} to sign in at ${address}`,
        }
      : {tone: 'success', title: 'Invited', message: `${email} can now sign in at ${address}`},
  );
}

export function InviteScreen({navigation}: PushedProps<'Invite'>): ReactElement {
  const sendInvite = useSendInvite();
  const changeUser = useChangeUser();
  const address = useServerAddress();
  const {members} = useUsers();
  const deactivatedAt = (email: string): (typeof members)[number] | undefined =>
    members.find(member => !member.active && member.email === email.trim().toLowerCase());
  const form = useForm({
    initial: {email: '', role: 'technician' as Role, hourlyRate: ''},
    schema: inviteInput,
    toInput: values =>
      deactivatedAt(values.email) ? {...values, hourlyRate: undefined} : withRate(values),
    draft: useDraft('invite'),
    async onSubmit(input) {
      const known = deactivatedAt(input.email);
      if (known) {
        await changeUser({id: known.id, active: true});
        showToast({tone: 'success', title: 'Reactivated', message: known.name});
      } else {
        tellOutcome(await sendInvite(input), address);
      }
    },
    onDone: navigation.goBack,
    failedTitle: 'The invite was not sent',
  });
  const former = deactivatedAt(form.values.email);
  return (
    <FormPage
      needsConnection
      title="Invite someone"
      form={form}
      submitLabel={former ? 'Reactivate' : 'Send invite'}
    >
      <GlassPanel>
        <FormText
          required
          form={form}
          name="email"
          label="E-mail"
          hint="They join by signing in with this address."
          inputMode="email"
          verbatim
        />
        {former ? (
          <Banner
            tone="amber"
            title={`${former.name} is deactivated`}
            message={`They need no invite. Reactivate them, and they can sign in again as a ${former.role}.`}
          />
        ) : (
          <RoleFields form={form} />
        )}
      </GlassPanel>
      <GlassPanel>
        <OptionRow
          flush
          label="Add without e-mail"
          detail="A person or a shared tablet, signed in by QR code"
          leading={<IconTile shape={QrCode} />}
          onPress={() => navigation.replace('AddUser')}
        />
      </GlassPanel>
    </FormPage>
  );
}
