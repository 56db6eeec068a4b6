import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useMoney} from '@/data/sessionHooks';
import type {Bar} from '@/device/BarChart';
import {counted} from '@/format/words';
import {monthName, monthsToShow} from '@/screens/analytics/figures';
import {Panel, PanelChart, Ranking, type Report} from './Panel';

export function CostPanels({figures, asked}: Report): ReactElement {
  const navigation = useNavigation();
  const money = useMoney();
  const open = (assetId = asked.assetId): void =>
    navigation.navigate('FigureRows', {...asked, assetId, figure: 'cost'});
  const bar = (label: string, value: number): Bar => ({label, value, valueText: money(value)});
  const costliest = figures.topAssets.map(({name, tag, cost}, _place, all) => {
    const hasNamesake = all.some(other => other.name === name && other.tag !== tag);
    return bar(hasNamesake ? `${tag} ${name}` : name, cost);
  });
  return (
    <>
      <Panel
        whole
        title="Monthly cost"
        note="A cost counts on the day it was logged, and a correction on the day it was made."
        link={{label: 'See costs', onPress: () => open()}}
      >
        <PanelChart
          title="Monthly cost"
          bars={monthsToShow(figures).map(({month, cost}) => bar(monthName(month), cost))}
        />
      </Panel>
      <Panel title="Top 5 costliest assets" note="By the costs logged in this range.">
        <PanelChart title="Costliest assets" bars={costliest} />
      </Panel>
      <Panel title="Cost per asset" note="The costs logged and the orders raised in this range.">
        <Ranking
          rows={figures.byAsset.map(({assetId, name, tag, orderCount, cost}) => ({
            key: assetId,
            label: name,
            detail: `${tag} · ${counted(orderCount, 'order')}`,
            value: money(cost),
            onPress: () => open(assetId),
          }))}
        />
      </Panel>
    </>
  );
}
