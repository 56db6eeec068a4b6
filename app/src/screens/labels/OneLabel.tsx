import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {PlantPage} from '@/components/plant/PlantPage';
import {EmptyView, LoadState} from '@/components/ui/EmptyView';
import {Column} from '@/components/ui/Flex';
import {Factory} from '@/components/ui/icons';
import {AppText} from '@/components/ui/AppText';
import {useAsset} from '@/data/assetHooks';
import {colors, radii, shadows, space} from '@/theme/tokens';
import {PrintPlacard} from './PrintedLabels';
import {TagCode} from './TagCode';

export function OneLabel({assetId}: {assetId: string}): ReactElement {
  const {asset, ...fetching} = useAsset(assetId);
  const {width} = useWindowDimensions();
  return (
    <PlantPage form title="Print tag" footer={asset && <PrintPlacard asset={asset} />}>
      {asset ? (
        <Column gap="xs" style={styles.label}>
          <TagCode tag={asset.tag} size={Math.min(320, width - 4 * space.lg)} />
          <AppText kind="title" centred style={styles.words}>
            {asset.name}
          </AppText>
          <AppText kind="section" quiet centred selectable style={styles.words}>
            {asset.tag}
          </AppText>
          {asset.location ? (
            <AppText quiet centred style={styles.words}>
              {asset.location}
            </AppText>
          ) : null}
        </Column>
      ) : (
        <LoadState {...fetching}>
          <EmptyView icon={Factory} title="No such asset" message="It may have been deleted." />
        </LoadState>
      )}
    </PlantPage>
  );
}

const styles = StyleSheet.create({
  label: {
    alignItems: 'center',
    padding: space.lg,
    paddingBottom: space.xxl,
    borderRadius: radii.card,
    backgroundColor: colors.white,
    boxShadow: shadows.glass,
  },
  words: {maxWidth: '100%'},
});
