import {codeInput, type SignedIn} from '@mmt/domain';
import {type ReactElement, useEffect, useEffectEvent, useState} from 'react';
import {AsyncButton} from '@/components/plant/AsyncButton';
import {useForm} from '@/components/plant/useForm';
import {Banner} from '@/components/ui/Banner';
import {Button} from '@/components/ui/Buttons';
import {CodeInput} from '@/components/ui/CodeInput';
import {FieldNote} from '@/components/ui/FieldFrame';
import {ShieldCheck} from '@/components/ui/icons';
import {Hint} from '@/components/ui/AppText';
import {failureOf} from '@/data/failures';
import {askForCode, redeemCode} from '@/data/signInCalls';
import {useDeviceNow} from '@/data/useNow';
import {EntryFrame} from './EntryFrame';
import {EntryPanel} from './EntryPanel';

const DIGITS = 6;
const RESEND_AFTER_S = 30;

interface CodeStepProps {
  address: string;
  email: string;
  /** Why no new code went out, if none did. */
  notSent?: string;
  onSignedIn(signedIn: SignedIn): Promise<void>;
  onBack(): void;
}

export function CodeStep({
  address,
  email,
  notSent,
  onSignedIn,
  onBack,
}: CodeStepProps): ReactElement {
  const [sentAt, setSentAt] = useState(Date.now);
  const waited = Math.max(0, Math.floor((Date.parse(useDeviceNow(1000)) - sentAt) / 1000));
  const [refusal, setRefusal] = useState<string>();
  const form = useForm({
    initial: {email, code: ''},
    schema: codeInput,
    async onSubmit({code}): Promise<void> {
      try {
        await onSignedIn(await redeemCode(address, email, code));
      } catch (error) {
        const {status, message} = failureOf(error);
        if (status !== 401) {
          throw error;
        }
        setRefusal(message);
        form.reset();
      }
    },
  });
  const {code} = form.values;
  const problem = form.errors.code ?? (code ? undefined : refusal);
  const submit = useEffectEvent(form.submit);
  useEffect(() => {
    if (code.length === DIGITS) {
      submit();
    }
  }, [code]);

  async function resend(): Promise<void> {
    await askForCode(address, email);
    form.reset();
    setRefusal(undefined);
    setSentAt(Date.now());
  }

  return (
    <EntryFrame
      icon={ShieldCheck}
      title="Enter your code"
      message={`We sent ${DIGITS} digits to ${email}. They work for 10 minutes.`}
    >
      {notSent && <Banner tone="amber" title="No new code was sent" message={notSent} />}
      <EntryPanel form={form} submitLabel="Sign in">
        <CodeInput
          label="Sign-in code"
          length={DIGITS}
          value={code}
          invalid={Boolean(problem)}
          onChange={digits => form.set('code', digits)}
        />
        <FieldNote
          error={problem}
          hint="No mail? Ask a manager to invite this address. Until a mail server is set up, the code appears in the server’s console."
        />
      </EntryPanel>
      {waited < RESEND_AFTER_S ? (
        <Hint centred>You can ask for a new code in {RESEND_AFTER_S - waited} s</Hint>
      ) : (
        <AsyncButton
          look="link"
          label="Send a new code"
          failedTitle="No new code was sent"
          onPress={resend}
        />
      )}
      <Button look="link" label="Use another address" onPress={onBack} />
    </EntryFrame>
  );
}
