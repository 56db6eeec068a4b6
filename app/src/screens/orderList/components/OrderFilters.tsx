import {ACTIVE_STATUSES, type OrderFilter, PRIORITIES, STATUS_NAMES, STATUSES} from '@mmt/domain';
import {type ReactElement, useState} from 'react';

import {Chip, ChipStrip, FilterChip} from '@/components/ui/Chips';
import {ChoiceSheet} from '@/components/ui/ChoiceSheet';
import {lazyComponent, Nothing} from '@/components/ui/lazyComponent';
import {useAsset} from '@/data/assetHooks';
import {useNameOf, usePossibleAssignees} from '@/data/directoryHooks';
import {spanText} from '@/format/dates';
import {capitalized, choicesOf} from '@/format/words';
import type {ListParams} from '@/screens/orderList/listParams';

const AssetChooser = lazyComponent(
  async () => (await import('@/components/plant/AssetChooser')).AssetChooser,
  Nothing,
);
const DaySpanSheet = lazyComponent(
  async () => (await import('@/components/plant/DaySpanSheet')).DaySpanSheet,
  Nothing,
);

type Opened = 'status' | 'priority' | 'asset' | 'assignee' | 'date';

const summary = (names: string[] | undefined): string | undefined =>
  names && names.length > 2 ? `${names.length} chosen` : names?.join(', ');

const commas = (values: string[]): string | undefined => values.join(',') || undefined;

export function OrderFilters({
  filter,
  onChange,
}: {
  filter: OrderFilter;
  onChange(params: ListParams): void;
}): ReactElement {
  const [opened, setOpened] = useState<Opened>();
  const close = (): void => setOpened(undefined);
  const nameOf = useNameOf();
  const people = usePossibleAssignees();
  const {asset} = useAsset(filter.assetId);
  const {status, priority, assetId, assigneeId, requesterId, overdue, stranded} = filter;
  const active = status?.join() === ACTIVE_STATUSES.join();

  const chips: [Opened, string, string | undefined, ListParams][] = [
    [
      'status',
      'Status',
      active ? 'Active' : summary(status?.map(each => STATUS_NAMES[each])),
      {status: undefined},
    ],
    ['priority', 'Priority', summary(priority?.map(capitalized)), {priority: undefined}],
    ['asset', 'Asset', assetId && (asset?.name ?? '…'), {assetId: undefined}],
    ['assignee', 'Assignee', assigneeId && nameOf(assigneeId), {assigneeId: undefined}],
    ['date', 'Date', spanText(filter), {from: undefined, to: undefined}],
  ];
  const overdueChip = (
    <Chip
      label="Overdue"
      checked={Boolean(overdue)}
      onPress={() => onChange({overdue: overdue ? undefined : 'true'})}
    />
  );

  // Filters that are on come first, so that none narrows the list from out of sight.
  return (
    <>
      <ChipStrip>
        {stranded && (
          <Chip checked label="Needs reassigning" onPress={() => onChange({stranded: undefined})} />
        )}
        {requesterId && (
          <Chip
            checked
            label={`Raised by ${nameOf(requesterId)}`}
            onPress={() => onChange({requesterId: undefined})}
          />
        )}
        {overdue && overdueChip}
        {chips
          .sort((a, b) => Number(a[2] === undefined) - Number(b[2] === undefined))
          .map(([name, label, value, cleared]) => (
            <FilterChip
              key={name}
              label={label}
              value={value}
              onOpen={() => setOpened(name)}
              onClear={() => onChange(cleared)}
            />
          ))}
        {!overdue && overdueChip}
      </ChipStrip>
      {opened === 'status' && (
        <ChoiceSheet
          many
          title="Status"
          choices={choicesOf(STATUSES, each => STATUS_NAMES[each])}
          chosen={status ?? []}
          onChoose={chosen => onChange({status: commas(chosen)})}
          onClose={close}
        />
      )}
      {opened === 'priority' && (
        <ChoiceSheet
          many
          title="Priority"
          choices={choicesOf(PRIORITIES)}
          chosen={priority ?? []}
          onChoose={chosen => onChange({priority: commas(chosen)})}
          onClose={close}
        />
      )}
      {opened === 'asset' && (
        <AssetChooser withArchived onChoose={({id}) => onChange({assetId: id})} onClose={close} />
      )}
      {opened === 'assignee' && (
        <ChoiceSheet
          title="Assignee"
          choices={people.map(({id, name}) => ({value: id, label: name}))}
          chosen={assigneeId ? [assigneeId] : []}
          onChoose={([id]) => onChange({assigneeId: id})}
          onClose={close}
        />
      )}
      {opened === 'date' && (
        <DaySpanSheet title="Date raised" span={filter} onChoose={onChange} onClose={close} />
      )}
    </>
  );
}
