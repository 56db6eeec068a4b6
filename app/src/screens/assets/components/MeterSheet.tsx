import {type Asset, meterInput} from '@mmt/domain';
import type {ReactElement} from 'react';
import {FormNumber} from '@/components/plant/FormFields';
import {FormSheet} from '@/components/plant/FormFrames';
import {useForm} from '@/components/plant/useForm';
import {showToast} from '@/components/ui/toasts';
import {Toggle} from '@/components/ui/Toggles';
import {useMe} from '@/data/sessionHooks';
import {meterText, typedValue} from '@/format/numbers';
import {useAssetWrites} from '@/screens/assets/useAssetWrites';

export function MeterSheet({asset, onClose}: {asset: Asset; onClose(): void}): ReactElement {
  const writes = useAssetWrites();
  const manager = useMe().role === 'manager';
  const last = asset.meterHours;
  const form = useForm({
    initial: {hours: '', correction: false},
    schema: meterInput,
    toInput: values => ({...values, hours: typedValue(values.hours)}),
    async onSubmit(reading) {
      await writes.readMeter(asset.id, reading);
      onClose();
      showToast({tone: 'success', title: 'Reading saved', message: meterText(reading.hours)});
    },
  });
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
      {manager && last !== null && (
        <Toggle
          label="This corrects a wrong reading"
          hint="Lets it go below the last one."
          value={form.values.correction}
          onChange={on => form.set('correction', on)}
        />
      )}
    </FormSheet>
  );
}
