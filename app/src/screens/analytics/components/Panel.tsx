import type {Analytics, AnalyticsQuery} from '@mmt/domain';
import {type ReactElement, type ReactNode, useState} from 'react';
import {StyleSheet} from 'react-native';
import {AppText, Caption} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Buttons';
import {EmptyView} from '@/components/ui/EmptyView';
import {Column, Row, useWide} from '@/components/ui/Flex';
import {GlassPanel} from '@/components/ui/Glass';
import {ChartColumn} from '@/components/ui/icons';
import {OptionRow} from '@/components/ui/OptionRow';
import {Section} from '@/components/ui/Section';
import {type Bar, BarChart} from '@/device/BarChart';

/** Figures, with what was asked for to get them. */
export interface Report {
  figures: Analytics;
  asked: AnalyticsQuery;
}

export function NoData(): ReactElement {
  const message = 'Choose other dates, or other machines.';
  return <EmptyView icon={ChartColumn} title="No data in this range." message={message} />;
}

export function PanelGrid({children}: {children: ReactNode}): ReactElement {
  return (
    <Row wrap gap="md" style={styles.grid}>
      {children}
    </Row>
  );
}

interface PanelProps {
  title: string;
  /** How its figures are counted. */
  note: string;
  /** It takes the whole width on a wide screen too. */
  whole?: boolean;
  link?: {label: string; onPress(): void};
  children: ReactNode;
}

export function Panel({title, note, whole, link, children}: PanelProps): ReactElement {
  return (
    <GlassPanel style={useWide() && !whole ? styles.half : styles.whole}>
      <Section title={title} action={link && <Button look="link" {...link} />}>
        <Caption>{note}</Caption>
        {children}
      </Section>
    </GlassPanel>
  );
}

interface PanelChartProps {
  title: string;
  bars: (Bar & {spoken?: string})[];
  partColors?: string[];
}

/** Bars lie on their side when they are many, so each gets a line's height. */
export function PanelChart({title, bars, partColors}: PanelChartProps): ReactElement {
  const spoken = bars.map(bar => `${bar.label}: ${bar.spoken ?? bar.valueText}`).join(', ');
  return bars.some(bar => bar.value !== 0) ? (
    <BarChart
      bars={bars}
      partColors={partColors}
      label={`${title}. ${spoken}`}
      height={Math.min(Math.max(220, bars.length * 24), 1440)}
    />
  ) : (
    <AppText quiet>None in this range.</AppText>
  );
}

interface RankedRow {
  key: string;
  label: string;
  detail: string;
  value: string;
  onPress(): void;
}

const ROWS_AT_FIRST = 5;
const MORE_ROWS = 50;

export function Ranking({rows}: {rows: RankedRow[]}): ReactElement {
  const [most, setMost] = useState(ROWS_AT_FIRST);
  return (
    <Column gap="none">
      {rows.slice(0, most).map(({key, value, ...row}) => (
        <OptionRow flush key={key} {...row} trailing={<AppText kind="strong">{value}</AppText>} />
      ))}
      {rows.length > most && (
        <Button
          look="link"
          label={`Show more (${(rows.length - most).toLocaleString()} left)`}
          onPress={() => setMost(most + MORE_ROWS)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: {alignItems: 'stretch'},
  whole: {width: '100%'},
  half: {flexGrow: 1, flexBasis: '45%'},
});
