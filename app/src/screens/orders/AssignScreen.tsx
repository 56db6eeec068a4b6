import {
  canTakeWork,
  type Change,
  DUE_HOURS,
  isActive,
  missingFor,
  type OrderPatch,
  orderPatch,
  type OrderRow,
  PRIORITIES,
  type Priority,
  suggestedDue,
} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {FormPicker} from '@/components/plant/FormFields';
import {FormPage} from '@/components/plant/FormFrames';
import {editsOf} from '@/components/plant/formValues';
import type {PushedProps} from '@/components/plant/routing';
import {useForm} from '@/components/plant/useForm';
import {Button} from '@/components/ui/Buttons';
import {DateInputField} from '@/components/ui/DateInputField';
import {GlassPanel} from '@/components/ui/Glass';
import {useNameOf, useUsers} from '@/data/directoryHooks';
import type {ShownOrder} from '@/data/orderHooks';
import {useSubmit} from '@/data/queueHooks';
import {useMe} from '@/data/sessionHooks';
import {statusChange} from '@/data/statusChange';
import {useNow} from '@/data/useNow';
import {whenText} from '@/format/dates';
import {capitalized, choicesOf, counted, listed, subjectOf} from '@/format/words';
import {AssigneesField} from './components/AssigneesField';
import {MovedOn} from './components/MovedOn';
import {WithOrder} from './components/WithOrder';

type Assignment = Pick<OrderRow, 'assigneeIds' | 'priority' | 'dueAt'>;

const assignmentOf = ({assigneeIds, priority, dueAt}: Assignment): Assignment => ({
  assigneeIds,
  priority,
  dueAt,
});

function dueIn(priority: Priority): string {
  const hours = DUE_HOURS[priority];
  return hours > 24 ? counted(hours / 24, 'day') : counted(hours, 'hour');
}

/** It names what its author knew, so that it is refused if it would undo anything else. */
function changesFor(known: OrderRow, wanted: OrderPatch): Change[] {
  const guards = {
    replaces: known.assigneeIds,
    replacesPriority: known.priority,
    replacesDueAt: known.dueAt,
  };
  if (known.status === 'open') {
    return [statusChange(known, 'assign', {...wanted, ...guards})];
  }
  const edits = editsOf(wanted, known);
  return Object.keys(edits).length > 0 ? [{type: 'edit', body: {...edits, ...guards}}] : [];
}

function AssignForm({order}: {order: ShownOrder}): ReactElement {
  const navigation = useNavigation();
  const submit = useSubmit();
  const {settings} = useMe();
  const nameOf = useNameOf();
  const now = useNow();
  const unable = useUsers().members.filter(member => !canTakeWork(member));
  const [known, setKnown] = useState(order);
  const first = known.status === 'open';

  /** Takes in what someone else did meanwhile, keeps what was entered here, and says so. */
  function catchUp(news: Partial<Assignment>, values: Assignment): Error {
    setKnown(order);
    form.setMany({...news, ...editsOf(values, known)});
    const state = [
      news.assigneeIds && `assigned to ${listed(news.assigneeIds.map(nameOf)) || 'no one'}`,
      news.priority && `${capitalized(news.priority)} priority`,
      news.dueAt !== undefined &&
        (news.dueAt ? `due ${whenText(news.dueAt, now)}` : 'without a due date'),
    ].filter(part => typeof part === 'string');
    return new Error(
      `Someone changed this order meanwhile: it is now ${listed(state) || 'assigned'}. Your entries are kept. Check them, then save again.`,
    );
  }

  const form = useForm({
    initial: {
      ...assignmentOf(known),
      assigneeIds: known.assigneeIds.filter(id => !unable.some(user => user.id === id)),
    },
    schema: orderPatch,
    check: ({assigneeIds}) => missingFor('assign', known, {assigneeIds}, settings),
    async onSubmit(wanted, {values}): Promise<void> {
      const news = editsOf(assignmentOf(order), known);
      const changes = changesFor(known, wanted);
      if (changes.length === 0) {
        return;
      }
      if (
        isActive(order.status) &&
        (Object.keys(news).length > 0 || first !== (order.status === 'open'))
      ) {
        throw catchUp(news, values);
      }
      await submit(order.id, ...changes);
    },
    onDone: navigation.goBack,
    failedTitle: 'The order was not assigned',
  });

  const {assigneeIds, priority, dueAt} = form.values;
  const shownDue = dueAt ?? (first ? suggestedDue(priority, now) : '');
  const past =
    Date.parse(shownDue) < Date.parse(now)
      ? 'This is in the past, so the order will be overdue.'
      : undefined;

  if (!isActive(order.status) && !form.dirty) {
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
        {dueAt && dueAt === known.dueAt && priority !== known.priority && (
          <Button
            look="tinted"
            label={`Make it due in ${dueIn(priority)}`}
            onPress={() => form.set('dueAt', suggestedDue(priority, now))}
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
