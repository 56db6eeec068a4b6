import type {Asset, AssetStatus} from '@mmt/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {assetLine} from '@/components/plant/AssetChooser';
import {Button} from '@/components/ui/Buttons';
import {Column, Row} from '@/components/ui/Flex';
import {AppIcon, type IconShape} from '@/components/ui/AppIcon';
import {Archive, CircleCheck, RotateCcw, TriangleAlert} from '@/components/ui/icons';
import {showToast} from '@/components/ui/toasts';
import {AppText} from '@/components/ui/AppText';
import {useAsyncAction} from '@/data/useAsyncAction';
import {useMe, useOnline} from '@/data/sessionHooks';
import {capitalized} from '@/format/words';
import {ASSET_TONES} from '@/theme/statusTones';
import {radii, space, tones} from '@/theme/tokens';
import {useAssetWrites} from '@/screens/assets/useAssetWrites';

const STATES: Record<AssetStatus, {icon: IconShape; meaning: string}> = {
  running: {icon: CircleCheck, meaning: 'No one has reported it as stopped.'},
  down: {icon: TriangleAlert, meaning: 'It has been reported as stopped.'},
  archived: {icon: Archive, meaning: 'It is out of use and takes no new requests.'},
};

function RestoreButton({id}: Pick<Asset, 'id'>): ReactElement {
  const writes = useAssetWrites();
  const {busy, run} = useAsyncAction();
  const restore = (): Promise<void> =>
    run('Could not restore it', async () => {
      await writes.change(id, {archived: false});
      showToast({tone: 'success', title: 'Asset restored'});
    });
  return <Button look="white" label="Restore" icon={RotateCcw} busy={busy} onPress={restore} />;
}

/** Which machine this is and whether it runs, large enough to read while standing at it. */
export function AssetHeading({asset}: {asset: Asset}): ReactElement {
  const manager = useMe().role === 'manager';
  const online = useOnline();
  const {icon, meaning} = STATES[asset.status];
  const {text, fill, border} = tones[ASSET_TONES[asset.status]];
  return (
    <Column testID="asset-heading">
      <Column gap="xs">
        <AppText kind="title" heading={2} selectable>
          {asset.name}
        </AppText>
        <AppText quiet selectable>
          {assetLine(asset)}
        </AppText>
      </Column>
      <Row wrap gap="md" style={[styles.state, {backgroundColor: fill, borderColor: border}]}>
        <AppIcon shape={icon} size={36} color={text} />
        <Column gap="none" style={styles.words}>
          <AppText kind="greeting" color={text}>
            {capitalized(asset.status)}
          </AppText>
          <AppText kind="small" color={text}>
            {online ? meaning : 'As of this device’s last connection.'}
          </AppText>
        </Column>
        {manager && asset.status === 'archived' && <RestoreButton id={asset.id} />}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  state: {padding: space.lg, borderRadius: radii.card, borderWidth: 1},
  words: {flexGrow: 1, flexShrink: 1, flexBasis: 180},
});
