import {dayField, dayIn, RANGE_BACKWARDS, runsForward} from '@mmt/domain';
import {type ReactElement, useState} from 'react';
import {useNow} from '@/data/useNow';
import {useOrganization} from '@/data/sessionHooks';
import {type DaySpan, daysBefore} from '@/format/dates';
import {Chip, ChipCloud} from '@/components/ui/Chips';
import {DateInputField} from '@/components/ui/DateInputField';
import {Sheet} from '@/components/ui/Sheet';

const monthUntil = (day: string): DaySpan => ({from: `${day.slice(0, 8)}01`, to: day});

const usualSpans = (today: string): Record<string, DaySpan> => ({
  Today: {from: today, to: today},
  'Last 7 days': {from: daysBefore(today, 6), to: today},
  'Last 30 days': {from: daysBefore(today, 29), to: today},
  'This month': monthUntil(today),
  'Last month': monthUntil(daysBefore(today, Number(today.slice(8)))),
  'Last 365 days': {from: daysBefore(today, 364), to: today},
});

const faultOf = (day: string): string | undefined =>
  day ? dayField.safeParse(day).error?.issues[0]?.message : undefined;

interface DaySpanSheetProps {
  title: string;
  span: DaySpan;
  onChoose(span: DaySpan): void;
  onClose(): void;
}

/** Its days are the plant's, wherever the device is. */
export function DaySpanSheet({title, span, onChoose, onClose}: DaySpanSheetProps): ReactElement {
  const today = dayIn(useNow(), useOrganization().timeZone);
  const [from, setFrom] = useState(span.from ?? '');
  const [to, setTo] = useState(span.to ?? '');
  const [tried, setTried] = useState(false);
  const typed = {from: from || undefined, to: to || undefined};
  const [fromFault, toFault] = [faultOf(from), faultOf(to)];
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
        {Object.entries(usualSpans(today)).map(([label, usual]) => (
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
