import {type Part, partSearch} from '@mmt/domain';
import {type ReactElement, useState} from 'react';
import {Button} from '@/components/ui/Buttons';
import {Column} from '@/components/ui/Flex';
import {OptionRow} from '@/components/ui/OptionRow';
import {useCatalogue} from '@/data/partHooks';
import {useMoney} from '@/data/sessionHooks';
import {useSearch} from '@/data/useSearch';
import {dotted} from '@/format/words';

const FIRST_SHOWN = 4;
const MORE_SHOWN = 30;

/** The catalogue's best matches, and the rest on request. */
export function PartMatches({
  search,
  onChoose,
}: {
  search: string;
  onChoose(part: Part): void;
}): ReactElement | null {
  const money = useMoney();
  const {parts} = useCatalogue();
  const found = useSearch(partSearch, parts, search);
  const [unfolded, setUnfolded] = useState({search, count: FIRST_SHOWN});
  const count = unfolded.search === search ? unfolded.count : FIRST_SHOWN;
  return found.length === 0 ? null : (
    <Column gap="none">
      {found.slice(0, count).map(part => (
        <OptionRow
          key={part.id}
          label={part.name}
          detail={dotted(part.partNumber, `${money(part.unitCost)} / ${part.unit}`)}
          onPress={() => onChoose(part)}
        />
      ))}
      {found.length > count && (
        <Button
          look="link"
          label={`Show more (${(found.length - count).toLocaleString()} left)`}
          onPress={() => setUnfolded({search, count: count + MORE_SHOWN})}
        />
      )}
    </Column>
  );
}
