import {type Asset, compareLocations, locationKey} from '@mmt/domain';
import {type ReactElement, useMemo, useState} from 'react';
import {LocationFilter} from '@/components/plant/LocationFilter';
import {PlantPage} from '@/components/plant/PlantPage';
import {EmptyView} from '@/components/ui/EmptyView';
import {Button} from '@/components/ui/Buttons';
import {Chip, ChipStrip} from '@/components/ui/Chips';
import {Row} from '@/components/ui/Flex';
import {Factory} from '@/components/ui/icons';
import {OptionRow} from '@/components/ui/OptionRow';
import {PagedList} from '@/components/ui/PagedList';
import {SearchField} from '@/components/ui/InputField';
import {showToast} from '@/components/ui/toasts';
import {Hint} from '@/components/ui/AppText';
import {useAssets} from '@/data/assetHooks';
import {assetLine, capitalized} from '@/format/words';
import {type AssetFilter, useFilteredAssets} from '@/screens/assets/useFilteredAssets';
import {MOST_LABELS} from './papers';
import {PrintStickers} from './PrintedLabels';

const inUse = (asset: Asset): boolean => asset.status !== 'archived';

/** Whoever sticks them on walks the plant once. */
const byLocation = (a: Asset, b: Asset): number =>
  compareLocations(locationKey(a.location), locationKey(b.location));

interface ManyLabelsProps extends AssetFilter {
  /** After an import: only the machines added since then, ticked if they can be printed at once. */
  addedSince?: string;
}

/** A sheet of stickers for the machines that are ticked. */
export function ManyLabels({addedSince = '', ...start}: ManyLabelsProps): ReactElement {
  const [filter, setFilter] = useState(start);
  const {q = '', location, status} = filter;
  const {assets: all} = useAssets();
  const {shown, hidden: _archived, ...fetching} = useFilteredAssets(filter);
  const listed = useMemo(
    () => shown.filter(asset => inUse(asset) && asset.createdAt >= addedSince),
    [shown, addedSince],
  );
  const [picked, setTicked] = useState<ReadonlySet<string>>();
  const ticked = useMemo(() => {
    const added = all.filter(asset => addedSince && asset.createdAt >= addedSince);
    return picked ?? new Set(added.length > MOST_LABELS ? [] : added.map(asset => asset.id));
  }, [picked, all, addedSince]);
  const chosen = useMemo(
    () => all.filter(asset => ticked.has(asset.id) && inUse(asset)).sort(byLocation),
    [all, ticked],
  );

  function tick(more: Asset[]): void {
    const next = new Set([...chosen, ...more].map(asset => asset.id));
    if (next.size > MOST_LABELS) {
      const title = `At most ${MOST_LABELS} labels at a time`;
      showToast({tone: 'error', title, message: 'Choose a location, and print it by itself.'});
    } else {
      setTicked(next);
    }
  }
  const untick = ({id}: Asset): void => setTicked(new Set([...ticked].filter(each => each !== id)));

  return (
    <PlantPage form title="Print tags" scroll={false} footer={<PrintStickers assets={chosen} />}>
      <Row>
        <SearchField
          label="Search by name, tag or location"
          value={q}
          onChange={next => setFilter({...filter, q: next})}
        />
      </Row>
      <ChipStrip>
        <LocationFilter
          value={location}
          onChange={next => setFilter({...filter, location: next})}
        />
        {status && (
          <Chip checked label={capitalized(status)} onPress={() => setFilter({q, location})} />
        )}
      </ChipStrip>
      <Row>
        <Hint fill>{chosen.length.toLocaleString()} ticked</Hint>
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
        onClearFilters={q || location || status ? () => setFilter({}) : undefined}
      />
    </PlantPage>
  );
}
