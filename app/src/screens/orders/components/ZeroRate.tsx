import {mayEditEntry, userPatch, type WorkLog} from '@mmt/domain';
import {type ReactElement, useState} from 'react';
import {FormNumber} from '@/components/plant/FormFields';
import {FormSheet} from '@/components/plant/FormFrames';
import {useForm} from '@/components/plant/useForm';
import {Button} from '@/components/ui/Buttons';
import {Row} from '@/components/ui/Flex';
import {TriangleAlert} from '@/components/ui/icons';
import {Pill} from '@/components/ui/Pill';
import {useUsers} from '@/data/directoryHooks';
import {useDraft} from '@/data/draftHooks';
import {useSubmit} from '@/data/queueHooks';
import {useMe} from '@/data/sessionHooks';
import {useChangeUser} from '@/data/userHooks';
import {fieldText, typedValue} from '@/format/numbers';
import type {ShownOrder} from '@/data/orderHooks';

interface ZeroRateProps {
  order: ShownOrder;
  log: WorkLog;
}

function RerateSheet({order, log, onClose}: ZeroRateProps & {onClose(): void}): ReactElement {
  const submit = useSubmit();
  const changeUser = useChangeUser();
  const worker = useUsers().members.find(member => member.id === log.technicianId);
  const form = useForm({
    initial: {hourlyRate: fieldText(worker?.hourlyRate || undefined)},
    draft: useDraft(`rate:${log.id}`),
    schema: userPatch,
    toInput: ({hourlyRate}) => ({hourlyRate: typedValue(hourlyRate) ?? NaN}),
    async onSubmit(_, {changes}) {
      if ('hourlyRate' in changes) {
        await changeUser({id: log.technicianId, ...changes});
      }
      await submit(order.id, {type: 'editLog', entryId: log.id, body: {rerate: true}});
    },
    onDone: onClose,
    savedTitle: 'Rate applied',
    failedTitle: 'The rate was not applied',
  });
  return (
    <FormSheet title="Re-rate this log" form={form} submitLabel="Apply rate" onClose={onClose}>
      <FormNumber
        form={form}
        name="hourlyRate"
        label="Hourly rate"
        required
        hint={`It is also ${worker?.name ?? 'this person'}’s rate from now on.`}
      />
    </FormSheet>
  );
}

/** Tells a manager that a log costs nothing, most likely because no rate had been set. */
export function ZeroRate({order, log}: ZeroRateProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <Row wrap>
      <Pill label="No hourly rate" tone="amber" icon={TriangleAlert} />
      {mayEditEntry(order, useMe(), log.technicianId) && (
        <Button look="link" label="Re-rate" onPress={() => setOpen(true)} />
      )}
      {open && <RerateSheet order={order} log={log} onClose={() => setOpen(false)} />}
    </Row>
  );
}
