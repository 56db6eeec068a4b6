import {loggableFor, logInput, mayDo, missingFor, statusInput} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {STILL_PREPARING} from '@/components/plant/photos/PhotoField';
import {useStayOpen} from '@/components/plant/unsaved';
import {type Form, useForm} from '@/components/plant/useForm';
import {useWarning} from '@/data/assetHooks';
import {useResolveDraft} from '@/data/draftHooks';
import {type ShownOrder, useHeldOrder} from '@/data/orderHooks';
import {useSubmitSpent} from '@/data/queueHooks';
import {useMe} from '@/data/sessionHooks';
import {statusChange} from '@/data/statusChange';
import {useTimer} from '@/data/timerHooks';
import {newId} from '@/device/ids';
import {typedValue} from '@/format/numbers';
import {subjectOf} from '@/format/words';

const resolveInput = statusInput
  .pick({note: true, photoIds: true})
  .extend({minutes: logInput.shape.minutes.optional()});

interface ResolveValues {
  note: string;
  minutes: string;
  photoIds: string[];
  technicianId: string;
  /** The id of the warning to clear, so that a newer one never is. */
  clears: string;
}

export interface ResolveForm extends Form<ResolveValues> {
  /** The order can no longer be resolved by this person. */
  late: boolean;
  timing: boolean;
  /** What the order lacks besides the note. */
  missing: {logs?: string; checklist?: string};
  setPreparing(preparing: boolean): void;
}

/** `opened` is the order as it was when the form opened. */
export function useResolveForm(order: ShownOrder, opened: ShownOrder): ResolveForm {
  const navigation = useNavigation();
  const submitSpent = useSubmitSpent();
  const me = useMe();
  const {warning, clear} = useWarning(order.assetId);
  const [preparing, setPreparing] = useState(false);
  const late = !useHeldOrder(order.id) || !mayDo(order, me, 'resolve');
  const timing = useTimer().timer?.orderId === order.id;
  const missingWith = (note: string): Record<string, string | undefined> =>
    late ? {} : missingFor('resolve', order, {note}, me.settings);
  const {logs, checklist} = missingWith('');

  const [technicianId = me.id] = loggableFor(opened, me);
  const initial: ResolveValues = {note: '', minutes: '', photoIds: [], technicianId, clears: ''};
  const logCountOf = (id: string): number =>
    opened.logs.filter(log => log.technicianId === id).length;
  const form = useForm({
    initial,
    draft: useResolveDraft(order.id, initial, logCountOf),
    schema: resolveInput,
    toInput: values => ({...values, minutes: typedValue(values.minutes)}),
    check: ({note, minutes}) => ({
      checklist,
      note: missingWith(note).note,
      ...(logs && minutes.trim() === '' && {minutes: 'Enter the minutes worked.'}),
      ...(timing && {minutes: 'Stop your timer first, so that its time is counted.'}),
      ...(preparing && {photoIds: STILL_PREPARING}),
    }),
    async onSubmit({note, photoIds, minutes}, {values}): Promise<void> {
      const about = {orderId: order.id, subject: subjectOf(order)};
      if (minutes) {
        const body = {id: newId(), minutes, technicianId: values.technicianId};
        await submitSpent(about, {type: 'addLog', body});
        form.set('minutes', '');
      }
      if (note || photoIds?.length) {
        await submitSpent(about, statusChange(opened, 'resolve', {note, photoIds}));
      }
      if (!late && warning?.id === values.clears) {
        await clear(warning);
      }
    },
    onDone: () => navigation.goBack(),
    failedTitle: 'The order was not resolved',
  });
  useStayOpen(form.dirty);
  const problem = form.problem ?? form.errors.checklist;
  return {...form, problem, late, timing, missing: {logs, checklist}, setPreparing};
}
