import {firstDueHours, LIMITS, PLAN_LIMITS} from '@mmt/domain';
import {type ReactElement, useEffect, useEffectEvent, useRef} from 'react';
import {FormNumber} from '@/components/plant/FormFields';
import {DateInputField} from '@/components/ui/DateInputField';
import {GlassPanel} from '@/components/ui/Glass';
import {Segments} from '@/components/ui/Toggles';
import {Hint} from '@/components/ui/AppText';
import {useAsset} from '@/data/assetHooks';
import {fieldText, meterText, typedValue} from '@/format/numbers';
import {nextDueOf} from '@/screens/plans/planValues';
import type {PlanFieldsProps} from '../planValues';

const BASES = [
  {value: 'days', label: 'Days'},
  {value: 'months', label: 'Months'},
  {value: 'hours', label: 'Meter hours'},
] as const;

/** A new plan's first reading follows its machine and interval until it is set by hand. */
export function ScheduleFields({form, fresh}: PlanFieldsProps): ReactElement {
  const {assetIds, basis, intervalHours, nextDueHours} = form.values;
  const {asset} = useAsset(assetIds[0]);
  const reading = asset?.meterHours ?? null;
  const hours = typedValue(intervalHours);
  const oneIntervalOn =
    fresh && hours && reading !== null ? fieldText(firstDueHours(reading, hours)) : '';
  const suggested = useRef('');
  const suggest = useEffectEvent((text: string) => {
    if (nextDueHours === suggested.current && nextDueHours !== text) {
      form.set('nextDueHours', text);
    }
    suggested.current = text;
  });
  useEffect(() => suggest(oneIntervalOn), [oneIntervalOn]);
  return (
    <GlassPanel>
      <Segments
        label="Repeat by"
        choices={BASES}
        value={basis}
        onChange={chosen => form.set('basis', chosen)}
      />
      {basis !== 'hours' ? (
        <>
          <FormNumber
            whole
            required
            form={form}
            name={basis === 'days' ? 'intervalDays' : 'intervalMonths'}
            label={`Interval in ${basis}`}
            hint={
              basis === 'days'
                ? `From 1 to ${LIMITS.intervalDays}.`
                : `From 1 to ${PLAN_LIMITS.intervalMonths}. It keeps its day of the month.`
            }
          />
          <DateInputField
            required
            label="Next due"
            mode="datetime"
            value={nextDueOf(form.values)}
            error={form.errors.nextDueAt}
            onChange={due => form.set('nextDueAt', due)}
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
          {assetIds.length > 1 ? (
            <Hint>Each machine is first due one interval after its present reading.</Hint>
          ) : (
            <FormNumber
              required
              form={form}
              name="nextDueHours"
              label="Next due at reading"
              hint={asset && `Hour meter of ${asset.name}: ${meterText(asset.meterHours)}`}
            />
          )}
        </>
      )}
    </GlassPanel>
  );
}
