import {type Analytics, PRIORITIES, STATUSES} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, type ReactNode, useState} from 'react';
import {StyleSheet} from 'react-native';
import {PriorityBadge, OrderStatusBadge} from '@/components/plant/Badges';
import {EmptyView} from '@/components/ui/EmptyView';
import {Button} from '@/components/ui/Buttons';
import {Column, Row, useWide} from '@/components/ui/Flex';
import {GlassPanel} from '@/components/ui/Glass';
import {ChartColumn} from '@/components/ui/icons';
import {OptionRow} from '@/components/ui/OptionRow';
import {Section} from '@/components/ui/Section';
import {AppText} from '@/components/ui/AppText';
import {useMoney} from '@/data/sessionHooks';
import {type Bar, BarChart} from '@/device/BarChart';
import {monthText, noonOn} from '@/format/dates';
import {counted} from '@/format/words';
import {CountBars} from './CountBars';

const ASSETS_AT_FIRST = 5;
const MORE_ASSETS = 50;

function Panel({title, children}: {title: string; children: ReactNode}): ReactElement {
  return (
    <GlassPanel style={useWide() ? styles.half : styles.whole}>
      <Section title={title}>{children}</Section>
    </GlassPanel>
  );
}

/** Bars lie on their side when they are many, so each gets a line's height. */
function CostChart({title, bars}: {title: string; bars: Bar[]}): ReactElement {
  const spoken = bars.map(bar => `${bar.label}: ${bar.valueText}`).join(', ');
  return bars.some(bar => bar.value > 0) ? (
    <BarChart
      bars={bars}
      label={`${title}. ${spoken}`}
      height={Math.min(Math.max(220, bars.length * 24), 1440)}
    />
  ) : (
    <AppText quiet>No costs were recorded on these orders.</AppText>
  );
}

function CostByAsset({assets}: {assets: Analytics['byAsset']}): ReactElement {
  const navigation = useNavigation();
  const money = useMoney();
  const [most, setMost] = useState(ASSETS_AT_FIRST);
  return (
    <Column gap="none">
      {assets.slice(0, most).map(({assetId, name, orderCount, cost}) => (
        <OptionRow
          flush
          key={assetId}
          label={name}
          detail={counted(orderCount, 'order')}
          trailing={<AppText kind="strong">{money(cost)}</AppText>}
          onPress={() => navigation.navigate('Asset', {id: assetId})}
        />
      ))}
      {assets.length > most && (
        <Button
          look="link"
          label={`Show more (${(assets.length - most).toLocaleString()} left)`}
          onPress={() => setMost(most + MORE_ASSETS)}
        />
      )}
    </Column>
  );
}

/** Beyond a year, the months before the first cost and after the last would push the bars out of sight. */
function withoutIdleEnds(months: Analytics['monthly']): Analytics['monthly'] {
  const costly = months.map(({cost}) => cost > 0);
  return months.length > 12
    ? months.slice(costly.indexOf(true), costly.lastIndexOf(true) + 1)
    : months;
}

export function Breakdowns({figures}: {figures: Analytics}): ReactElement {
  const money = useMoney();
  if (figures.orderCount === 0) {
    return (
      <EmptyView
        icon={ChartColumn}
        title="No data in this range."
        message="Choose other dates, or another asset."
      />
    );
  }
  const bar = (label: string, value: number): Bar => ({label, value, valueText: money(value)});
  const months = withoutIdleEnds(figures.monthly).map(({month, cost}) =>
    bar(monthText(noonOn(`${month}-15`)), cost),
  );
  const costliest = figures.topAssets.map(({name, cost}) => bar(name, cost));
  return (
    <Row wrap gap="md" style={styles.grid}>
      <GlassPanel style={styles.whole}>
        <Section title="Monthly cost">
          <CostChart title="Monthly cost" bars={months} />
        </Section>
      </GlassPanel>
      <Panel title="Orders by status">
        <CountBars
          counts={STATUSES.map(name => ({
            name,
            mark: <OrderStatusBadge status={name} />,
            count: figures.byStatus[name],
          }))}
        />
      </Panel>
      <Panel title="Orders by priority">
        <CountBars
          counts={[...PRIORITIES].reverse().map(name => ({
            name,
            mark: <PriorityBadge priority={name} />,
            count: figures.byPriority[name],
          }))}
        />
      </Panel>
      <Panel title="Top 5 costliest assets">
        <CostChart title="Costliest assets" bars={costliest} />
      </Panel>
      <Panel title="Cost per asset">
        <CostByAsset assets={figures.byAsset} />
      </Panel>
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: {alignItems: 'stretch'},
  whole: {width: '100%'},
  half: {flexGrow: 1, flexBasis: '45%'},
});
