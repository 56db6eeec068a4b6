import {
  CATEGORIES,
  ORDER_SOURCES,
  type OrderFilter,
  PRIORITIES,
  STATUS_NAMES,
  STATUSES,
} from '@mmt/domain';
import type {ReactElement} from 'react';
import {AssetChooser} from '@/components/plant/AssetChooser';
import {DaySpanSheet} from '@/components/plant/DaySpanSheet';
import {LocationSheet} from '@/components/plant/LocationFilter';
import {type Choice, ChoiceSheet} from '@/components/ui/ChoiceSheet';
import {choicesOf} from '@/format/words';
import {dueSpans} from '@/screens/orderList/dueSpans';
import type {ListParams} from '@/screens/orderList/listParams';
import {UserChooser} from './UserChooser';

const LISTS = {
  Status: ['status', choicesOf(STATUSES, status => STATUS_NAMES[status])],
  Priority: ['priority', choicesOf(PRIORITIES)],
  Category: ['category', choicesOf(CATEGORIES)],
  Source: ['source', choicesOf(ORDER_SOURCES)],
} satisfies Record<string, [keyof OrderFilter, Choice<string>[]]>;

export type FilterName = keyof typeof LISTS | 'Asset' | 'Location' | 'Assignee' | 'Date' | 'Due';

interface FilterSheetProps {
  name: FilterName;
  filter: OrderFilter;
  onChange(params: ListParams): void;
  onClose(): void;
}

export function FilterSheet({name, filter, onChange, onClose}: FilterSheetProps): ReactElement {
  switch (name) {
    case 'Asset':
      return (
        <AssetChooser withArchived onChoose={({id}) => onChange({assetId: id})} onClose={onClose} />
      );
    case 'Location':
      return (
        <LocationSheet
          value={filter.location}
          onChange={location => onChange({location})}
          onClose={onClose}
        />
      );
    case 'Assignee':
      return (
        <UserChooser
          chosenId={filter.assigneeId}
          onChoose={assigneeId => onChange({assigneeId})}
          onClose={onClose}
        />
      );
    case 'Date':
      return (
        <DaySpanSheet title="Date raised" span={filter} onChoose={onChange} onClose={onClose} />
      );
    case 'Due':
      return (
        <DaySpanSheet
          title="Due date"
          span={{from: filter.dueFrom, to: filter.dueTo}}
          presets={dueSpans}
          onChoose={({from, to}) => onChange({dueFrom: from, dueTo: to})}
          onClose={onClose}
        />
      );
    default: {
      const [param, choices] = LISTS[name];
      return (
        <ChoiceSheet<string>
          many={choices.length > 2}
          title={name}
          choices={choices}
          chosen={filter[param] ?? []}
          onChoose={chosen => onChange({[param]: chosen.join(',') || undefined})}
          onClose={onClose}
        />
      );
    }
  }
}
