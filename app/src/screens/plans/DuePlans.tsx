import type {ReactElement} from 'react';
import {useGoToSection} from '@/components/plant/routing';
import {Button} from '@/components/ui/Buttons';
import {Section} from '@/components/ui/Section';
import {AppText, Caption} from '@/components/ui/AppText';
import {PlanStack} from './components/PlanRows';
import {usePlans} from '@/data/planHooks';

const TITLE = 'Plans due in the next 7 days';
const MOST_SHOWN = 5;

/** The plans that fall due in the next 7 days, as a section of a manager's Home. */
export function DuePlans(): ReactElement {
  const goToSection = useGoToSection();
  const {plans, ...fetching} = usePlans({withinDays: 7});
  const due = [
    ...plans.filter(plan => plan.state === 'due'),
    ...plans.filter(plan => plan.state === 'upcoming' && plan.nextDueAt),
  ];
  return (
    <Section
      title={TITLE}
      action={
        <Button
          look="link"
          label="See all"
          aria-label="See all: plans"
          onPress={() => goToSection('Plans')}
        />
      }
    >
      <PlanStack
        {...fetching}
        plans={due.slice(0, MOST_SHOWN)}
        empty={<AppText quiet>No plan is waiting to raise its order.</AppText>}
      />
      {due.length > MOST_SHOWN && (
        <Caption>And {(due.length - MOST_SHOWN).toLocaleString()} more.</Caption>
      )}
    </Section>
  );
}
