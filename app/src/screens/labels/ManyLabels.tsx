import type {Asset} from '@mmt/domain';
import {type ReactElement, useMemo, useState} from 'react';
import {assetLine} from '@/components/plant/AssetChooser';
import {PlantPage} from '@/components/plant/PlantPage';
import {EmptyView} from '@/components/ui/EmptyView';
import {Button} from '@/components/ui/Buttons';
import {Row} from '@/components/ui/Flex';
import {Factory} from '@/components/ui/icons';
import {OptionRow} from '@/components/ui/OptionRow';
import {PagedList} from '@/components/ui/PagedList';
import {SearchField} from '@/components/ui/InputField';
import {showToast} from '@/components/ui/toasts';
import {AppText} from '@/components/ui/AppText';
import {useAssets} from '@/data/assetHooks';
import {MOST_LABELS} from './papers';
import {PrintControls} from './PrintControls';

/** A sheet of stickers for the machines that are ticked. */
export function ManyLabels(): ReactElement {
  const [search, setSearch] = useState('');
  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set());
  const {assets: all} = useAssets();
  const {assets: matching, ...fetching} = useAssets(search);
  const listed = useMemo(() => matching.filter(asset => asset.status !== 'archived'), [matching]);
  const chosen = useMemo(() => all.filter(asset => ticked.has(asset.id)), [all, ticked]);

  function tick(more: Asset[]): void {
    const next = new Set([...ticked, ...more.map(asset => asset.id)]);
    if (next.size > MOST_LABELS) {
      const title = `At most ${MOST_LABELS} labels at a time`;
      showToast({tone: 'error', title, message: 'Search for a location, and print it by itself.'});
    } else {
      setTicked(next);
    }
  }
  const untick = ({id}: Asset): void => setTicked(new Set([...ticked].filter(each => each !== id)));

  return (
    <PlantPage form title="Print tags" scroll={false} footer={<PrintControls assets={chosen} />}>
      <Row>
        <SearchField label="Search by name, tag or location" value={search} onChange={setSearch} />
      </Row>
      <Row>
        <AppText kind="small" quiet fill>
          {chosen.length.toLocaleString()} ticked
        </AppText>
        {chosen.length > 0 && (
          <Button look="link" label="Untick all" onPress={() => setTicked(new Set())} />
        )}
        <Button look="link" label="Tick all" onPress={() => tick(listed)} />
      </Row>
      <PagedList
        {...fetching}
        items={listed}
        card={asset => (
          <OptionRow
            label={asset.name}
            detail={assetLine(asset)}
            checked={ticked.has(asset.id)}
            onPress={() => (ticked.has(asset.id) ? untick(asset) : tick([asset]))}
          />
        )}
        empty={
          <EmptyView icon={Factory} title="No machines yet" message="Add them under Assets." />
        }
        onClearFilters={search ? () => setSearch('') : undefined}
      />
    </PlantPage>
  );
}
