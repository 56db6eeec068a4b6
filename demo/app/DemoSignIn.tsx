import {ROLES} from '@mmt/domain';
import type {ComponentProps, ReactElement} from 'react';
import {Button} from '@/components/ui/Buttons';
import {GlassPanel} from '@/components/ui/Glass';
import {AppText} from '@/components/ui/AppText';
import {useAsyncAction} from '@/data/useAsyncAction';
// Through the alias, this would be the present file.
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
