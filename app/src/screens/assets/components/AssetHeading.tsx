import {type Asset, conditionOf} from '@mmt/domain';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {AppIcon} from '@/components/ui/AppIcon';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Buttons';
import {Column, Row} from '@/components/ui/Flex';
import {RotateCcw} from '@/components/ui/icons';
import {showToast} from '@/components/ui/toasts';
import {useChangeAsset} from '@/data/assetHooks';
import {useMe, useOnline} from '@/data/sessionHooks';
import {useAsyncAction} from '@/data/useAsyncAction';
import {useNow} from '@/data/useNow';
import {assetLine} from '@/format/words';
import {conditionLines, CONDITIONS} from '@/screens/assets/conditions';
import {radii, space, tones} from '@/theme/tokens';

const OFFLINE = 'As of this device’s last connection.';

function RestoreButton({id}: Pick<Asset, 'id'>): ReactElement {
  const changeAsset = useChangeAsset();
  const {busy, run} = useAsyncAction();
  const restore = (): Promise<void> =>
    run('Could not restore it', async () => {
      await changeAsset({id, archived: false});
      showToast({tone: 'success', title: 'Asset restored'});
    });
  return <Button look="white" label="Restore" icon={RotateCcw} busy={busy} onPress={restore} />;
}

/** Which machine this is, its warning and its true state, large enough to read while standing at it. */
export function AssetHeading({asset, warning}: {asset: Asset; warning: ReactNode}): ReactElement {
  const manager = useMe().role === 'manager';
  const lines = [...conditionLines(asset, useNow()), ...(useOnline() ? [] : [OFFLINE])];
  const {label, icon, tone} = CONDITIONS[conditionOf(asset)];
  const {text, fill, border} = tones[tone];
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
      {warning}
      <Row wrap gap="md" style={[styles.state, {backgroundColor: fill, borderColor: border}]}>
        <AppIcon shape={icon} size={36} color={text} />
        <Column gap="none" style={styles.words}>
          <AppText kind="greeting" color={text}>
            {label}
          </AppText>
          {lines.map(line => (
            <AppText key={line} kind="small" color={text}>
              {line}
            </AppText>
          ))}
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
