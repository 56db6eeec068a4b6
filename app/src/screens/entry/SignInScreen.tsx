import {codeRequestInput, type SignedIn} from '@mmt/domain';
import {type ReactElement, type ReactNode, useState} from 'react';
import {FormText} from '@/components/plant/FormFields';
import {useForm} from '@/components/plant/useForm';
import {Banner} from '@/components/ui/Banner';
import {Button} from '@/components/ui/Buttons';
import {failureOf} from '@/data/failures';
import {askForCode} from '@/data/signInCalls';
import {addressIsAsked} from '@/device/serverAddress';
import {CodeStep} from './CodeStep';
import {EntryFrame} from './EntryFrame';
import {EntryPanel} from './EntryPanel';
import {PairButton} from './PairButton';
import {forgetAwaitedCode, useAwaitedCode} from './useAwaitedCode';

interface SignInScreenProps {
  address: string;
  /** Why the last sign-in ended, if not by choice. */
  why?: string;
  onSignedIn(signedIn: SignedIn): Promise<void>;
  onChangeAddress(): void;
  onPair(): void;
  /** Shown above the form. */
  children?: ReactNode;
}

export function SignInScreen({
  address,
  why,
  onSignedIn,
  onChangeAddress,
  onPair,
  children,
}: SignInScreenProps): ReactElement {
  const [sentTo, setSentTo] = useAwaitedCode();
  const [notSent, setNotSent] = useState<string>();
  const form = useForm({
    initial: {email: ''},
    schema: codeRequestInput,
    async onSubmit({email}) {
      setNotSent(undefined);
      await askForCode(address, email).catch(error => {
        // The address gets no more codes for now, but its latest may still work.
        const {status, message} = failureOf(error);
        return status === 429 ? setNotSent(message) : Promise.reject(error);
      });
      await setSentTo(email);
    },
  });
  if (sentTo) {
    return (
      <CodeStep
        address={address}
        email={sentTo}
        notSent={notSent}
        onSignedIn={signedIn => forgetAwaitedCode().then(() => onSignedIn(signedIn))}
        onBack={() => setSentTo(undefined)}
      />
    );
  }
  return (
    <EntryFrame
      title="Sign in"
      message="Report a machine, fix it, and follow the work. We send you a code, so there is no password."
    >
      {why && <Banner tone="amber" title={why} />}
      {children}
      <EntryPanel form={form} submitLabel="Send code">
        <FormText
          form={form}
          name="email"
          label="E-mail"
          placeholder="name@example.com"
          inputMode="email"
          autoComplete="email"
          verbatim
        />
      </EntryPanel>
      <PairButton onPress={onPair} />
      {addressIsAsked && (
        <Button look="link" label={`Change server (${address})`} onPress={onChangeAddress} />
      )}
    </EntryFrame>
  );
}
