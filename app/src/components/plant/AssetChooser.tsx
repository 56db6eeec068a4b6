import type {Asset} from '@mmt/domain';
import {type ReactElement, useState} from 'react';
import {useAssets} from '@/data/assetHooks';
import {EmptyView, LoadFailed} from '@/components/ui/EmptyView';
import {Column} from '@/components/ui/Flex';
import {Factory, Search} from '@/components/ui/icons';
import {OptionRow} from '@/components/ui/OptionRow';
import {SkeletonCards} from '@/components/ui/SkeletonCards';
import {Sheet} from '@/components/ui/Sheet';
import {SearchField} from '@/components/ui/InputField';
import {AppText} from '@/components/ui/AppText';
import {useBackCloses} from './leaving';
import {AssetStatusBadge} from './Badges';

const MOST_SHOWN = 40;

interface AssetChooserProps {
  /** A filter looks back over history, and so needs archived machines too. */
  withArchived?: boolean;
  onChoose(asset: Asset): void;
  onClose(): void;
}

export const assetLine = (asset: Pick<Asset, 'tag' | 'location'>): string =>
  [asset.tag, asset.location].filter(Boolean).join(' · ');

/** Searches the machines on this device, so it works offline. */
export function AssetChooser({withArchived, onChoose, onClose}: AssetChooserProps): ReactElement {
  const [search, setSearch] = useState('');
  useBackCloses(onClose);
  const {assets, loading, error, refresh} = useAssets(search);
  const found = withArchived ? assets : assets.filter(asset => asset.status !== 'archived');
  const nothing = search ? (
    <EmptyView icon={Search} title="No match" message="Try a part of its name, tag or location." />
  ) : (
    <EmptyView icon={Factory} title="No machines yet" message="A manager adds them under Assets." />
  );
  return (
    <Sheet
      title="Choose a machine"
      onClose={onClose}
      header={
        <SearchField
          solid
          autoFocus
          label="Search by name, tag or location"
          value={search}
          onChange={setSearch}
        />
      }
    >
      <Column gap="xs">
        {found.slice(0, MOST_SHOWN).map(asset => (
          <OptionRow
            key={asset.id}
            label={asset.name}
            detail={assetLine(asset)}
            trailing={asset.status !== 'running' && <AssetStatusBadge status={asset.status} />}
            onPress={() => {
              onClose();
              onChoose(asset);
            }}
          />
        ))}
      </Column>
      {found.length > MOST_SHOWN && (
        <AppText kind="meta" quiet centred>
          Type to search {(found.length - MOST_SHOWN).toLocaleString()} more.
        </AppText>
      )}
      {loading && <SkeletonCards count={1} />}
      {error && <LoadFailed message={error} onRetry={refresh} />}
      {!loading && !error && found.length === 0 && nothing}
    </Sheet>
  );
}
