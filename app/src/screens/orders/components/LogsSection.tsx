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
import {AppText} from '@/components/ui/AppText';
import {useNameOf} from '@/data/directoryHooks';
import {useMe, useMoney, useUserSession} from '@/data/sessionHooks';
import {newId} from '@/device/ids';
import {whenText} from '@/format/dates';
import {subjectOf} from '@/format/words';
import type {ShownOrder} from '@/sync/replay';
import {DeleteEntry, EntryRow} from './EntryRow';
import {TimerControl} from './TimerControl';
import {ZeroRate} from './ZeroRate';

export function LogsSection({order}: {order: ShownOrder}): ReactElement {
  const {queue} = useUserSession();
  const me = useMe();
  const nameOf = useNameOf();
  const money = useMoney();
  const [editing, setEditing] = useState<WorkLog | 'new'>();
  const close = (): void => setEditing(undefined);
  const save = (change: Change): Promise<void> => queue.submit(order.id, change).then(close);
  const add = (change: Change): Promise<void> =>
    queue.submitSpent({orderId: order.id, subject: subjectOf(order)}, change).then(close);
  const manager = me.role === 'manager';
  const workers = loggableFor(order, me).map(id => ({
    value: id,
    label: nameOf(id),
  }));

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
          detail={`${whenText(log.loggedAt)} · ${money(log.rateSnapshot)} an hour`}
          cost={money(logCost(log))}
          onEdit={mayEditEntry(order, me, log.technicianId) ? () => setEditing(log) : undefined}
        >
          {log.note ? <AppText kind="small">{log.note}</AppText> : null}
          {manager && log.rateSnapshot === 0 && <ZeroRate order={order} log={log} />}
        </EntryRow>
      ))}
      {order.logs.length === 0 && (
        <AppText kind="small" quiet>
          No time logged yet.
        </AppText>
      )}
      {editing === 'new' && (
        <LogSheet
          title="Log time"
          workers={workers.length > 1 ? workers : undefined}
          onSave={log => add({type: 'addLog', body: {...log, id: newId()}})}
          onClose={close}
        />
      )}
      {editing && editing !== 'new' && (
        <LogSheet
          title="Edit time"
          initial={editing}
          onSave={({minutes, note}) =>
            save({type: 'editLog', entryId: editing.id, body: {minutes, note}})
          }
          onClose={close}
        >
          <DeleteEntry
            what="log"
            onDelete={() => save({type: 'deleteLog', entryId: editing.id, body: {}})}
          />
        </LogSheet>
      )}
    </Section>
  );
}
