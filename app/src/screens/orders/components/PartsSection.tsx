import {type Change, mayEditEntry, type PartUsage, usageCost} from '@mmt/domain';
import {type ReactElement, useState} from 'react';
import {PartSheet} from '@/components/plant/entries/PartSheet';
import {Button} from '@/components/ui/Buttons';
import {Plus} from '@/components/ui/icons';
import {Section} from '@/components/ui/Section';
import {AppText} from '@/components/ui/AppText';
import {useMe, useMoney, useUserSession} from '@/data/sessionHooks';
import {newId} from '@/device/ids';
import {figureText} from '@/format/numbers';
import {subjectOf} from '@/format/words';
import type {ShownOrder} from '@/sync/replay';
import {DeleteEntry, EntryRow} from './EntryRow';

export function PartsSection({order}: {order: ShownOrder}): ReactElement {
  const {queue} = useUserSession();
  const me = useMe();
  const money = useMoney();
  const [editing, setEditing] = useState<PartUsage | 'new'>();
  const close = (): void => setEditing(undefined);
  const save = (change: Change): Promise<void> => queue.submit(order.id, change).then(close);
  const add = (change: Change): Promise<void> =>
    queue.submitSpent({orderId: order.id, subject: subjectOf(order)}, change).then(close);

  return (
    <Section
      ruled
      title="Parts used"
      action={
        mayEditEntry(order, me) && (
          <Button look="link" label="Add part" icon={Plus} onPress={() => setEditing('new')} />
        )
      }
    >
      {order.parts.map(used => (
        <EntryRow
          key={used.id}
          title={used.nameSnapshot}
          detail={[figureText(used.quantity), used.unitSnapshot, '×', money(used.unitCostSnapshot)]
            .filter(Boolean)
            .join(' ')}
          cost={money(usageCost(used))}
          onEdit={mayEditEntry(order, me, used.addedById) ? () => setEditing(used) : undefined}
        />
      ))}
      {order.parts.length === 0 && (
        <AppText kind="small" quiet>
          No parts used.
        </AppText>
      )}
      {editing === 'new' && (
        <PartSheet
          title="Add part"
          onSave={usage => add({type: 'addPart', body: {...usage, id: newId()}})}
          onClose={close}
        />
      )}
      {editing && editing !== 'new' && (
        <PartSheet
          title="Edit part"
          initial={{
            name: editing.nameSnapshot,
            quantity: editing.quantity,
            unitCost: editing.unitCostSnapshot ?? 0,
          }}
          onSave={({name, quantity, unitCost}) =>
            save({type: 'editPart', entryId: editing.id, body: {name, quantity, unitCost}})
          }
          onClose={close}
        >
          <DeleteEntry
            what="part"
            onDelete={() => save({type: 'deletePart', entryId: editing.id, body: {}})}
          />
        </PartSheet>
      )}
    </Section>
  );
}
