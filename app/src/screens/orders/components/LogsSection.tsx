import {
  type Change,
  durationText,
  logCost,
  loggableFor,
  mayEditEntry,
  type WorkLog,
} from '@mmt/domain';
import {type ReactElement, useState} from 'react';
import {LogSheet} from '@/components/plant/entries/LogSheet';
import {Button} from '@/components/ui/Buttons';
import {Plus} from '@/components/ui/icons';
import {Section} from '@/components/ui/Section';
import {AppText, Hint} from '@/components/ui/AppText';
import {useSubmit, useSubmitSpent} from '@/data/queueHooks';
import {useMe, useMoney} from '@/data/sessionHooks';
import {newId} from '@/device/ids';
import {whenText} from '@/format/dates';
import {choicesOf, subjectOf} from '@/format/words';
import type {ShownOrder} from '@/data/orderHooks';
import {useOrderNames} from '@/screens/orders/useOrderNames';
import {DeleteEntry, EntryRow} from './EntryRow';
import {TimerControl} from './TimerControl';
import {ZeroRate} from './ZeroRate';

export function LogsSection({order}: {order: ShownOrder}): ReactElement {
  const submit = useSubmit();
  const submitSpent = useSubmitSpent();
  const me = useMe();
  const nameOf = useOrderNames(order);
  const money = useMoney();
  const [editing, setEditing] = useState<WorkLog | 'new'>();
  const close = (): void => setEditing(undefined);
  async function save(change: Change): Promise<void> {
    if (Object.keys(change.body).length > 0) {
      await submitSpent({orderId: order.id, subject: subjectOf(order)}, change);
    }
  }
  const manager = me.role === 'manager';
  const workers = choicesOf(loggableFor(order, me), nameOf);

  return (
    <Section
      ruled
      title="Time"
      action={
        mayEditEntry(order, me) && (
          <Button look="link" label="Log time" icon={Plus} onPress={() => setEditing('new')} />
        )
      }
    >
      <TimerControl order={order} />
      {order.logs.map(log => (
        <EntryRow
          key={log.id}
          title={`${durationText(log.minutes)} · ${nameOf(log.technicianId)}`}
          detail={
            whenText(log.loggedAt) +
            (log.rateSnapshot === null ? '' : ` · ${money(log.rateSnapshot)} an hour`)
          }
          cost={log.rateSnapshot === null ? undefined : money(logCost(log))}
          onEdit={mayEditEntry(order, me, log.technicianId) ? () => setEditing(log) : undefined}
        >
          {log.note ? <AppText kind="small">{log.note}</AppText> : null}
          {manager && log.rateSnapshot === 0 && <ZeroRate order={order} log={log} />}
        </EntryRow>
      ))}
      {order.logs.length === 0 && <Hint>No time logged yet.</Hint>}
      {editing === 'new' && (
        <LogSheet
          title="Log time"
          workers={workers.length > 1 ? workers : undefined}
          onSave={log => save({type: 'addLog', body: {...log, id: newId()}})}
          onClose={close}
        />
      )}
      {editing && editing !== 'new' && (
        <LogSheet
          title="Edit time"
          initial={editing}
          onSave={(_, body) => save({type: 'editLog', entryId: editing.id, body})}
          onClose={close}
        >
          <DeleteEntry
            what="log"
            onDelete={() =>
              submit(order.id, {type: 'deleteLog', entryId: editing.id, body: {}}).then(close)
            }
          />
        </LogSheet>
      )}
    </Section>
  );
}
