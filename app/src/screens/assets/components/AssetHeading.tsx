import type {Asset, AssetStatus} from '@mmt/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {assetLine} from '../../../components/plant/AssetChooser';
import {Button} from '../../../components/ui/Buttons';
import {Column, Row} from '../../../components/ui/Flex';
import {Glyph, type GlyphShape} from '../../../components/ui/Glyph';
import {Archive, CircleCheck, RotateCcw, TriangleAlert} from '../../../components/ui/glyphs';
import {showToast} from '../../../components/ui/toasts';
import {Txt} from '../../../components/ui/Txt';
import {useAttempt} from '../../../data/useAttempt';
import {useMe, useOnline} from '../../../data/workspaceHooks';
import {capitalized} from '../../../format/words';
import {ASSET_TONES} from '../../../theme/statusTones';
import {radii, space, tones} from '../../../theme/tokens';
import {useAssetWrites} from '../useAssetWrites';

const STATES: Record<AssetStatus, {glyph: GlyphShape; meaning: string}> = {
  running: {glyph: CircleCheck, meaning: 'No one has reported it as stopped.'},
  down: {glyph: TriangleAlert, meaning: 'It has been reported as stopped.'},
  archived: {glyph: Archive, meaning: 'It is out of use and takes no new requests.'},
};

function RestoreButton({id}: Pick<Asset, 'id'>): ReactElement {
  const writes = useAssetWrites();
  const {busy, run} = useAttempt();
  const restore = (): Promise<void> =>
    run('Could not restore it', async () => {
      await writes.change(id, {archived: false});
      showToast({tone: 'success', title: 'Asset restored'});
    });
  return <Button look="white" label="Restore" glyph={RotateCcw} busy={busy} onPress={restore} />;
}

/** Which machine this is and whether it runs, large enough to read while standing at it. */
export function AssetHeading({asset}: {asset: Asset}): ReactElement {
  const manager = useMe().role === 'manager';
  const online = useOnline();
  const {glyph, meaning} = STATES[asset.status];
  const {text, fill, border} = tones[ASSET_TONES[asset.status]];
  return (
    <Column testID="asset-heading">
      <Column gap="xs">
        <Txt kind="title" heading={2} selectable>
          {asset.name}
        </Txt>
        <Txt quiet selectable>
          {assetLine(asset)}
        </Txt>
      </Column>
      <Row wrap gap="md" style={[styles.state, {backgroundColor: fill, borderColor: border}]}>
        <Glyph shape={glyph} size={36} color={text} />
        <Column gap="none" style={styles.words}>
          <Txt kind="greeting" color={text}>
            {capitalized(asset.status)}
          </Txt>
          <Txt kind="small" color={text}>
            {online ? meaning : 'As of this device’s last connection.'}
          </Txt>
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
