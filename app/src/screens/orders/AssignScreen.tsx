import {
  canTakeWork,
  DUE_HOURS,
  isActive,
  DEFAULT_SETTINGS,
  missingFor,
  type OrderPatch,
  orderPatch,
  PRIORITIES,
  type Priority,
  DomainError,
  suggestedDue,
} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {FormPicker} from '@/components/plant/FormFields';
import {FormPage} from '@/components/plant/FormFrames';
import type {PushedProps} from '@/components/plant/routing';
import {useForm} from '@/components/plant/useForm';
import {Button} from '@/components/ui/Buttons';
import {DateInputField} from '@/components/ui/DateInputField';
import {GlassPanel} from '@/components/ui/Glass';
import {useUsers} from '@/data/directoryHooks';
import {statusChange} from '@/data/statusChange';
import {useNow} from '@/data/useNow';
import {useUserSession} from '@/data/sessionHooks';
import {capitalized, choicesOf, counted, subjectOf} from '@/format/words';
import type {ShownOrder} from '@/sync/replay';
import {changedFields} from './changedFields';
import {AssigneesField} from './components/AssigneesField';
import {MovedOn} from './components/MovedOn';
import {WithOrder} from './components/WithOrder';

function dueIn(priority: Priority): string {
  const hours = DUE_HOURS[priority];
  return hours > 24 ? counted(hours / 24, 'day') : counted(hours, 'hour');
}

function AssignForm({order}: {order: ShownOrder}): ReactElement {
  const navigation = useNavigation();
  const {queue} = useUserSession();
  const {members} = useUsers();
  const now = useNow();
  // Someone else may assign it while this form is open; that must not turn this into a reassignment.
  const [opened, setOpened] = useState(order);
  const first = opened.status === 'open';
  const unable = members.filter(member => !canTakeWork(member)).map(member => member.id);
  const form = useForm({
    initial: {
      assigneeIds: opened.assigneeIds.filter(id => !unable.includes(id)),
      priority: opened.priority,
      dueAt: opened.dueAt,
    },
    schema: orderPatch,
    check: ({assigneeIds}) => missingFor('assign', opened, {assigneeIds}, DEFAULT_SETTINGS),
    async onSubmit(plan) {
      const changed = changedFields(plan, opened);
      if (first) {
        await queue.submit(
          order.id,
          statusChange(opened, 'assign', {...changed, assigneeIds: plan.assigneeIds}),
        );
      } else if (Object.keys(changed).length > 0) {
        await reassign(changed);
      }
      navigation.goBack();
    },
  });

  async function reassign(changed: OrderPatch): Promise<void> {
    try {
      const body = {...changed, replaces: opened.assigneeIds};
      await queue.submit(order.id, {type: 'edit', body});
    } catch (error) {
      // Whoever came second goes on from the assignees as they are now.
      if (error instanceof DomainError && !error.fields) {
        setOpened({...opened, assigneeIds: order.assigneeIds});
        form.set('assigneeIds', order.assigneeIds);
      }
      throw error;
    }
  }

  const {assigneeIds, priority, dueAt} = form.values;
  const shownDue = dueAt ?? (first ? suggestedDue(priority, now) : '');
  const past =
    Date.parse(shownDue) < Date.parse(now)
      ? 'This is in the past, so the order will be overdue.'
      : undefined;

  const assignedMeanwhile = first && order.status !== 'open' && !order.pending && !form.busy;
  if (assignedMeanwhile || (!isActive(order.status) && !form.dirty)) {
    return <MovedOn title="Assign" order={order} />;
  }
  return (
    <FormPage
      title={first ? 'Assign' : 'Reassign'}
      subtitle={subjectOf(order)}
      form={form}
      submitLabel={first ? 'Assign' : 'Save changes'}
    >
      <GlassPanel>
        <FormPicker form={form} name="priority" label="Priority" choices={choicesOf(PRIORITIES)} />
        <DateInputField
          label="Due"
          mode="datetime"
          value={shownDue}
          hint={
            dueAt === null && first
              ? `Suggested for ${capitalized(priority)}: ${dueIn(priority)} from now.`
              : past
          }
          error={form.errors.dueAt}
          onChange={due => form.set('dueAt', due)}
        />
        {dueAt && dueAt === opened.dueAt && priority !== opened.priority && (
          <Button
            look="tinted"
            label={`Make it due in ${dueIn(priority)}`}
            onPress={() => form.set('dueAt', suggestedDue(priority, new Date().toISOString()))}
          />
        )}
      </GlassPanel>
      <GlassPanel>
        <AssigneesField
          chosen={assigneeIds}
          error={form.errors.assigneeIds}
          onChange={ids => form.set('assigneeIds', ids)}
        />
      </GlassPanel>
    </FormPage>
  );
}

export function AssignScreen({route}: PushedProps<'Assign'>): ReactElement {
  return (
    <WithOrder early id={route.params.id} title="Assign">
      {order => <AssignForm order={order} />}
    </WithOrder>
  );
}
