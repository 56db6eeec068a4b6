import {type Asset, LIMITS} from '@mmt/domain';
import type {ReactElement} from 'react';
import {FormNumber} from '../../../components/plant/FormFields';
import type {Form} from '../../../components/plant/useForm';
import {DateBox} from '../../../components/ui/DateBox';
import {GlassPanel} from '../../../components/ui/Glass';
import {Segments} from '../../../components/ui/Toggles';
import {meterText} from '../../../format/numbers';
import type {PlanValues} from '../planValues';

const BASES = [
  {value: 'days', label: 'Days'},
  {value: 'hours', label: 'Meter hours'},
] as const;

export function ScheduleFields({
  form,
  asset,
}: {
  form: Form<PlanValues>;
  asset?: Asset;
}): ReactElement {
  const {basis, nextDueAt} = form.values;
  return (
    <GlassPanel>
      <Segments
        label="Repeat by"
        choices={BASES}
        value={basis}
        onChange={chosen => form.set('basis', chosen)}
      />
      {basis === 'days' ? (
        <>
          <FormNumber
            whole
            required
            form={form}
            name="intervalDays"
            label="Interval in days"
            hint={`From 1 to ${LIMITS.intervalDays}.`}
          />
          <DateBox
            required
            label="Next due"
            mode="datetime"
            value={new Date(nextDueAt)}
            error={form.errors.nextDueAt}
            onChange={date => form.set('nextDueAt', date.toISOString())}
          />
          <FormNumber
            whole
            required
            form={form}
            name="leadDays"
            label="Lead days"
            hint={`The order is raised this many days before it is due, up to ${LIMITS.leadDays}.`}
          />
        </>
      ) : (
        <>
          <FormNumber required form={form} name="intervalHours" label="Interval in hours" />
          <FormNumber
            required
            form={form}
            name="nextDueHours"
            label="Next due at reading"
            hint={asset && `Hour meter of ${asset.name}: ${meterText(asset.meterHours)}`}
          />
        </>
      )}
    </GlassPanel>
  );
}
