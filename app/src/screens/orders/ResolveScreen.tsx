import {durationText, LIMITS, loggableFor, photoRoom} from '@mmt/domain';
import {type ReactElement, useState} from 'react';
import {MinuteChips} from '@/components/plant/entries/MinuteChips';
import {FormNumber, FormPicker, FormText} from '@/components/plant/FormFields';
import {FormPage} from '@/components/plant/FormFrames';
import {PhotoField} from '@/components/plant/photos/PhotoField';
import type {PushedProps} from '@/components/plant/routing';
import {SkippedPills} from '@/components/plant/SkippedPills';
import {Banner} from '@/components/ui/Banner';
import {GlassPanel} from '@/components/ui/Glass';
import {Timer} from '@/components/ui/icons';
import {Toggle} from '@/components/ui/Toggles';
import {useWarning} from '@/data/assetHooks';
import {useHasDraft} from '@/data/draftHooks';
import type {ShownOrder} from '@/data/orderHooks';
import {useMe} from '@/data/sessionHooks';
import {choicesOf, subjectOf} from '@/format/words';
import {ChecklistSection} from './components/ChecklistSection';
import {MovedOn, useMovedOnText} from './components/MovedOn';
import {PartsSection} from './components/PartsSection';
import {TimerControl} from './components/TimerControl';
import {WithOrder} from './components/WithOrder';
import {useOrderNames} from './useOrderNames';
import {useResolveForm} from './useResolveForm';

function ResolvePage({order}: {order: ShownOrder}): ReactElement {
  const me = useMe();
  const nameOf = useOrderNames(order);
  const movedOnText = useMovedOnText(order);
  const [opened] = useState(order);
  const form = useResolveForm(order, opened);
  const {warning} = useWarning(order.assetId);
  const begun = useHasDraft('resolve', order.id);
  const {minutes, technicianId} = form.values;
  const workers = [...new Set([...loggableFor(order, me), technicianId])];
  const logged = order.logs.length > 0;

  const movedOn = form.late && !form.busy;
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
      {movedOn && <Banner tone="amber" title="This order has moved on" message={movedOnText} />}
      <SkippedPills order={order} />
      {warning && !movedOn && (
        <GlassPanel>
          <Toggle
            label="Clear the machine’s warning"
            hint={`“${warning.text}” (${warning.byName})`}
            value={form.values.clears === warning.id}
            onChange={clears => form.set('clears', clears ? warning.id : '')}
          />
        </GlassPanel>
      )}
      {opened.checklistDone < opened.checklistTotal && (
        <GlassPanel>
          <ChecklistSection order={order} />
        </GlassPanel>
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
        {form.missing.logs && minutes === '' && (
          <Banner
            tone={form.errors.minutes ? 'red' : 'amber'}
            icon={Timer}
            title={form.missing.logs}
          />
        )}
        {form.timing && <TimerControl order={order} />}
        <FormNumber
          whole
          form={form}
          name="minutes"
          label={logged ? 'More minutes worked' : 'Minutes worked'}
          required={Boolean(form.missing.logs)}
          hint={logged ? `${durationText(order.totals.minutes)} is already logged.` : undefined}
        />
        <MinuteChips onChoose={chosen => form.set('minutes', chosen)} />
        {workers.length > 1 && minutes !== '' && (
          <FormPicker
            form={form}
            name="technicianId"
            label="Whose time"
            choices={choicesOf(workers, nameOf)}
          />
        )}
        <PartsSection order={order} />
        <PhotoField
          form={form}
          label="After photos"
          most={photoRoom(opened, 'after')}
          onBusy={form.setPreparing}
        />
      </GlassPanel>
    </FormPage>
  );
}

export function ResolveScreen({route}: PushedProps<'Resolve'>): ReactElement {
  return (
    <WithOrder id={route.params.id} title="Resolve">
      {order => <ResolvePage order={order} />}
    </WithOrder>
  );
}
