import {mayAttend} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {assetLine} from '@/components/plant/AssetChooser';
import {AssetStatusBadge} from '@/components/plant/Badges';
import {Button} from '@/components/ui/Buttons';
import {IconTile} from '@/components/ui/AppIcon';
import {Factory, ScanLine, ShieldCheck} from '@/components/ui/icons';
import {OptionRow} from '@/components/ui/OptionRow';
import {IconLine} from '@/components/ui/Pill';
import {Section} from '@/components/ui/Section';
import {useAsset} from '@/data/assetHooks';
import {useNameOf} from '@/data/directoryHooks';
import {useMe} from '@/data/sessionHooks';
import {whenText} from '@/format/dates';
import type {ShownOrder} from '@/sync/replay';
import {tones} from '@/theme/tokens';

export function MachineSection({order}: {order: ShownOrder}): ReactElement {
  const navigation = useNavigation();
  const nameOf = useNameOf();
  const {asset} = useAsset(order.assetId);
  const {assetVerifiedAt, assetVerifiedById, assetVerifiedMethod} = order;
  const verify = (): void => navigation.navigate('Scan', {use: 'verify', orderId: order.id});
  return (
    <Section
      ruled
      title="Machine"
      action={
        mayAttend(order, useMe()) &&
        order.whole && <Button look="link" label="Verify asset" icon={ScanLine} onPress={verify} />
      }
    >
      <OptionRow
        flush
        label={(asset ?? order.asset).name}
        detail={assetLine(asset ?? order.asset)}
        leading={<IconTile shape={Factory} />}
        // The machine's status is the server's word, which a pending change may be about to outdate.
        trailing={asset && !order.pending && <AssetStatusBadge status={asset.status} />}
        onPress={() => navigation.navigate('Asset', {id: order.assetId})}
      />
      {assetVerifiedAt && (
        <IconLine icon={ShieldCheck} color={tones.green.text}>
          Verified by {nameOf(assetVerifiedById ?? '')}, {whenText(assetVerifiedAt)} (tag{' '}
          {assetVerifiedMethod})
        </IconLine>
      )}
    </Section>
  );
}
