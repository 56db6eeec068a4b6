import type {PlanInput} from '../plans/schemas';
import {numberIn} from './numbers';
import {dictionary} from './words';

export type Interval = Pick<PlanInput, 'intervalDays' | 'intervalMonths' | 'intervalHours'>;

// "Biweekly" and "bimonthly" are left out, since each has two meanings.
const unitNamed = dictionary<[keyof Interval, number]>([
  [['intervalHours', 1], 'h, hr, hrs, hour, hours, running hours, Std, Stunden, Bh, horas, heures'],
  [
    ['intervalDays', 1],
    'd, day, days, daily, Tag, Tage, Tagen, täglich, día, días, diario, diaria, jour, jours, quotidien',
  ],
  [
    ['intervalDays', 7],
    `w, wk, wks, week, weeks, weekly, Woche, Wochen, wöchentlich, semana, semanas, semanal, semaine,
     semaines, hebdomadaire`,
  ],
  [['intervalDays', 14], 'fortnight, fortnightly'],
  [
    ['intervalMonths', 1],
    `m, mo, mon, mos, mth, mths, month, months, monthly, Monat, Monate, Monaten, monatlich, mes,
     meses, mensual, mensal, mois, mensuel, mensuelle, MonthlyByDate, MonthlyByWeekday`,
  ],
  [
    ['intervalMonths', 3],
    'quarter, quarters, quarterly, Quartal, vierteljährlich, trimestral, trimestriel, trimestrielle',
  ],
  [
    ['intervalMonths', 6],
    'semi-annual, semi-annually, half-yearly, halbjährlich, semestral, semestriel, semestrielle',
  ],
  [
    ['intervalMonths', 12],
    `y, yr, yrs, year, years, yearly, annual, annually, Jahr, Jahre, Jahren, jährlich, año, años,
     anual, an, ans, annuel, annuelle`,
  ],
]);

const EVERY = /^(every|each|alle|jede[ns]?|a cada|cada|tous les|toutes les|chaque) /i;

/** MaintainX writes the unit, how many of it, and then the days, which `scheduleOf` reads. */
const UNIT_THEN_COUNT = /^([^|]+)\|(\d*)/;
const COUNT_THEN_UNIT = /^([\d.,' ]*)(\D*)$/;

/** No interval has three decimals, so "1,000" and "1.000" are both a thousand. */
function countIn(text: string): number {
  const readings = [numberIn(text, 'decimalPoint'), numberIn(text, 'decimalComma')];
  return text ? Math.max(...readings.map(count => count ?? -1)) : 1;
}

/**
 * Reads "Monthly", "3 months", "Monthly|3|30" or "500 h". A bare number takes its unit from among
 * the words of `context`: another cell, or a heading such as "Interval (days)".
 */
export function intervalIn(cell: string, context = ''): Interval | undefined {
  const text = cell.normalize('NFKC').replace(EVERY, '');
  const [count = '', unit] =
    UNIT_THEN_COUNT.exec(text)?.slice(1).reverse() ?? COUNT_THEN_UNIT.exec(text)?.slice(1) ?? [];
  const names = unit === '' ? context.split(/\P{L}+|(?=\p{Lu}\p{Ll})/u) : [unit ?? ''];
  const [field, length = 0] = names.map(unitNamed).find(Boolean) ?? [];
  const times = countIn(count.trim());
  return field && times >= 0 ? {[field]: times * length} : undefined;
}

/** As `intervalIn` reads it. */
export function intervalCell({intervalDays, intervalMonths, intervalHours}: Interval): string {
  const [count, unit] = intervalDays ? [intervalDays, 'day'] : [intervalMonths, 'month'];
  return count ? `${count} ${unit}${count === 1 ? '' : 's'}` : `${intervalHours} h`;
}
