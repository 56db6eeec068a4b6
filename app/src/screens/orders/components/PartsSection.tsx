import {type Change, mayEditEntry, type PartUsage, usageCost} from '@mmt/domain';
import {type ReactElement, useState} from 'react';
import {PartSheet, usageInputOf} from '@/components/plant/entries/PartSheet';
import {Button} from '@/components/ui/Buttons';
import {Plus} from '@/components/ui/icons';
import {Section} from '@/components/ui/Section';
import {Hint} from '@/components/ui/AppText';
import {useSubmit, useSubmitSpent} from '@/data/queueHooks';
import {useMe, useMoney} from '@/data/sessionHooks';
import {newId} from '@/device/ids';
import {figureText} from '@/format/numbers';
import {subjectOf} from '@/format/words';
import type {ShownOrder} from '@/data/orderHooks';
import {DeleteEntry, EntryRow} from './EntryRow';

export function PartsSection({order}: {order: ShownOrder}): ReactElement {
  const submit = useSubmit();
  const submitSpent = useSubmitSpent();
  const me = useMe();
  const money = useMoney();
  const [editing, setEditing] = useState<PartUsage | 'new'>();
  const close = (): void => setEditing(undefined);
  async function save(change: Change): Promise<void> {
    if (Object.keys(change.body).length > 0) {
      await submitSpent({orderId: order.id, subject: subjectOf(order)}, change);
    }
  }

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
          detail={[
            figureText(used.quantity),
            used.unitSnapshot,
            used.unitCostSnapshot === null ? 'used' : `× ${money(used.unitCostSnapshot)}`,
          ]
            .filter(Boolean)
            .join(' ')}
          cost={used.unitCostSnapshot === null ? undefined : money(usageCost(used))}
          onEdit={mayEditEntry(order, me, used.addedById) ? () => setEditing(used) : undefined}
        />
      ))}
      {order.parts.length === 0 && <Hint>No parts used.</Hint>}
      {editing === 'new' && (
        <PartSheet
          title="Add part"
          onSave={usage => save({type: 'addPart', body: {...usage, id: newId()}})}
          onClose={close}
        />
      )}
      {editing && editing !== 'new' && (
        <PartSheet
          title="Edit part"
          initial={usageInputOf(editing)}
          onSave={(_, body) => save({type: 'editPart', entryId: editing.id, body})}
          onClose={close}
        >
          <DeleteEntry
            what="part"
            onDelete={() =>
              submit(order.id, {type: 'deletePart', entryId: editing.id, body: {}}).then(close)
            }
          />
        </PartSheet>
      )}
    </Section>
  );
}
