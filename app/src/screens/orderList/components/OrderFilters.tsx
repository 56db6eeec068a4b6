import {ACTIVE_STATUSES, dayIn, type OrderFilter, STATUS_NAMES} from '@mmt/domain';
import {type ReactElement, useState} from 'react';
import {Chip, ChipStrip, FilterChip} from '@/components/ui/Chips';
import {lazyComponent, Nothing} from '@/components/ui/lazyComponent';
import {useRecord} from '@/data/copyHooks';
import {useNameOf} from '@/data/directoryHooks';
import {useMe, useOrganization} from '@/data/sessionHooks';
import {useNow} from '@/data/useNow';
import {spanText} from '@/format/dates';
import {capitalized} from '@/format/words';
import {weekOf} from '@/screens/orderList/dueSpans';
import type {ListParams} from '@/screens/orderList/listParams';
import type {FilterName} from './FilterSheet';

const FilterSheet = lazyComponent(async () => (await import('./FilterSheet')).FilterSheet, Nothing);

const summary = (names: string[] | undefined): string | undefined =>
  names && names.length > 2 ? `${names.length} chosen` : names?.join(', ');

interface OrderFiltersProps {
  filter: OrderFilter;
  onChange(params: ListParams): void;
}

interface Entry {
  on: boolean;
  /** Its chip also shows while it is off. */
  offered: boolean;
  chip: ReactElement;
}

export function OrderFilters({filter, onChange}: OrderFiltersProps): ReactElement {
  const [opened, setOpened] = useState<FilterName>();
  const nameOf = useNameOf();
  const crew = useMe().role !== 'requester';
  const week = weekOf(dayIn(useNow(), useOrganization().timeZone));
  const asset = useRecord('assets', filter.assetId).record;
  const {status, assetId, assigneeId, requesterId, dueFrom, dueTo} = filter;
  const thisWeek = dueFrom === week.from && dueTo === week.to;
  const active = status?.join() === ACTIVE_STATUSES.join();
  const clear = (names: string[]): void =>
    onChange(Object.fromEntries(names.map(name => [name, undefined])));

  const choice = (
    label: FilterName,
    names: (keyof OrderFilter)[],
    value?: string,
    offered = true,
  ): Entry => ({
    on: value !== undefined,
    offered,
    chip: (
      <FilterChip
        key={label}
        label={label}
        value={value}
        onOpen={() => setOpened(label)}
        onClear={() => clear(names)}
      />
    ),
  });
  const tick = (label: string, params: ListParams, on = false, offered = false): Entry => ({
    on,
    offered,
    chip: (
      <Chip
        key={label}
        label={label}
        checked={on}
        onPress={() => (on ? clear(Object.keys(params)) : onChange(params))}
      />
    ),
  });

  const entries = [
    tick('Calls', {calls: 'true'}, filter.calls),
    tick('Waiting too long', {waitedLong: 'true'}, filter.waitedLong),
    tick('On offer', {offered: 'true'}, filter.offered),
    tick('Needs reassigning', {stranded: 'true'}, filter.stranded),
    tick(`Raised by ${nameOf(requesterId ?? '')}`, {requesterId}, Boolean(requesterId)),
    choice(
      'Status',
      ['status'],
      active ? 'Active' : summary(status?.map(each => STATUS_NAMES[each])),
    ),
    choice('Priority', ['priority'], summary(filter.priority?.map(capitalized))),
    choice('Asset', ['assetId'], assetId && (asset ? `${asset.name} (${asset.tag})` : '…')),
    choice('Location', ['location'], filter.location, crew),
    choice('Assignee', ['assigneeId'], assigneeId && nameOf(assigneeId)),
    choice('Category', ['category'], summary(filter.category?.map(capitalized)), crew),
    choice('Source', ['source'], summary(filter.source?.map(capitalized)), crew),
    choice('Date', ['from', 'to'], spanText(filter)),
    choice(
      'Due',
      ['dueFrom', 'dueTo'],
      thisWeek ? undefined : spanText({from: dueFrom, to: dueTo}),
      crew,
    ),
    tick('Due this week', {dueFrom: week.from, dueTo: week.to}, thisWeek, crew),
    tick('Overdue', {overdue: 'true'}, filter.overdue, true),
  ];

  // Filters that are on come first, so that none narrows the list from out of sight.
  return (
    <>
      <ChipStrip rewindOn={entries.filter(({on}) => on).length}>
        {entries
          .filter(({on, offered}) => on || offered)
          .sort((a, b) => Number(b.on) - Number(a.on))
          .map(({chip}) => chip)}
      </ChipStrip>
      {opened && (
        <FilterSheet
          name={opened}
          filter={filter}
          onChange={onChange}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}
