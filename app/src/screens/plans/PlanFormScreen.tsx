import {canTakeWork, planInput, PRIORITIES} from '@mmt/domain';
import {type ReactElement, useState} from 'react';
import {planWriter} from '@/api/plans/planCalls';
import {MissingRecord} from '@/components/plant/MissingRecord';
import {AssetChooser} from '@/components/plant/AssetChooser';
import {FormPicker, FormText} from '@/components/plant/FormFields';
import {FormPage} from '@/components/plant/FormFrames';
import type {PushedProps} from '@/components/plant/routing';
import {useForm} from '@/components/plant/useForm';
import {GlassPanel} from '@/components/ui/Glass';
import {SelectField} from '@/components/ui/SelectField';
import {showToast} from '@/components/ui/toasts';
import {useAsset} from '@/data/assetHooks';
import {useUsers} from '@/data/directoryHooks';
import {useUserSession} from '@/data/sessionHooks';
import {choicesOf} from '@/format/words';
import {changedFields} from '@/screens/orders/changedFields';
import {ScheduleFields} from './components/ScheduleFields';
import {type ShownPlan, usePlan} from './planHooks';
import {planInputOf, planValuesOf} from './planValues';

type Props = PushedProps<'PlanForm'>;

function PlanFields({navigation, route, plan}: Props & {plan?: ShownPlan}): ReactElement {
  const {client, cacheSync} = useUserSession();
  const [writer] = useState(() => planWriter(client));
  const [initial] = useState(() => planValuesOf(plan ?? {assetId: route.params?.assetId}));
  const [choosing, setChoosing] = useState(false);
  const form = useForm({
    initial,
    schema: planInput,
    toInput: planInputOf,
    async onSubmit(input) {
      if (plan) {
        // The job may move the due date while the form is open, and an edit must not move it back.
        await writer.change(plan.id, changedFields(input, planInputOf(initial)));
        navigation.goBack();
      } else {
        navigation.replace('Plan', {id: (await writer.create(input)).id});
      }
      showToast({tone: 'success', title: plan ? 'Plan saved' : 'Plan added'});
      await cacheSync.refreshQuietly('plans');
    },
  });
  const {asset} = useAsset(form.values.assetId);
  const technicians = useUsers()
    .members.filter(member => canTakeWork(member) || member.id === initial.technicianId)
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
        <SelectField
          required
          ref={form.anchor('assetId')}
          label="Machine"
          placeholder="Choose a machine"
          value={asset && `${asset.name} · ${asset.tag}`}
          error={form.errors.assetId}
          onPress={() => setChoosing(true)}
        />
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
      <ScheduleFields form={form} asset={asset} fresh={!plan} />
      <GlassPanel>
        <FormPicker
          form={form}
          name="technicianId"
          label="Technician"
          choices={[{value: '', label: 'Assign each order by hand'}, ...technicians]}
        />
        <FormPicker form={form} name="priority" label="Priority" choices={choicesOf(PRIORITIES)} />
      </GlassPanel>
      {choosing && (
        <AssetChooser
          onChoose={({id}) => form.set('assetId', id)}
          onClose={() => setChoosing(false)}
        />
      )}
    </FormPage>
  );
}

function ExistingPlan({id, ...props}: Props & {id: string}): ReactElement {
  const {plan, ...fetching} = usePlan(id);
  return plan ? (
    <PlanFields {...props} plan={plan} />
  ) : (
    <MissingRecord title="Plan" {...fetching} />
  );
}

export function PlanFormScreen(props: Props): ReactElement {
  const id = props.route.params?.id;
  return id ? <ExistingPlan key={id} {...props} id={id} /> : <PlanFields {...props} />;
}
