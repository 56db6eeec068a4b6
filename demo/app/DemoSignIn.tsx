import {ROLES} from '@mmt/domain';
import type {ComponentProps, ReactElement} from 'react';
import {Button} from '../../app/src/components/ui/Buttons';
import {GlassPanel} from '../../app/src/components/ui/Glass';
import {Txt} from '../../app/src/components/ui/Txt';
import {useAttempt} from '../../app/src/data/useAttempt';
import {SignInScreen as PlainSignIn} from '../../app/src/screens/entry/SignInScreen';
import {enterDemo} from './demoCalls';

/** Sign in, with one tap for each role. */
export function SignInScreen(props: ComponentProps<typeof PlainSignIn>): ReactElement {
  const {address, onSignedIn} = props;
  const {run} = useAttempt();
  return (
    <PlainSignIn {...props}>
      <GlassPanel>
        <Txt kind="strong">This is a demo with a sample plant. Nothing is kept.</Txt>
        {ROLES.map(role => (
          <Button
            key={role}
            look="tinted"
            label={`Enter as ${role}`}
            onPress={() =>
              run('Could not sign in', async () => onSignedIn(await enterDemo(address, role)))
            }
          />
        ))}
      </GlassPanel>
    </PlainSignIn>
  );
}
