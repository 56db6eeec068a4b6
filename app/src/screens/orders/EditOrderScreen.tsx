import {isActive, mayReassign, orderPatch, PRIORITIES} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {FormPicker} from '@/components/plant/FormFields';
import {FormPage} from '@/components/plant/FormFrames';
import {DetailFields, ProblemFields} from '@/components/plant/RequestFields';
import type {PushedProps} from '@/components/plant/routing';
import {useForm} from '@/components/plant/useForm';
import {GlassPanel} from '@/components/ui/Glass';
import {useMe, useUserSession} from '@/data/sessionHooks';
import {choicesOf, orderName} from '@/format/words';
import type {ShownOrder} from '@/sync/replay';
import {changedFields} from './changedFields';
import {MovedOn} from './components/MovedOn';
import {WithOrder} from './components/WithOrder';

function EditForm({order}: {order: ShownOrder}): ReactElement {
  const navigation = useNavigation();
  const {queue} = useUserSession();
  const me = useMe();
  const {title, description, category, machineDown, priority} = order;
  const [initial] = useState({
    title,
    description: description ?? '',
    category,
    machineDown,
    priority,
  });
  const form = useForm({
    initial,
    schema: orderPatch,
    toInput: values => changedFields(values, initial),
    async onSubmit(body) {
      if (Object.keys(body).length > 0) {
        await queue.submit(order.id, {type: 'edit', body});
      }
      navigation.goBack();
    },
  });
  if (!isActive(order.status) && !form.dirty) {
    return <MovedOn title="Edit request" order={order} />;
  }
  return (
    <FormPage
      title="Edit request"
      subtitle={`${orderName(order)} · ${order.asset.name}`}
      form={form}
      submitLabel="Save changes"
    >
      <GlassPanel>
        <ProblemFields form={form} />
        {mayReassign(order, me) && (
          <FormPicker
            form={form}
            name="priority"
            label="Priority"
            choices={choicesOf(PRIORITIES)}
          />
        )}
        <DetailFields form={form} />
      </GlassPanel>
    </FormPage>
  );
}

export function EditOrderScreen({route}: PushedProps<'EditOrder'>): ReactElement {
  return (
    <WithOrder id={route.params.id} title="Edit request">
      {order => <EditForm order={order} />}
    </WithOrder>
  );
}
