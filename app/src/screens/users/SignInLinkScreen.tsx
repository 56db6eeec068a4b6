import type {SignInLink} from '@mmt/domain';
import {type ReactElement, useEffect, useState} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {LinkCode, LoopbackWarning} from '@/components/plant/LinkCode';
import {PlantPage} from '@/components/plant/PlantPage';
import type {PushedProps} from '@/components/plant/routing';
import {AppText, Caption, Hint} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Buttons';
import {LoadFailed} from '@/components/ui/EmptyView';
import {Column} from '@/components/ui/Flex';
import {SkeletonCards} from '@/components/ui/SkeletonCards';
import {useRecord} from '@/data/copyHooks';
import {failureText} from '@/data/failures';
import {useMakeSignInLink} from '@/data/userHooks';
import {colors, radii, shadows, space} from '@/theme/tokens';

export function SignInLinkScreen({navigation, route}: PushedProps<'SignInLink'>): ReactElement {
  const {id} = route.params;
  const name = useRecord('users', id).record?.name ?? '';
  const makeLink = useMakeSignInLink();
  const {width} = useWindowDimensions();
  const [round, setRound] = useState(0);
  const [outcome, setOutcome] = useState<{link?: SignInLink; error?: string}>();
  useEffect(() => {
    makeLink(id).then(
      link => setOutcome({link}),
      error => setOutcome({error: failureText(error)}),
    );
  }, [makeLink, id, round]);

  function renew(): void {
    setOutcome(undefined);
    setRound(round + 1);
  }

  const url = outcome?.link?.url;
  return (
    <PlantPage
      form
      needsConnection
      title="Sign-in code"
      footer={<Button large label="Done" onPress={navigation.goBack} />}
    >
      {!outcome && <SkeletonCards count={1} />}
      {outcome?.error && <LoadFailed message={outcome.error} onRetry={renew} />}
      {url && (
        <>
          <LoopbackWarning url={url} />
          <Column gap="sm" style={styles.card}>
            <LinkCode
              value={url}
              label="Sign-in QR code"
              size={Math.min(300, width - 4 * space.lg)}
            />
            <AppText kind="bar" centred style={styles.words}>
              {name}
            </AppText>
            <Hint centred>
              Scan it with the device’s camera, or from the phone app’s first screen. It works once,
              within a day.
            </Hint>
            <Caption centred selectable style={styles.words}>
              {url}
            </Caption>
          </Column>
          <Button look="link" label="New code for another device" onPress={renew} />
        </>
      )}
    </PlantPage>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    padding: space.lg,
    paddingTop: space.sm,
    borderRadius: radii.card,
    backgroundColor: colors.white,
    boxShadow: shadows.glass,
  },
  words: {maxWidth: '100%'},
});
