import {type Asset, meterInput, meterJump} from '@mmt/domain';
import type {ReactElement} from 'react';
import {FormNumber} from '@/components/plant/FormFields';
import {FormSheet} from '@/components/plant/FormFrames';
import {useForm} from '@/components/plant/useForm';
import {OptionRow} from '@/components/ui/OptionRow';
import {Toggle} from '@/components/ui/Toggles';
import {useRecordMeter} from '@/data/assetHooks';
import {useDraft} from '@/data/draftHooks';
import {useMe} from '@/data/sessionHooks';
import {useNow} from '@/data/useNow';
import {meterText, typedValue} from '@/format/numbers';

export function MeterSheet({asset, onClose}: {asset: Asset; onClose(): void}): ReactElement {
  const recordMeter = useRecordMeter();
  const manager = useMe().role === 'manager';
  const now = useNow();
  const last = asset.meterHours;

  function doubtAbout(hours: string): string | undefined {
    const reading = meterInput.safeParse({hours: typedValue(hours)}).data;
    const jump = reading && meterJump(asset, reading.hours, now);
    return jump
      ? `That is ${meterText(jump.added)} more than the last reading of ${meterText(last)}, but only ${meterText(Math.round(jump.passed))} have passed. Is it right?`
      : undefined;
  }

  const form = useForm({
    // `confirmed` holds the figure that was vouched for, so that another one is asked about anew.
    initial: {hours: '', correction: false, confirmed: ''},
    schema: meterInput,
    draft: useDraft(`meter:${asset.id}`),
    toInput: ({hours, correction}) => ({hours: typedValue(hours), correction}),
    check({hours, confirmed}) {
      const doubt = hours !== confirmed && doubtAbout(hours);
      return doubt ? {hours: doubt} : {};
    },
    onSubmit: reading => recordMeter({id: asset.id, ...reading}),
    onDone: onClose,
    savedTitle: 'Reading saved',
    failedTitle: 'The reading was not saved',
  });
  const {hours, confirmed, correction} = form.values;
  return (
    <FormSheet title="Hour meter" form={form} submitLabel="Save reading" onClose={onClose}>
      <FormNumber
        form={form}
        name="hours"
        label="Reading in hours"
        required
        autoFocus
        hint={last === null ? 'What the meter shows now.' : `Last reading: ${meterText(last)}`}
      />
      {doubtAbout(hours) && (form.errors.hours || hours === confirmed) ? (
        <OptionRow
          label={`Yes, the meter shows ${meterText(typedValue(hours) ?? 0)}`}
          checked={hours === confirmed}
          onPress={() => form.set('confirmed', hours === confirmed ? '' : hours)}
        />
      ) : null}
      {manager && last !== null && (
        <Toggle
          label="This corrects a wrong reading"
          hint="Lets it go below the last one."
          value={correction}
          onChange={on => form.set('correction', on)}
        />
      )}
    </FormSheet>
  );
}
