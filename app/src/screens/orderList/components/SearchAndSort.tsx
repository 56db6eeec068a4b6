import {ORDER_SORTS, type OrderSort} from '@mmt/domain';
import {type ReactElement, useEffect, useEffectEvent, useState} from 'react';
import {IconButton} from '@/components/ui/Buttons';
import {ChoiceSheet} from '@/components/ui/ChoiceSheet';
import {Row} from '@/components/ui/Flex';
import {ArrowDownUp} from '@/components/ui/icons';
import {SearchField} from '@/components/ui/InputField';
import {useDebouncedValue} from '@/data/useDebouncedValue';
import {choicesOf} from '@/format/words';
import type {ListParams} from '@/screens/orderList/listParams';

export const SORT_NAMES: Record<OrderSort, string> = {
  newest: 'Newest first',
  oldest: 'Oldest first',
  urgency: 'Priority, then due date',
  due: 'Due date',
};

interface SearchAndSortProps {
  q: string;
  sort: OrderSort;
  onChange(params: ListParams): void;
}

export function SearchAndSort({q, sort, onChange}: SearchAndSortProps): ReactElement {
  const [sorting, setSorting] = useState(false);

  // The field is ahead of the URL while typing, and follows it on Back or a link.
  const [typed, setTyped] = useState(q);
  const settled = useDebouncedValue(typed);
  const search = useEffectEvent((text: string) => text !== q && onChange({q: text || undefined}));
  const follow = useEffectEvent((text: string) => text !== settled && setTyped(text));
  useEffect(() => void search(settled), [settled]);
  useEffect(() => void follow(q), [q]);

  return (
    <Row>
      <SearchField label="Search number, words or machine" value={typed} onChange={setTyped} />
      <IconButton label="Sort" icon={ArrowDownUp} onPress={() => setSorting(true)} />
      {sorting && (
        <ChoiceSheet
          title="Sort by"
          choices={choicesOf(ORDER_SORTS, value => SORT_NAMES[value])}
          chosen={[sort]}
          onChoose={([chosen]) => onChange({sort: chosen})}
          onClose={() => setSorting(false)}
        />
      )}
    </Row>
  );
}
