import {locationKey, locationsOf} from '@mmt/domain';
import {type ReactElement, useMemo, useState} from 'react';
import {AsyncButton} from '@/components/plant/AsyncButton';
import {PlantPage} from '@/components/plant/PlantPage';
import {LoadFailed} from '@/components/ui/EmptyView';
import {GlassPanel} from '@/components/ui/Glass';
import {PickerField} from '@/components/ui/PickerField';
import {SkeletonCards} from '@/components/ui/SkeletonCards';
import {useCopy} from '@/data/copyHooks';
import {byName} from '@/data/directoryHooks';
import {useMakePosters} from '@/data/posterHooks';
import {choicesOf, counted} from '@/format/words';
import {PosterPreview} from './PosterPreview';
import {PosterTerms} from './PosterTerms';
import {PrintPosters} from './PrintPosters';

interface LocationPostersProps {
  /** Empty for the whole plant. */
  location: string;
  onLocation(location: string): void;
}

export function LocationPosters({location, onLocation}: LocationPostersProps): ReactElement {
  const {items, loading, error, refresh} = useCopy('assets');
  const makePosters = useMakePosters();
  const [urls, setUrls] = useState(new Map<string, string>());

  const inUse = useMemo(() => items.filter(asset => asset.status !== 'archived'), [items]);
  const places = useMemo(
    () =>
      locationsOf(inUse)
        .map(each => each.location)
        .filter(Boolean),
    [inUse],
  );
  const key = locationKey(location);
  const machines = useMemo(
    () =>
      inUse
        .filter(asset => !key || locationKey(asset.location) === key)
        .sort(
          (a, b) =>
            byName({name: locationKey(a.location)}, {name: locationKey(b.location)}) ||
            byName(a, b),
        ),
    [inUse, key],
  );
  const posters = machines.map(asset => ({asset, url: urls.get(asset.id) ?? ''}));
  const first = posters.every(poster => poster.url) ? posters[0] : undefined;

  async function make(): Promise<void> {
    const made = await makePosters(machines.map(asset => asset.id));
    setUrls(new Map(made.items.map(poster => [poster.assetId, poster.url])));
  }

  const footer = first ? (
    <PrintPosters posters={posters} />
  ) : (
    <AsyncButton
      large
      label={`Make ${counted(machines.length, 'poster')}`}

      failedTitle="No posters were made"
      onPress={make}
    />
  );
  return (
    <PlantPage form needsConnection title="Posters" footer={!loading && !error && footer}>
      {error && <LoadFailed message={error} onRetry={refresh} />}
      {loading ? (
        <SkeletonCards count={1} />
      ) : (
        <GlassPanel>
          <PickerField
            label="Location"
            hint="One page for each machine. A machine that has a poster keeps its link."
            value={places.find(place => locationKey(place) === key) ?? ''}
            choices={[{value: '', label: 'The whole plant'}, ...choicesOf(places, String)]}
            onChange={onLocation}
          />
        </GlassPanel>
      )}
      {first ? <PosterPreview {...first} /> : <PosterTerms />}
    </PlantPage>
  );
}
