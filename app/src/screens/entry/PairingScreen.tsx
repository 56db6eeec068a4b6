import {readEntryLink, type SignedIn} from '@mmt/domain';
import {type ReactElement, useRef, useState} from 'react';
import {Button} from '@/components/ui/Buttons';
import {Image, QrCode} from '@/components/ui/icons';
import {InputField} from '@/components/ui/InputField';
import {failureText} from '@/data/failures';
import {findServer, NO_SERVER, redeemLink} from '@/data/signInCalls';
import {useAsyncAction} from '@/data/useAsyncAction';
import {readLabelPhoto} from '@/device/labelPhoto';
import type {Verdict} from '@/screens/scan/verdicts';
import {Viewfinder} from '@/screens/scan/Viewfinder';
import {EntryFrame} from './EntryFrame';

const OTHER_CODE: Verdict = {
  tone: 'unsure',
  title: 'Not a sign-in code',
  message: 'A manager shows you yours from Users. Open a poster with the phone’s own camera.',
};

interface PairingScreenProps {
  /** A browser can call only the server that it got the app from. A phone goes by the code. */
  ownAddress?: string;
  onSignedIn(address: string, signedIn: SignedIn): Promise<void>;
  onBack(): void;
}

/** Signs in whoever a manager's QR code is for, with nothing typed. */
export function PairingScreen({ownAddress, onSignedIn, onBack}: PairingScreenProps): ReactElement {
  const [verdict, setVerdict] = useState<Verdict>();
  const [pasted, setPasted] = useState('');
  const photo = useAsyncAction();
  // The camera reports a code with every frame, and a link works once.
  const attempt = useRef({busy: false, key: ''});

  async function pair(texts: string[], again = true): Promise<void> {
    const link = texts.map(readEntryLink).find(each => each?.kind === 'signIn');
    if (attempt.current.busy || (!again && link?.key === attempt.current.key)) {
      return;
    }
    if (!link) {
      attempt.current.key = '';
      return setVerdict(OTHER_CODE);
    }
    attempt.current = {busy: true, key: link.key};
    setVerdict({tone: 'waiting', title: 'Signing in…'});
    const actions = [{label: 'Retry', onPress: () => void pair(texts)}];
    try {
      const address = ownAddress ?? (await findServer([link.address]));
      if (address) {
        await onSignedIn(address, await redeemLink(address, link.key));
      } else {
        setVerdict({
          tone: 'unsure',
          title: `Can’t reach ${link.address}`,
          message: NO_SERVER,
          actions,
        });
      }
    } catch (error) {
      setVerdict({tone: 'unsure', title: 'Can’t sign in', message: failureText(error), actions});
    }
    attempt.current.busy = false;
  }

  async function pairByPhoto(): Promise<void> {
    const texts = await readLabelPhoto?.(() => setVerdict(undefined));
    if (Array.isArray(texts)) {
      await pair(texts);
    }
  }

  return (
    <EntryFrame
      icon={QrCode}
      title="Scan your sign-in code"
      message="A manager shows it on their screen."
    >
      <Viewfinder
        active
        instead="paste its link below"
        verdict={verdict}
        onCodes={texts => void pair(texts, false)}
        onReaderFailed={({message}) =>
          setVerdict({tone: 'unsure', title: 'Can’t scan yet', message})
        }
      />
      {readLabelPhoto && (
        <Button
          look="white"
          icon={Image}
          label="Use a photo of the code"
          onPress={() => photo.run('Couldn’t read the photo', pairByPhoto)}
        />
      )}
      <InputField
        label="Or paste its link"
        value={pasted}
        onChangeText={setPasted}
        onSubmitEditing={() => pair([pasted])}
        inputMode="url"
        verbatim
      />
      {pasted !== '' && <Button label="Sign in" onPress={() => pair([pasted])} />}
      <Button look="link" label="Back" onPress={onBack} />
    </EntryFrame>
  );
}
