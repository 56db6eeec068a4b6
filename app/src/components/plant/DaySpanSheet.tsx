import {
  dayField,
  dayIn,
  dayPlus,
  lastTwelveMonths,
  monthEnd,
  monthStart,
  RANGE_BACKWARDS,
  runsForward,
} from '@mmt/domain';
import {type ReactElement, useState} from 'react';
import {useNow} from '@/data/useNow';
import type {DaySpan} from '@/format/dates';
import {Chip, ChipCloud} from '@/components/ui/Chips';
import {DateInputField} from '@/components/ui/DateInputField';
import {Sheet} from '@/components/ui/Sheet';
import {useOrganization} from '@/data/sessionHooks';

export const recentMonths = (today: string): Record<string, DaySpan> => ({
  'This month': {from: monthStart(today), to: today},
  'Last month': {from: monthStart(today, -1), to: monthEnd(today, -1)},
});

const usualSpans = (today: string): Record<string, DaySpan> => ({
  Today: {from: today, to: today},
  'Last 7 days': {from: dayPlus(today, -6), to: today},
  'Last 30 days': {from: dayPlus(today, -29), to: today},
  ...recentMonths(today),
  'Last 12 months': lastTwelveMonths(today),
});

interface DaySpanSheetProps {
  title: string;
  span: DaySpan;
  presets?(today: string): Record<string, DaySpan>;
  /** Neither end may be left open. */
  closed?: boolean;
  onChoose(span: DaySpan): void;
  onClose(): void;
}

/** Its days are the plant's, wherever the device is. */
export function DaySpanSheet({
  title,
  span,
  presets = usualSpans,
  closed,
  onChoose,
  onClose,
}: DaySpanSheetProps): ReactElement {
  const today = dayIn(useNow(), useOrganization().timeZone);
  const [from, setFrom] = useState(span.from ?? '');
  const [to, setTo] = useState(span.to ?? '');
  const [tried, setTried] = useState(false);
  const typed = {from: from || undefined, to: to || undefined};
  const [fromFault, toFault] = [from, to].map(day =>
    day || closed ? dayField.safeParse(day).error?.issues[0]?.message : undefined,
  );
  const readable = !fromFault && !toFault;
  const backwards = readable && !runsForward(typed) ? RANGE_BACKWARDS.error : undefined;
  const choose = (chosen: DaySpan): void => {
    onClose();
    onChoose(chosen);
  };
  const apply = (): void => (readable && !backwards ? choose(typed) : setTried(true));
  return (
    <Sheet title={title} onClose={onClose} confirm={{label: 'Apply', onPress: apply}}>
      <ChipCloud>
        {Object.entries(presets(today)).map(([label, usual]) => (
          <Chip key={label} label={label} onPress={() => choose(usual)} />
        ))}
      </ChipCloud>
      <DateInputField
        label="From"
        mode="date"
        value={from}
        onChange={setFrom}
        error={tried ? fromFault : undefined}
      />
      <DateInputField
        label="To"
        mode="date"
        value={to}
        onChange={setTo}
        error={(tried && toFault) || backwards}
      />
    </Sheet>
  );
}
