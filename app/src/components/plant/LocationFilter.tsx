import {locationKey, type PlantLocation, recordSearch} from '@mmt/domain';
import {type ReactElement, useState} from 'react';
import {AppText} from '@/components/ui/AppText';
import {FilterChip} from '@/components/ui/Chips';
import {SearchSheet} from '@/components/ui/SearchSheet';
import {useLocations} from '@/data/assetHooks';
import {useSearch} from '@/data/useSearch';
import {counted} from '@/format/words';

const FEW = 8;

const locationSearch = recordSearch((place: PlantLocation) => place.location);

interface LocationChoice {
  value?: string;
  onChange(location?: string): void;
}

export function LocationSheet({
  value = '',
  onChange,
  onClose,
}: LocationChoice & {onClose(): void}): ReactElement {
  const [search, setSearch] = useState('');
  const all = useLocations();
  const found = useSearch(locationSearch, all, search);
  return (
    <SearchSheet
      title="Location"
      search={
        all.length > FEW
          ? {label: 'Search locations', value: search, onChange: setSearch}
          : undefined
      }
      found={found}
      rowOf={({location, count}) => ({
        label: location,
        detail: counted(count, 'machine'),
        checked: locationKey(location) === locationKey(value),
      })}
      empty={
        <AppText quiet centred>
          {search ? 'No match.' : 'No machine has a location yet.'}
        </AppText>
      }
      onChoose={({location}) => onChange(location)}
      onClose={onClose}
    />
  );
}

/** A chip that narrows a list to one of the machines' locations. */
export function LocationFilter({value, onChange}: LocationChoice): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <FilterChip
        label="Location"
        value={value || undefined}
        onOpen={() => setOpen(true)}
        onClear={() => onChange(undefined)}
      />
      {open && <LocationSheet value={value} onChange={onChange} onClose={() => setOpen(false)} />}
    </>
  );
}
