import {
  durationText,
  LIMITS,
  loggableFor,
  logInput,
  missingFor,
  photoRoom,
  statusInput,
} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useEffect, useRef, useState} from 'react';
import {MinuteChips} from '@/components/plant/entries/MinuteChips';
import {FormNumber, FormPicker, FormText} from '@/components/plant/FormFields';
import {FormPage} from '@/components/plant/FormFrames';
import {PhotoField, STILL_PREPARING} from '@/components/plant/photos/PhotoField';
import type {PushedProps} from '@/components/plant/routing';
import {useStandingLine} from '@/components/plant/standing';
import {useStayOpen} from '@/components/plant/unsaved';
import {useForm} from '@/components/plant/useForm';
import {Banner} from '@/components/ui/Banner';
import {GlassPanel} from '@/components/ui/Glass';
import {Timer} from '@/components/ui/icons';
import {useNameOf} from '@/data/directoryHooks';
import {useHeldOrder} from '@/data/orderHooks';
import {statusChange} from '@/data/statusChange';
import {useTimer} from '@/data/timerHooks';
import {useMe, useUserSession} from '@/data/sessionHooks';
import {newId} from '@/device/ids';
import {typedValue} from '@/format/numbers';
import {subjectOf} from '@/format/words';
import {draftChanged} from '@/redux/draftsSlice';
import {OFF_THE_ORDER} from '@/sync/changeWords';
import type {ShownOrder} from '@/sync/replay';
import {sparePhoto} from '@/sync/sparePhotos';
import {MovedOn} from './components/MovedOn';
import {PartsSection} from './components/PartsSection';
import {TimerControl} from './components/TimerControl';
import {WithOrder} from './components/WithOrder';

const resolveInput = statusInput
  .pick({note: true, photoIds: true})
  .extend({minutes: logInput.shape.minutes.optional()});

function ResolveForm({order}: {order: ShownOrder}): ReactElement {
  const navigation = useNavigation<PushedProps<'Resolve'>['navigation']>();
  const session = useUserSession();
  const {queue, store} = session;
  const me = useMe();
  const nameOf = useNameOf();
  const standingLine = useStandingLine();
  const [opened] = useState(order);
  const gone = !useHeldOrder(order.id);
  const [preparing, setPreparing] = useState(false);
  const draftKey = `resolve:${order.id}` as const;
  const [draft] = useState(() => store.getState().drafts[draftKey]);
  const workers = loggableFor(order, me);
  const logCount = opened.logs.filter(
    log => me.role === 'manager' || log.technicianId === me.id,
  ).length;
  const logged = order.logs.length > 0;
  const late = gone || order.status !== 'in_progress';
  const timing = useTimer().timer?.orderId === order.id;
  const noLog = late ? undefined : missingFor('resolve', order, {}, me.settings).logs;

  const resolved = useRef(false);
  const form = useForm({
    initial: {
      note: draft?.note ?? '',
      // Time that this person has logged since may well be the same time.
      minutes: draft?.logCount === logCount ? draft.minutes : '',
      photoIds: draft?.photoIds ?? [],
      technicianId: workers[0] ?? me.id,
    },
    schema: resolveInput,
    toInput: values => ({...values, minutes: typedValue(values.minutes)}),
    check: ({note, minutes}) => ({
      ...(!late && missingFor('resolve', order, {note}, me.settings)),
      logs: undefined,
      ...(noLog && minutes.trim() === '' && {minutes: 'Enter the minutes worked.'}),
      ...(timing && {minutes: 'Stop your timer first, so that its time is counted.'}),
      ...(preparing && {photoIds: STILL_PREPARING}),
    }),
    async onSubmit({note, photoIds, minutes}, {values: {technicianId}}) {
      const about = {orderId: order.id, subject: subjectOf(order)};
      if (minutes) {
        await queue.submitSpent(about, {
          type: 'addLog',
          body: {id: newId(), minutes, technicianId},
        });
        form.set('minutes', '');
      }
      if (note || photoIds?.length) {
        await queue.submitSpent(about, statusChange(opened, 'resolve', {note, photoIds}));
      }
      resolved.current = true;
      store.dispatch(draftChanged(draftKey, undefined));
      await session.flush().catch(() => undefined);
      navigation.popTo('Order', {id: order.id});
    },
  });

  const {note, minutes, photoIds} = form.values;
  const begun = Boolean(note || minutes || photoIds.length);
  useStayOpen(begun);
  useEffect(() => {
    if (resolved.current) {
      return;
    }
    store.dispatch(draftChanged(draftKey, begun ? {note, minutes, photoIds, logCount} : undefined));
  }, [store, draftKey, begun, note, minutes, photoIds, logCount]);

  const movedOn = late && !form.busy;
  if (movedOn && !begun) {
    return <MovedOn title="Resolve" order={order} />;
  }
  return (
    <FormPage
      keepsDraft
      title="Resolve"
      subtitle={subjectOf(order)}
      form={form}
      submitLabel={movedOn ? 'Keep what I entered' : 'Resolve'}
      submitLook={movedOn ? 'primary' : 'success'}
    >
      {movedOn && (
        <Banner
          tone="amber"
          title="This order has moved on"
          message={gone ? OFF_THE_ORDER : standingLine(order, order.statusAt)}
        />
      )}
      <GlassPanel>
        <FormText
          form={form}
          name="note"
          label="Resolution note"
          required
          multiline
          placeholder="What was wrong, and what did you do?"
          hint={`At least ${LIMITS.resolutionNoteMin} characters.`}
        />
        {noLog && minutes === '' && (
          <Banner tone={form.errors.minutes ? 'red' : 'amber'} icon={Timer} title={noLog} />
        )}
        {timing && <TimerControl order={order} />}
        <FormNumber
          whole
          form={form}
          name="minutes"
          label={logged ? 'More minutes worked' : 'Minutes worked'}
          required={Boolean(noLog)}
          hint={logged ? `${durationText(order.totals.minutes)} is already logged.` : undefined}
        />
        <MinuteChips onChoose={chosen => form.set('minutes', chosen)} />
        {workers.length > 1 && minutes !== '' && (
          <FormPicker
            form={form}
            name="technicianId"
            label="Whose time"
            choices={workers.map(id => ({value: id, label: nameOf(id)}))}
          />
        )}
        <PartsSection order={order} />
        <PhotoField
          label="After photos"
          ids={photoIds}
          most={photoRoom(opened, 'after')}
          error={form.errors.photoIds}
          onChange={ids => form.set('photoIds', ids)}
          onBusy={setPreparing}
          onRemoved={id => sparePhoto(store, id)}
        />
      </GlassPanel>
    </FormPage>
  );
}

export function ResolveScreen({route}: PushedProps<'Resolve'>): ReactElement {
  return (
    <WithOrder id={route.params.id} title="Resolve">
      {order => <ResolveForm order={order} />}
    </WithOrder>
  );
}
