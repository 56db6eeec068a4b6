import type {Analytics} from '@mmt/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useMoney} from '@/data/sessionHooks';
import {
  hoursText,
  type MonthFigures,
  monthName,
  monthsToShow,
  PHASE_LOOKS,
} from '@/screens/analytics/figures';
import {PaperTable, PaperText} from './Paper';

const MOST_ROWS = 13;

/** A long range has several months to a row, so that the report stays on one page. */
function inRows(months: MonthFigures[]): MonthFigures[][] {
  const size = Math.ceil(months.length / MOST_ROWS);
  return months.flatMap((_month, place) =>
    place % size === 0 ? [months.slice(place, place + size)] : [],
  );
}

const sumOf = (months: MonthFigures[], field: Exclude<keyof MonthFigures, 'month'>): number =>
  months.reduce((sum, month) => sum + month[field], 0);

const nameOf = (months: MonthFigures[]): string =>
  months
    .filter((_month, place) => place === 0 || place === months.length - 1)
    .map(({month}) => monthName(month))
    .join(' – ');

export function MonthTable({figures}: {figures: Analytics}): ReactElement {
  const money = useMoney();
  const rows = inRows(monthsToShow(figures));
  const most = Math.max(1, ...rows.map(months => sumOf(months, 'minutes')));
  return (
    <PaperTable
      oneLine
      columns={[
        {title: 'Month', flex: 1.7},
        {title: 'Cost', flex: 1.4, right: true},
        ...PHASE_LOOKS.map(({name, color}) => ({
          flex: 1,
          right: true,
          title: (
            <View style={styles.key}>
              <View style={[styles.swatch, {backgroundColor: color}]} />
              <PaperText look="strong">{name}</PaperText>
            </View>
          ),
        })),
        {title: 'Downtime', flex: 1, right: true, look: 'strong'},
        {flex: 2},
      ]}
      rows={rows.map(months => [
        nameOf(months),
        money(sumOf(months, 'cost')),
        ...PHASE_LOOKS.map(({field}) => hoursText(sumOf(months, field))),
        hoursText(sumOf(months, 'minutes')),
        <View style={styles.bar}>
          {PHASE_LOOKS.map(({field, color}) => (
            <View
              key={field}
              style={{width: `${(100 * sumOf(months, field)) / most}%`, backgroundColor: color}}
            />
          ))}
        </View>,
      ])}
    />
  );
}

const styles = StyleSheet.create({
  key: {flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 3},
  swatch: {width: 7, height: 7},
  bar: {flexDirection: 'row', height: 9, marginTop: 3},
});
