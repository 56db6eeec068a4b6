import type {Asset} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {ConfirmAction} from '@/components/plant/ConfirmAction';
import {Button} from '@/components/ui/Buttons';
import {Row} from '@/components/ui/Flex';
import {Archive, Trash} from '@/components/ui/icons';
import {showToast} from '@/components/ui/toasts';
import {useChangeAsset, useRemoveAsset} from '@/data/assetHooks';

const ARCHIVING =
  'It has work orders, so it is archived rather than deleted. It keeps its history and tag, takes no new requests, and its plans stop. You can restore it.';
const DELETING =
  'It is deleted for good, with its preventive plans. If it turns out to have work orders, it is archived instead.';

export function AssetRemoval({asset, hasOrders}: {asset: Asset; hasOrders: boolean}): ReactElement {
  const navigation = useNavigation();
  const changeAsset = useChangeAsset();
  const removeAsset = useRemoveAsset();
  const [asking, setAsking] = useState(false);
  const verb = hasOrders ? 'Archive' : 'Delete';

  async function remove(): Promise<void> {
    const archived = await (hasOrders
      ? changeAsset({id: asset.id, archived: true})
      : removeAsset(asset.id));
    showToast({tone: 'success', title: archived ? 'Asset archived' : 'Asset deleted'});
    // By now the page of a deleted asset is gone, and this sheet with it.
    if (!archived && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Row>
      <Button
        look="caution"
        label={`${verb} asset`}
        icon={hasOrders ? Archive : Trash}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmAction
          title={`${verb} ${asset.name}?`}
          message={hasOrders ? ARCHIVING : DELETING}
          label={verb}
          call={remove}
          onClose={() => setAsking(false)}
        />
      )}
    </Row>
  );
}
