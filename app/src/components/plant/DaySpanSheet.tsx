import {dayField, RANGE_BACKWARDS, runsForward} from '@mmt/domain';
import {type ReactElement, useState} from 'react';
import {dayOf, type DaySpan, daysAgo, noonOn} from '../../format/dates';
import {Chip, ChipCloud} from '../ui/Chips';
import {DateBox} from '../ui/DateBox';
import {Sheet} from '../ui/Sheet';

const RECENT: [label: string, days: number][] = [
  ['Today', 1],
  ['Last 7 days', 7],
  ['Last 30 days', 30],
  ['Last 365 days', 365],
];

const faultOf = (day?: string): string | undefined =>
  day && dayField.safeParse(day).error?.issues[0]?.message;

interface DaySpanSheetProps {
  title: string;
  span: DaySpan;
  onChoose(span: DaySpan): void;
  onClose(): void;
}

export function DaySpanSheet({title, span, onChoose, onClose}: DaySpanSheetProps): ReactElement {
  const [from, setFrom] = useState(span.from);
  const [to, setTo] = useState(span.to);
  const fromError = faultOf(from);
  const toError = faultOf(to) ?? (runsForward({from, to}) ? undefined : RANGE_BACKWARDS.error);
  const choose = (chosen: DaySpan): void => {
    onClose();
    onChoose(chosen);
  };
  return (
    <Sheet
      title={title}
      onClose={onClose}
      confirm={{label: 'Apply', onPress: () => !fromError && !toError && choose({from, to})}}
    >
      <ChipCloud>
        {RECENT.map(([label, days]) => (
          <Chip
            key={label}
            label={label}
            onPress={() => choose({from: daysAgo(days - 1), to: daysAgo(0)})}
          />
        ))}
      </ChipCloud>
      <DateBox
        label="From"
        mode="date"
        value={from ? noonOn(from) : null}
        onChange={date => setFrom(dayOf(date))}
        error={fromError}
      />
      <DateBox
        label="To"
        mode="date"
        value={to ? noonOn(to) : null}
        onChange={date => setTo(dayOf(date))}
        error={toError}
      />
    </Sheet>
  );
}
