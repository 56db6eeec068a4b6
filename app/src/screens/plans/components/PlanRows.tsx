import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {AssigneesBadge, PriorityBadge} from '@/components/plant/Badges';
import {RecordTile, RecordName} from '@/components/plant/RecordTile';
import {LoadState} from '@/components/ui/EmptyView';
import {type TableColumn, TableHead, TableRow} from '@/components/ui/DataTable';
import {Column, Row, useWide} from '@/components/ui/Flex';
import {TriangleAlert} from '@/components/ui/icons';
import {Pill} from '@/components/ui/Pill';
import {Facts} from '@/components/ui/Section';
import type {Fetching} from '@/data/fetchingOf';
import type {Tone} from '@/theme/tokens';
import type {ShownPlan} from '@/data/planHooks';
import {intervalText, nextDueText} from '@/screens/plans/planWords';

const STATES: Record<ShownPlan['state'], {label: string; tone: Tone}> = {
  upcoming: {label: 'Active', tone: 'green'},
  due: {label: 'Due', tone: 'amber'},
  off: {label: 'Switched off', tone: 'grey'},
  archived: {label: 'Asset archived', tone: 'grey'},
};

export function PlanMark({plan}: {plan: ShownPlan}): ReactElement {
  return <Pill {...STATES[plan.state]} />;
}

export function PlanTechnician({plan}: {plan: ShownPlan}): ReactElement {
  return (
    <Row wrap>
      <AssigneesBadge names={plan.technicianName ? [plan.technicianName] : []} />
      {plan.stranded && <Pill label="Reassign" tone="amber" icon={TriangleAlert} />}
    </Row>
  );
}

const machineOf = ({asset}: ShownPlan): string | undefined =>
  asset && `${asset.name} · ${asset.tag}`;

export const PLAN_COLUMNS: TableColumn<ShownPlan>[] = [
  {title: 'Plan', flex: 5, cell: plan => <RecordName name={plan.title} detail={machineOf(plan)} />},
  {title: 'Next due', flex: 2, cell: nextDueText},
  {title: 'Interval', flex: 2, cell: intervalText},
  {title: 'Technician', flex: 3, cell: plan => <PlanTechnician plan={plan} />},
  {title: 'Priority', flex: 1.6, cell: plan => <PriorityBadge priority={plan.priority} />},
  {title: 'Status', flex: 2, cell: plan => <PlanMark plan={plan} />},
];

export function PlanTile({plan}: {plan: ShownPlan}): ReactElement {
  const navigation = useNavigation();
  return (
    <RecordTile
      testID="plan-row"
      name={plan.title}
      detail={machineOf(plan)}
      trailing={<PlanMark plan={plan} />}
      onPress={() => navigation.navigate('Plan', {id: plan.id})}
    >
      <Facts
        columns={3}
        facts={[
          {label: 'Next due', value: nextDueText(plan)},
          {label: 'Interval', value: intervalText(plan)},
          {label: 'Priority', value: <PriorityBadge priority={plan.priority} />},
        ]}
      />
      <PlanTechnician plan={plan} />
    </RecordTile>
  );
}

interface PlanStackProps extends Fetching {
  plans: ShownPlan[];
  empty: ReactNode;
}

/** A few plans, inside a page that scrolls. */
export function PlanStack({plans, empty, ...fetching}: PlanStackProps): ReactElement {
  const navigation = useNavigation();
  const wide = useWide();
  if (plans.length === 0) {
    return <LoadState {...fetching}>{empty}</LoadState>;
  }
  return wide ? (
    <Column gap="xs">
      <TableHead columns={PLAN_COLUMNS} />
      {plans.map(plan => (
        <TableRow
          key={plan.id}
          testID="plan-row"
          item={plan}
          columns={PLAN_COLUMNS}
          onPress={() => navigation.navigate('Plan', {id: plan.id})}
        />
      ))}
    </Column>
  ) : (
    <Column>
      {plans.map(plan => (
        <PlanTile key={plan.id} plan={plan} />
      ))}
    </Column>
  );
}
