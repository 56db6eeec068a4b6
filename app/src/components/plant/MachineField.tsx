import {ACTIVE_STATUSES, type Asset, type OrderRow, type Progress, requestBar} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, type Ref, useState} from 'react';
import type {View} from 'react-native';
import {IconTile} from '@/components/ui/AppIcon';
import {AppText} from '@/components/ui/AppText';
import {Banner} from '@/components/ui/Banner';
import {Button} from '@/components/ui/Buttons';
import {Chip, ChipStrip} from '@/components/ui/Chips';
import {FieldNote} from '@/components/ui/FieldFrame';
import {Column, Row} from '@/components/ui/Flex';
import {Factory, ScanLine, TriangleAlert} from '@/components/ui/icons';
import {SelectField} from '@/components/ui/SelectField';
import {useAsset} from '@/data/assetHooks';
import {useRecordLookup} from '@/data/copyHooks';
import {useRecent} from '@/data/draftHooks';
import {useOrderList} from '@/data/orderHooks';
import {useMe} from '@/data/sessionHooks';
import {useNow} from '@/data/useNow';
import {progressText} from '@/format/progress';
import {assetLine, subjectOf} from '@/format/words';
import {AssetChooser} from './AssetChooser';
import {MachineWarning} from './machine/MachineWarning';

/** Of someone else's report it says how far that has got, and nothing of its content. */
function AlreadyReported({
  assetId,
  progress,
}: {
  assetId: string;
  progress: Progress | null;
}): ReactElement | null {
  const navigation = useNavigation();
  const now = useNow();
  const {orders} = useOrderList({assetId, status: [...ACTIVE_STATUSES]}, 10);
  const reports = orders.filter(order => order.source === 'request');
  if (reports.length === 0 && !progress) {
    return null;
  }
  return (
    <Banner
      tone="amber"
      icon={TriangleAlert}
      title="A problem is already reported here"
      message={progress && progressText(progress, now)}
    >
      {reports.length > 0 && (
        <ChipStrip inset="md">
          {reports.map(order => (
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

const withTag = ({name, tag}: Asset): string => `${name} · ${tag}`;

function RecentMachines({onChoose}: {onChoose(id: string): void}): ReactElement | null {
  const assetOf = useRecordLookup('assets');
  const [ids] = useRecent('recentAssetIds');
  const recent = ids.flatMap(id => assetOf(id) ?? []).filter(asset => asset.status !== 'archived');
  const hasNamesake = (asset: Asset): boolean =>
    recent.some(other => other !== asset && other.name === asset.name);
  return recent.length === 0 ? null : (
    <ChipStrip>
      {recent.map(asset => (
        <Chip
          key={asset.id}
          label={hasNamesake(asset) ? `${asset.tag} · ${asset.name}` : asset.name}
          onPress={() => onChoose(asset.id)}
        />
      ))}
    </ChipStrip>
  );
}

/** For a guest, who can neither choose a machine nor open its page. */
export function MachineName({
  asset,
  error,
}: {
  asset: OrderRow['asset'];
  error?: string;
}): ReactElement {
  return (
    <Row gap="md">
      <IconTile shape={Factory} />
      <Column gap="none" fill>
        <AppText kind="lead">{asset.name}</AppText>
        <FieldNote error={error} hint={assetLine(asset)} />
      </Column>
    </Row>
  );
}

interface MachineFieldProps {
  assetId: string;
  /** The order that is being edited is on this machine, so a report there is no news. */
  presentId?: string;
  error?: string;
  hint?: string;
  onChange(assetId: string): void;
  onScan?(): void;
  ref?: Ref<View>;
}

/** The machine of a request: by scan, by search, or one that this person reported lately. */
export function MachineField({
  assetId,
  presentId,
  onChange,
  onScan,
  ...field
}: MachineFieldProps): ReactElement {
  const [choosing, setChoosing] = useState(false);
  const {guest} = useMe();
  const {asset} = useAsset(assetId);
  const isNew = assetId !== presentId;
  const error = field.error ?? (asset && isNew ? requestBar(asset) : undefined);
  return (
    <Column gap={asset ? 'sm' : 'xs'}>
      {guest && asset ? (
        <MachineName asset={asset} error={error} />
      ) : (
        <SelectField
          {...field}
          label="Machine"
          required
          placeholder="Choose a machine"
          value={asset && withTag(asset)}
          error={error}
          onPress={() => setChoosing(true)}
          beside={
            onScan &&
            !guest && <Button look="tinted" label="Scan" icon={ScanLine} onPress={onScan} />
          }
        />
      )}
      {asset && <MachineWarning assetId={assetId} />}
      {asset && isNew && <AlreadyReported assetId={assetId} progress={asset.progress} />}
      {!asset && <RecentMachines onChoose={onChange} />}
      {choosing && (
        <AssetChooser onChoose={chosen => onChange(chosen.id)} onClose={() => setChoosing(false)} />
      )}
    </Column>
  );
}
