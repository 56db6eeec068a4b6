import type {ReactElement} from 'react';
import {Hint} from '@/components/ui/AppText';
import {type Fact, Facts, Section} from '@/components/ui/Section';
import {Toggle} from '@/components/ui/Toggles';
import {generates, type ShownPlan, useChangePlan} from '@/data/planHooks';
import {useOrganization} from '@/data/sessionHooks';
import {useAsyncAction} from '@/data/useAsyncAction';
import {useNow} from '@/data/useNow';
import {clockText, whenText} from '@/format/dates';
import {meterText} from '@/format/numbers';
import {counted} from '@/format/words';
import {intervalText, nextDueText, nextOrderText, skippedText} from '@/screens/plans/planWords';
import {PlanTechnician} from './PlanRows';

const factsOf = (plan: ShownPlan, nextOrder: string | false): Fact[] => [
  {
    label: 'Next due',
    value: nextDueText(plan) + (plan.nextDueAt ? `, ${clockText(plan.nextDueAt)}` : ''),
  },
  {label: 'Next order', value: nextOrder},
  {label: 'Interval', value: intervalText(plan)},
  plan.nextDueAt
    ? {label: 'Lead time', value: counted(plan.leadDays, 'day')}
    : {label: 'Hour meter', value: meterText(plan.asset?.meterHours ?? null)},
  {label: 'Last generated', value: plan.lastGeneratedAt ? whenText(plan.lastGeneratedAt) : 'Never'},
  {label: 'Technician', value: <PlanTechnician plan={plan} />},
];

interface ScheduleSectionProps {
  plan: ShownPlan;
  /** Its last order is not finished, so no other is coming. */
  unfinished: boolean;
}

export function ScheduleSection({plan, unfinished}: ScheduleSectionProps): ReactElement {
  const {timeZone} = useOrganization();
  const now = useNow();
  const changePlan = useChangePlan();
  const {run} = useAsyncAction();
  const setActive = (active: boolean): Promise<void> =>
    run('Not saved', () => changePlan({id: plan.id, active}));
  return (
    <Section ruled title="Schedule">
      <Facts
        facts={factsOf(plan, generates(plan) && !unfinished && nextOrderText(plan, now, timeZone))}
      />
      {plan.skippedAt && <Hint>{skippedText(plan)}</Hint>}
      <Toggle
        label="Active"
        hint="A plan generates orders only while this is on."
        value={plan.active}
        onChange={setActive}
      />
    </Section>
  );
}
