import {type OrderRow, requestBar, type Stage} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Hint} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Buttons';
import {Row} from '@/components/ui/Flex';
import {CornerDownRight} from '@/components/ui/icons';
import {useAsset} from '@/data/assetHooks';

const OVER: readonly Stage[] = ['resolved', 'closed', 'cancelled'];

/** A final order takes no action, so this only links to a new request that names it. */
export function FollowUp({order}: {order: OrderRow}): ReactElement | null {
  const navigation = useNavigation();
  const {asset} = useAsset(order.assetId);
  const goesOn = order.duplicateOf && !OVER.includes(order.duplicateOf.stage);
  return !asset || requestBar(asset) || goesOn ? null : (
    <Row wrap spread>
      <Hint>Is there more to do?</Hint>
      <Button
        role="link"
        look="link"
        icon={CornerDownRight}
        label="Follow up"
        onPress={() => navigation.navigate('NewRequest', {assetId: asset.id, followsId: order.id})}
      />
    </Row>
  );
}
