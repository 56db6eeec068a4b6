import {locationKey, type PlantLocation, recordSearch} from '@mmt/domain';
import {type ReactElement, useState} from 'react';
import {AppText} from '@/components/ui/AppText';
import {FilterChip} from '@/components/ui/Chips';
import {Column} from '@/components/ui/Flex';
import {SearchField} from '@/components/ui/InputField';
import {OptionRow} from '@/components/ui/OptionRow';
import {Sheet} from '@/components/ui/Sheet';
import {useLocations} from '@/data/assetHooks';
import {useSearch} from '@/data/useSearch';
import {counted} from '@/format/words';

const FEW = 8;
const MOST_SHOWN = 60;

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
    <Sheet
      title="Location"
      onClose={onClose}
      header={
        all.length > FEW && (
          <SearchField solid label="Search locations" value={search} onChange={setSearch} />
        )
      }
    >
      <Column gap="xs">
        {found.slice(0, MOST_SHOWN).map(({location, count}) => (
          <OptionRow
            key={location}
            label={location}
            detail={counted(count, 'machine')}
            checked={locationKey(location) === locationKey(value)}
            onPress={() => {
              onClose();
              onChange(location);
            }}
          />
        ))}
      </Column>
      {found.length > MOST_SHOWN && (
        <AppText kind="meta" quiet centred>
          Type to search {(found.length - MOST_SHOWN).toLocaleString()} more.
        </AppText>
      )}
      {found.length === 0 && (
        <AppText quiet centred>
          {search ? 'No match.' : 'No machine has a location yet.'}
        </AppText>
      )}
    </Sheet>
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
