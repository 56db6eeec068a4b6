import {ACTIVE_STATUSES, OUTCOMES, PRIORITIES, STATUSES} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {OrderStatusBadge, PriorityBadge} from '@/components/plant/Badges';
import {AppText} from '@/components/ui/AppText';
import {Pill} from '@/components/ui/Pill';
import {ageName, OUTCOME_LOOKS} from '@/screens/analytics/figures';
import {useOpenList} from '@/screens/orderList/useOpenList';
import {CountBars} from './CountBars';
import {Panel, type Report} from './Panel';

const RAISED = 'The orders raised in this range, as they stand now.';

export function OrderPanels({figures, asked}: Report): ReactElement {
  const navigation = useNavigation();
  const openList = useOpenList();
  return (
    <>
      <Panel title="Orders by status" note={RAISED}>
        <CountBars
          counts={STATUSES.map(name => ({
            name,
            mark: <OrderStatusBadge status={name} />,
            count: figures.byStatus[name],
            onPress: () => openList({...asked, status: [name]}),
          }))}
        />
      </Panel>
      <Panel title="Orders by priority" note={RAISED}>
        <CountBars
          counts={[...PRIORITIES].reverse().map(name => ({
            name,
            mark: <PriorityBadge priority={name} />,
            count: figures.byPriority[name],
            onPress: () => openList({...asked, priority: [name]}),
          }))}
        />
      </Panel>
      {figures.preventiveDue > 0 && (
        <Panel
          title="Preventive orders"
          note="Those due in this range. One that is overdue counts as late."
        >
          <CountBars
            counts={OUTCOMES.map(name => {
              const {label, tone, field} = OUTCOME_LOOKS[name];
              return {
                name: field,
                mark: <Pill label={label} tone={tone} />,
                count: figures[field],
                onPress: () => navigation.navigate('FigureRows', {...asked, figure: name}),
              };
            })}
          />
        </Panel>
      )}
    </>
  );
}

export function BacklogPanel({figures, asked}: Report): ReactElement | null {
  const openList = useOpenList();
  return figures.backlog.some(age => age.count > 0) ? (
    <Panel title="Today’s backlog" note="Every unfinished order by its age, whatever the range.">
      <CountBars
        counts={figures.backlog.map(age => ({
          name: `age-${age.minDays}`,
          mark: <AppText kind="small">{ageName(age)}</AppText>,
          count: age.count,
          onPress: () =>
            openList({
              ...asked,
              from: age.from ?? undefined,
              to: age.to ?? undefined,
              status: [...ACTIVE_STATUSES],
              sort: 'oldest',
            }),
        }))}
      />
    </Panel>
  ) : null;
}
