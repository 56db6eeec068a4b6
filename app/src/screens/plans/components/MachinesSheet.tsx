import {type ReactElement, useState} from 'react';
import {useBackCloses} from '@/components/plant/leaving';
import {toggled} from '@/components/ui/ChoiceSheet';
import {Column} from '@/components/ui/Flex';
import {SearchField} from '@/components/ui/InputField';
import {OptionRow} from '@/components/ui/OptionRow';
import {Sheet} from '@/components/ui/Sheet';
import {AppText, Caption} from '@/components/ui/AppText';
import {useAssets} from '@/data/assetHooks';
import {assetLine, counted} from '@/format/words';

const MOST_SHOWN = 40;

interface MachinesSheetProps {
  chosen: string[];
  onChoose(assetIds: string[]): void;
  onClose(): void;
}

/** Ticks machines one by one, or all that a search finds. Ticks outlast the search. */
export function MachinesSheet({chosen, onChoose, onClose}: MachinesSheetProps): ReactElement {
  const [search, setSearch] = useState('');
  const [ticked, setTicked] = useState(chosen);
  useBackCloses(onClose);
  const found = useAssets(search).assets.filter(asset => asset.status !== 'archived');
  const [isTicked, isFound] = [new Set(ticked), new Set(found.map(asset => asset.id))];
  const allTicked = found.every(asset => isTicked.has(asset.id));
  const others = ticked.filter(id => !isFound.has(id));
  function apply(): void {
    onClose();
    onChoose(ticked);
  }
  return (
    <Sheet
      title="Choose machines"
      onClose={onClose}
      confirm={{label: `Use ${counted(ticked.length, 'machine')}`, onPress: apply}}
      header={
        <SearchField
          solid
          label="Search by name, tag or location"
          value={search}
          onChange={setSearch}
        />
      }
    >
      <Column gap="xs">
        {found.length > 1 && (
          <OptionRow
            label={`All ${counted(found.length, 'machine')}${search ? ' found' : ''}`}
            checked={allTicked}
            onPress={() => setTicked(allTicked ? others : [...others, ...isFound])}
          />
        )}
        {found.slice(0, MOST_SHOWN).map(asset => (
          <OptionRow
            key={asset.id}
            label={asset.name}
            detail={assetLine(asset)}
            checked={isTicked.has(asset.id)}
            onPress={() => setTicked(toggled(ticked, asset.id))}
          />
        ))}
      </Column>
      {found.length > MOST_SHOWN && (
        <Caption centred>
          Type to search {(found.length - MOST_SHOWN).toLocaleString()} more.
        </Caption>
      )}
      {found.length === 0 && (
        <AppText quiet centred>
          No machine matches.
        </AppText>
      )}
    </Sheet>
  );
}
