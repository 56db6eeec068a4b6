import type {Asset} from '@mmt/domain';
import {type ReactElement, useState} from 'react';
import {EmptyView, LoadState} from '@/components/ui/EmptyView';
import {Factory, Search} from '@/components/ui/icons';
import {SearchSheet} from '@/components/ui/SearchSheet';
import {useAssets} from '@/data/assetHooks';
import {assetLine} from '@/format/words';
import {AssetStatusBadge} from './Badges';
import {useBackCloses} from './leaving';

interface AssetChooserProps {
  /** A filter looks back over history, and so needs archived machines too. */
  withArchived?: boolean;
  onChoose(asset: Asset): void;
  onClose(): void;
}

const NO_MATCH = (
  <EmptyView icon={Search} title="No match" message="Try a part of its name, tag or location." />
);
const NO_MACHINES = (
  <EmptyView icon={Factory} title="No machines yet" message="A manager adds them under Assets." />
);

/** Searches the machines on this device, so it works offline. */
export function AssetChooser({withArchived, onChoose, onClose}: AssetChooserProps): ReactElement {
  const [value, onChange] = useState('');
  useBackCloses(onClose);
  const {assets, ...fetching} = useAssets(value);
  return (
    <SearchSheet
      title="Choose a machine"
      search={{label: 'Search by name, tag or location', autoFocus: true, value, onChange}}
      found={withArchived ? assets : assets.filter(asset => asset.status !== 'archived')}
      rowOf={asset => ({
        label: asset.name,
        detail: assetLine(asset),
        trailing: asset.status !== 'running' && <AssetStatusBadge status={asset.status} />,
      })}
      empty={<LoadState {...fetching}>{value === '' ? NO_MACHINES : NO_MATCH}</LoadState>}
      onChoose={onChoose}
      onClose={onClose}
    />
  );
}
