import type {ReactElement} from 'react';
import {Linking, Platform, StyleSheet, Text} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Section} from '@/components/ui/Section';
import {showToast} from '@/components/ui/toasts';
import {useAsset} from '@/data/assetHooks';
import {splitAtLinks} from '@/format/links';
import {colors} from '@/theme/tokens';

function WebLink({url}: {url: string}): ReactElement {
  const open = (): Promise<void> =>
    Linking.openURL(url).catch(() => showToast({tone: 'error', title: 'Could not open the link'}));
  const target =
    Platform.OS === 'web'
      ? {href: url, hrefAttrs: {target: '_blank', rel: 'noreferrer'}}
      : {onPress: open};
  return (
    <Text role="link" style={styles.link} {...target}>
      {url}
    </Text>
  );
}

/** What managers have written about a machine, if anything. */
export function MachineNotes({assetId}: {assetId: string}): ReactElement | null {
  const notes = useAsset(assetId).asset?.notes;
  return notes ? (
    <Section ruled title="Machine notes">
      <AppText selectable>
        {splitAtLinks(notes).map((piece, place) =>
          place % 2 ? <WebLink key={place} url={piece} /> : piece,
        )}
      </AppText>
    </Section>
  ) : null;
}

const styles = StyleSheet.create({link: {color: colors.primary, textDecorationLine: 'underline'}});
