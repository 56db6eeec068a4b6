import {type Analytics, durationText, type OrderFigure, type Outcome} from '@mmt/domain';
import {monthText, noonOn} from '@/format/dates';
import {figureText} from '@/format/numbers';
import {counted} from '@/format/words';
import {colors, tones} from '@/theme/tokens';

const NONE = '—';

/** Lost time is told in hours, however many. */
export const hoursText = (minutes: number): string =>
  minutes > 0 && minutes < 60 ? `${minutes} m` : `${figureText(Math.round(minutes / 6) / 10)} h`;

export const secondsText = (seconds: number): string =>
  seconds < 60 ? `${seconds} s` : durationText(Math.round(seconds / 60));

export const monthName = (month: string): string => monthText(noonOn(`${month}-15`));

export const ageName = ({minDays, maxDays}: Analytics['backlog'][number]): string =>
  maxDays === 0 ? 'Today' : maxDays ? `${minDays}–${maxDays} days` : `Over ${minDays - 1} days`;

export const PHASE_LOOKS = [
  {field: 'waitingMinutes', name: 'Waiting', color: colors.fieldBorder},
  {field: 'repairMinutes', name: 'Repairing', color: colors.primary},
  {field: 'holdMinutes', name: 'On hold', color: tones.amber.text},
] as const;

export const OUTCOME_LOOKS = {
  onTime: {label: 'On time', tone: 'green', field: 'preventiveOnTime'},
  late: {label: 'Late', tone: 'red', field: 'preventiveLate'},
  cancelled: {label: 'Cancelled', tone: 'grey', field: 'preventiveCancelled'},
  notDueYet: {label: 'Not due yet', tone: 'blue', field: 'preventiveNotDueYet'},
} as const satisfies Record<Outcome, object>;

type Money = (amount: number) => string;

export interface KeyFigure {
  label: string;
  /** How it is counted, in a line. */
  note(figures: Analytics): string;
  value(figures: Analytics): number | null;
  text(value: number, money: Money): string;
  /** The list of what it is counted from. */
  rows: 'orders' | 'stops' | OrderFigure;
}

export const KEY_FIGURES = {
  orders: {
    label: 'Work orders',
    note: () => 'Raised in this range',
    value: figures => figures.orderCount,
    text: figureText,
    rows: 'orders',
  },
  cost: {
    label: 'Total cost',
    note: () => 'Labour and parts logged in this range',
    value: figures => figures.totalCost,
    text: (value, money) => money(value),
    rows: 'cost',
  },
  mean: {
    label: 'Mean resolution time',
    note: () => 'From raised to resolved',
    value: figures => figures.meanResolutionMinutes,
    text: durationText,
    rows: 'resolution',
  },
  compliance: {
    label: 'Preventive compliance',
    note: ({preventiveOnTime, preventiveDue}) =>
      preventiveDue === 0
        ? 'None were due'
        : `${figureText(preventiveOnTime)} on time ÷ ${figureText(preventiveDue)} due in this range`,
    value: figures => figures.compliance,
    text: value => `${figureText(value)}%`,
    rows: 'preventive',
  },
  downtime: {
    label: 'Downtime',
    note: () => 'Calendar time that machines were down',
    value: figures => figures.downtime.minutes,
    text: hoursText,
    rows: 'stops',
  },
  stops: {
    label: 'Stops',
    note: () => 'Times that a machine went down',
    value: figures => figures.downtime.stops,
    text: figureText,
    rows: 'stops',
  },
  mttr: {
    label: 'MTTR',
    note: () => 'Mean length of the stops that ended',
    value: figures => figures.downtime.mttrMinutes,
    text: durationText,
    rows: 'stops',
  },
  mtbf: {
    label: 'MTBF',
    note: () => 'Machines’ running calendar time ÷ stops',
    value: figures => figures.downtime.mtbfMinutes,
    text: hoursText,
    rows: 'stops',
  },
  answer: {
    label: 'Time to answer',
    note: ({answeredCalls}) =>
      answeredCalls === 0
        ? 'No call was answered'
        : `Mean wait of ${counted(answeredCalls, 'answered call')}`,
    value: figures => figures.meanAnswerSeconds,
    text: secondsText,
    rows: 'answer',
  },
} satisfies Record<string, KeyFigure>;

export type FigureName = keyof typeof KEY_FIGURES;

export function valueText(figure: KeyFigure, figures: Analytics, money: Money): string {
  const value = figure.value(figures);
  return value === null ? NONE : figure.text(value, money);
}

/** Costs, stops and due dates can lie in a range in which no order was raised. */
export const isEmpty = ({byAsset, monthly, preventiveDue, downtimeByAsset}: Analytics): boolean =>
  byAsset.length + downtimeByAsset.length + preventiveDue === 0 &&
  monthly.every(({cost}) => cost === 0);

export type MonthFigures = Analytics['downtimeByMonth'][number] & {cost: number};

/** Beyond a year, the idle months at either end would push the others out of sight. */
export function monthsToShow({monthly, downtimeByMonth}: Analytics): MonthFigures[] {
  const months = downtimeByMonth.map((month, place) => ({
    ...month,
    cost: monthly[place]?.cost ?? 0,
  }));
  const busy = months.map(({cost, minutes}) => cost !== 0 || minutes > 0);
  return months.length > 12 ? months.slice(busy.indexOf(true), busy.lastIndexOf(true) + 1) : months;
}
