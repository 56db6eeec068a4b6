import {ACTIVE_STATUSES, type Asset, requestBar} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, type Ref, useState} from 'react';
import type {View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {useAsset} from '@/data/assetHooks';
import {useOrderList} from '@/data/orderHooks';
import {useStoreSelector} from '@/data/sessionHooks';
import {subjectOf} from '@/format/words';
import {shelvedAsset} from '@/redux/assetsSlice';
import {Banner} from '@/components/ui/Banner';
import {Button} from '@/components/ui/Buttons';
import {Chip, ChipStrip} from '@/components/ui/Chips';
import {Column} from '@/components/ui/Flex';
import {ScanLine, TriangleAlert} from '@/components/ui/icons';
import {SelectField} from '@/components/ui/SelectField';
import {AssetChooser} from './AssetChooser';

function AlreadyReported({asset}: {asset: Asset}): ReactElement | null {
  const navigation = useNavigation();
  const {orders} = useOrderList({assetId: asset.id, status: [...ACTIVE_STATUSES]}, 10);
  if (orders.length === 0 && !asset.hasActiveOrder) {
    return null;
  }
  return (
    <Banner tone="amber" icon={TriangleAlert} title="A problem is already reported here">
      {orders.length > 0 && (
        <ChipStrip inset="md">
          {orders.map(order => (
            <Chip
              key={order.id}
              label={subjectOf(order)}
              onPress={() => navigation.navigate('Order', {id: order.id})}
            />
          ))}
        </ChipStrip>
      )}
    </Banner>
  );
}

function RecentMachines({onChoose}: {onChoose(id: string): void}): ReactElement | null {
  const recent = useStoreSelector(
    state =>
      (state.drafts.recentAssetIds ?? [])
        .flatMap(id => shelvedAsset(state.assets, id) ?? [])
        .filter(asset => asset.status !== 'archived'),
    shallowEqual,
  );
  return recent.length === 0 ? null : (
    <ChipStrip>
      {recent.map(({id, name}) => (
        <Chip key={id} label={name} onPress={() => onChoose(id)} />
      ))}
    </ChipStrip>
  );
}

interface MachineFieldProps {
  assetId: string;
  error?: string;
  onChange(assetId: string): void;
  onScan?(): void;
  ref?: Ref<View>;
}

/** The machine of a request: by scan, by search, or one that this person reported lately. */
export function MachineField({
  assetId,
  error,
  onChange,
  onScan,
  ref,
}: MachineFieldProps): ReactElement {
  const [choosing, setChoosing] = useState(false);
  const {asset} = useAsset(assetId);
  return (
    <Column gap={asset ? 'sm' : 'xs'}>
      <SelectField
        ref={ref}
        label="Machine"
        required
        placeholder="Choose a machine"
        value={asset && `${asset.name} · ${asset.tag}`}
        error={error ?? (asset && requestBar(asset))}
        onPress={() => setChoosing(true)}
        beside={onScan && <Button look="tinted" label="Scan" icon={ScanLine} onPress={onScan} />}
      />
      {asset ? <AlreadyReported asset={asset} /> : <RecentMachines onChoose={onChange} />}
      {choosing && (
        <AssetChooser onChoose={chosen => onChange(chosen.id)} onClose={() => setChoosing(false)} />
      )}
    </Column>
  );
}
