import {
  mayEditOrder,
  mayEditRequest,
  mayMove,
  mayReassign,
  maySetMachineDown,
  type OrderPatch,
  orderPatch,
  PRIORITIES,
  type Priority,
} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useRef, useState} from 'react';
import {FormPicker} from '@/components/plant/FormFields';
import {FormPage} from '@/components/plant/FormFrames';
import {MachineField} from '@/components/plant/MachineField';
import {DetailFields, MachineDownField, TitleField} from '@/components/plant/RequestFields';
import type {PushedProps} from '@/components/plant/routing';
import {useStayOpen} from '@/components/plant/unsaved';
import {useForm} from '@/components/plant/useForm';
import {GlassPanel} from '@/components/ui/Glass';
import type {ShownOrder} from '@/data/orderHooks';
import {useSubmit} from '@/data/queueHooks';
import type {RequestDraft} from '@/data/requestDrafts';
import {useMe} from '@/data/sessionHooks';
import {choicesOf, orderName} from '@/format/words';
import {MovedOn} from './components/MovedOn';
import {WithOrder} from './components/WithOrder';

/** Whatever a request is raised with and a patch can change. */
type EditValues = Pick<RequestDraft, keyof RequestDraft & keyof OrderPatch> & {priority: Priority};

const TITLE = 'Edit request';
const MOVE_HINT =
  'Its time, costs and “machine down” move with it. The new machine is not verified yet.';
const STAYS_DOWN =
  'By now only the technician or a manager can say that it runs. Tell them in a comment.';

function EditForm({order}: {order: ShownOrder}): ReactElement {
  const navigation = useNavigation();
  const submit = useSubmit();
  const me = useMe();
  // A field that was offered stays, so that what is in it can be read and taken back.
  const [opened] = useState(order);
  const knownPriority = useRef(order.priority);
  const {assetId, title, description, category, machineDown, priority} = opened;
  const form = useForm<EditValues, OrderPatch>({
    initial: {assetId, title, description: description ?? '', category, machineDown, priority},
    schema: orderPatch,
    async onSubmit(_, {changes}) {
      const replacesPriority = changes.priority && knownPriority.current;
      // Whoever is told of another manager's priority can then save over it.
      knownPriority.current = order.priority;
      if (Object.keys(changes).length > 0) {
        await submit(order.id, {type: 'edit', body: {...changes, replacesPriority}});
      }
    },
    onDone: () => navigation.goBack(),
  });
  useStayOpen(form.dirty);

  if (!form.dirty && !mayEditOrder(order, me)) {
    return <MovedOn title={TITLE} order={order} />;
  }
  const {values} = form;
  const rewords = mayEditRequest(opened, me);
  const staysDown = machineDown && values.machineDown && !maySetMachineDown(order, me, false);
  return (
    <FormPage
      title={TITLE}
      subtitle={`${orderName(order)} · ${order.asset.name}`}
      form={form}
      submitLabel="Save changes"
    >
      <GlassPanel>
        {mayMove(opened, me) && (
          <MachineField
            assetId={values.assetId}
            presentId={assetId}
            error={form.errors.assetId}
            hint={values.assetId === assetId ? undefined : MOVE_HINT}
            onChange={id => form.set('assetId', id)}
          />
        )}
        {rewords && <TitleField form={form} />}
        {maySetMachineDown(opened, me, true) && (
          <MachineDownField form={form} {...(staysDown && {disabled: true, hint: STAYS_DOWN})} />
        )}
        {mayReassign(opened, me) && (
          <FormPicker
            form={form}
            name="priority"
            label="Priority"
            choices={choicesOf(PRIORITIES)}
          />
        )}
        {rewords && <DetailFields form={form} />}
      </GlassPanel>
    </FormPage>
  );
}

export function EditOrderScreen({route}: PushedProps<'EditOrder'>): ReactElement {
  return (
    <WithOrder id={route.params.id} title={TITLE}>
      {order => <EditForm order={order} />}
    </WithOrder>
  );
}
