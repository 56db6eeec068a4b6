import {codeInput, type SignedIn, unmet} from '@mmt/domain';
import {type ReactElement, useEffect, useEffectEvent, useState} from 'react';
import {askForCode, redeemCode} from '@/api/account/signInCalls';
import {failureOf} from '@/api/ApiClient';
import {useForm} from '@/components/plant/useForm';
import {Button} from '@/components/ui/Buttons';
import {CodeInput} from '@/components/ui/CodeInput';
import {FieldNote} from '@/components/ui/FieldFrame';
import {ShieldCheck} from '@/components/ui/icons';
import {AppText} from '@/components/ui/AppText';
import {useAsyncAction} from '@/data/useAsyncAction';
import {useNow} from '@/data/useNow';
import {EntryFrame} from './EntryFrame';
import {EntryPanel} from './EntryPanel';

const DIGITS = 6;
const RESEND_AFTER_S = 30;

interface CodeStepProps {
  address: string;
  email: string;
  onSignedIn(signedIn: SignedIn): Promise<void>;
  onBack(): void;
}

export function CodeStep({address, email, onSignedIn, onBack}: CodeStepProps): ReactElement {
  const [sentAt, setSentAt] = useState(Date.now);
  const waited = Math.max(0, Math.floor((Date.parse(useNow(1000)) - sentAt) / 1000));
  const resending = useAsyncAction();
  const form = useForm({
    initial: {email, code: ''},
    schema: codeInput,
    async onSubmit({code}) {
      const signedIn = await redeemCode(address, email, code).catch(error => {
        const {status, message} = failureOf(error);
        throw status === 401 ? unmet('code', message) : error;
      });
      await onSignedIn(signedIn);
    },
  });
  const {code} = form.values;
  const submit = useEffectEvent(form.submit);
  useEffect(() => {
    if (code.length === DIGITS) {
      submit();
    }
  }, [code]);

  const resend = (): Promise<void> =>
    resending.run('No new code was sent', async () => {
      await askForCode(address, email);
      form.reset();
      setSentAt(Date.now());
    });

  return (
    <EntryFrame
      icon={ShieldCheck}
      title="Enter your code"
      message={`We sent ${DIGITS} digits to ${email}. They work for 10 minutes.`}
    >
      <EntryPanel form={form} submitLabel="Sign in">
        <CodeInput
          label="Sign-in code"
          length={DIGITS}
          value={code}
          invalid={Boolean(form.errors.code)}
          onChange={digits => form.set('code', digits)}
        />
        <FieldNote
          error={form.errors.code}
          hint="No mail? Until a mail server is set up, the code appears in the server’s console."
        />
      </EntryPanel>
      {waited < RESEND_AFTER_S ? (
        <AppText kind="small" quiet centred>
          You can ask for a new code in {RESEND_AFTER_S - waited} s
        </AppText>
      ) : (
        <Button look="link" label="Send a new code" busy={resending.busy} onPress={resend} />
      )}
      <Button look="link" label="Use another address" onPress={onBack} />
    </EntryFrame>
  );
}
