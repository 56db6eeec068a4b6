import {codeRequestInput, type SignedIn} from '@mmt/domain';
import type {ReactElement, ReactNode} from 'react';
import {askForCode} from '@/api/account/signInCalls';
import {FormText} from '@/components/plant/FormFields';
import {useForm} from '@/components/plant/useForm';
import {Banner} from '@/components/ui/Banner';
import {Button} from '@/components/ui/Buttons';
import {addressIsAsked} from '@/device/serverAddress';
import {CodeStep} from './CodeStep';
import {EntryFrame} from './EntryFrame';
import {EntryPanel} from './EntryPanel';
import {forgetAwaitedCode, useAwaitedCode} from './useAwaitedCode';

interface SignInScreenProps {
  address: string;
  /** Why the last sign-in ended, if not by choice. */
  why?: string;
  onSignedIn(signedIn: SignedIn): Promise<void>;
  onChangeAddress(): void;
  /** Shown above the form. */
  children?: ReactNode;
}

export function SignInScreen({
  address,
  why,
  onSignedIn,
  onChangeAddress,
  children,
}: SignInScreenProps): ReactElement {
  const [sentTo, setSentTo] = useAwaitedCode();
  const form = useForm({
    initial: {email: ''},
    schema: codeRequestInput,
    async onSubmit({email}) {
      await askForCode(address, email);
      await setSentTo(email);
    },
  });
  if (sentTo) {
    return (
      <CodeStep
        address={address}
        email={sentTo}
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
          autoCapitalize="none"
          autoCorrect={false}
        />
      </EntryPanel>
      {addressIsAsked && (
        <Button look="link" label={`Change server (${address})`} onPress={onChangeAddress} />
      )}
    </EntryFrame>
  );
}
