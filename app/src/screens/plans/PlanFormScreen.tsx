import {canTakeWork, type Plan, planBatchInput, type PlanBatchInput, PRIORITIES} from '@mmt/domain';
import type {ReactElement} from 'react';
import {MissingRecord} from '@/components/plant/MissingRecord';
import {FormPicker, FormText} from '@/components/plant/FormFields';
import {FormPage} from '@/components/plant/FormFrames';
import type {PushedProps} from '@/components/plant/routing';
import {useFirstLoaded} from '@/components/plant/useFirstLoaded';
import {useForm} from '@/components/plant/useForm';
import {GlassPanel} from '@/components/ui/Glass';
import {showToast} from '@/components/ui/toasts';
import {useUsers} from '@/data/directoryHooks';
import {useDraft} from '@/data/draftHooks';
import {type ShownPlan, useAddPlan, useAddPlans, useChangePlan, usePlan} from '@/data/planHooks';
import {choicesOf, counted} from '@/format/words';
import {MachinesField} from './components/MachinesField';
import {ScheduleFields} from './components/ScheduleFields';
import {planInputOf, planValuesOf} from './planValues';

type Props = PushedProps<'PlanForm'>;

function PlanFields({navigation, route, plan}: Props & {plan?: ShownPlan}): ReactElement {
  const [addPlan, addPlans, changePlan] = [useAddPlan(), useAddPlans(), useChangePlan()];

  /** Gives the new plan, if it is the only one. */
  async function add({assetIds, ...input}: PlanBatchInput): Promise<Plan | undefined> {
    const [assetId = '', ...more] = assetIds;
    if (more.length === 0) {
      const added = await addPlan({...input, assetId});
      showToast({tone: 'success', title: 'Plan added'});
      return added;
    }
    const {created, existing} = await addPlans({...input, assetIds});
    showToast({
      tone: created > 0 ? 'success' : 'info',
      title: `${counted(created, 'plan')} added`,
      message:
        existing > 0 ? `${counted(existing, 'machine')} already had one of this title.` : undefined,
    });
    return undefined;
  }

  const form = useForm({
    initial: planValuesOf(plan ?? {assetId: route.params?.assetId}),
    draft: useDraft(`plan:${plan?.id ?? route.params?.assetId ?? 'new'}`),
    schema: planBatchInput,
    toInput: planInputOf,
    onSubmit: (input, {changes: {assetIds, ...changes}}) =>
      plan ? changePlan({id: plan.id, assetId: assetIds?.[0], ...changes}) : add(input),
    onDone: saved =>
      saved && !plan ? navigation.replace('Plan', {id: saved.id}) : navigation.goBack(),
    savedTitle: plan && 'Plan saved',
    failedTitle: 'The plan was not saved',
  });
  const technicians = useUsers()
    .members.filter(member => canTakeWork(member) || member.id === plan?.technicianId)
    .map(member => ({
      value: member.id,
      label: canTakeWork(member) ? member.name : `${member.name} (can’t take work)`,
    }));

  return (
    <FormPage
      needsConnection
      title={plan ? 'Edit plan' : 'New plan'}
      form={form}
      submitLabel="Save plan"
    >
      <GlassPanel>
        <MachinesField form={form} fresh={!plan} />
        <FormText required form={form} name="title" label="Title" />
        <FormText
          multiline
          form={form}
          name="checklist"
          label="Checklist"
          hint="One item on each line."
          numberOfLines={4}
        />
      </GlassPanel>
      <ScheduleFields form={form} fresh={!plan} />
      <GlassPanel>
        <FormPicker
          form={form}
          name="technicianId"
          label="Technician"
          choices={[{value: '', label: 'Assign each order by hand'}, ...technicians]}
        />
        <FormPicker form={form} name="priority" label="Priority" choices={choicesOf(PRIORITIES)} />
      </GlassPanel>
    </FormPage>
  );
}

export function PlanFormScreen(props: Props): ReactElement {
  const id = props.route.params?.id;
  const {plan: present, ...fetching} = usePlan(id);
  const plan = useFirstLoaded(id, present);
  return id && !plan ? (
    <MissingRecord title="Plan" {...fetching} />
  ) : (
    <PlanFields key={id} {...props} plan={plan} />
  );
}
