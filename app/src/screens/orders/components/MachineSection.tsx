import {conditionOf, mayAttend} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {MachineName} from '@/components/plant/MachineField';
import {Button} from '@/components/ui/Buttons';
import {IconTile} from '@/components/ui/AppIcon';
import {Factory, Keyboard, ScanLine, ShieldCheck} from '@/components/ui/icons';
import {OptionRow} from '@/components/ui/OptionRow';
import {IconLine, Pill} from '@/components/ui/Pill';
import {Section} from '@/components/ui/Section';
import {useAsset} from '@/data/assetHooks';
import {useMe} from '@/data/sessionHooks';
import {whenText} from '@/format/dates';
import type {ShownOrder} from '@/data/orderHooks';
import {assetLine} from '@/format/words';
import {CONDITIONS} from '@/screens/assets/conditions';
import {useOrderNames} from '@/screens/orders/useOrderNames';
import {colors, tones} from '@/theme/tokens';

export function MachineSection({order}: {order: ShownOrder}): ReactElement {
  const navigation = useNavigation();
  const me = useMe();
  const nameOf = useOrderNames(order);
  const {asset} = useAsset(order.assetId);
  const {assetVerifiedAt, assetVerifiedById, assetVerifiedMethod, assetVerifiedReason} = order;
  const byWhom =
    assetVerifiedAt && `${nameOf(assetVerifiedById ?? '')}, ${whenText(assetVerifiedAt)}`;
  const verify = (): void => navigation.navigate('Scan', {use: 'verify', orderId: order.id});
  return (
    <Section
      ruled
      title="Machine"
      action={
        mayAttend(order, me) &&
        order.whole && <Button look="link" label="Verify asset" icon={ScanLine} onPress={verify} />
      }
    >
      {me.guest ? (
        <MachineName asset={asset ?? order.asset} />
      ) : (
        <OptionRow
          flush
          label={(asset ?? order.asset).name}
          detail={assetLine(asset ?? order.asset)}
          leading={<IconTile shape={Factory} />}
          // The machine's status is the server's word, which a pending change may be about to outdate.
          trailing={
            asset && !order.pending && <Pill {...CONDITIONS[conditionOf(asset)]} icon={undefined} />
          }
          onPress={() => navigation.navigate('Asset', {id: order.assetId})}
        />
      )}
      {assetVerifiedMethod === 'scanned' && (
        <IconLine icon={ShieldCheck} color={tones.green.text}>
          Verified by {byWhom} (tag scanned)
        </IconLine>
      )}
      {assetVerifiedMethod === 'typed' && (
        <IconLine icon={Keyboard} color={colors.pending}>
          Tag typed by {byWhom}
          {assetVerifiedReason && `: ${assetVerifiedReason}`}
        </IconLine>
      )}
    </Section>
  );
}
