import {ROLES} from '@mmt/domain';
import type {ComponentProps, ReactElement} from 'react';
import {Button} from '../../app/src/components/ui/Buttons';
import {GlassPanel} from '../../app/src/components/ui/Glass';
import {AppText} from '../../app/src/components/ui/AppText';
import {useAsyncAction} from '../../app/src/data/useAsyncAction';
import {SignInScreen as PlainSignIn} from '../../app/src/screens/entry/SignInScreen';
import {enterDemo} from './demoCalls';

/** Sign in, with one tap for each role. */
export function SignInScreen(props: ComponentProps<typeof PlainSignIn>): ReactElement {
  const {address, onSignedIn} = props;
  const {run} = useAsyncAction();
  return (
    <PlainSignIn {...props}>
      <GlassPanel>
        <AppText kind="strong">This is a demo with a sample plant. Nothing is kept.</AppText>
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
