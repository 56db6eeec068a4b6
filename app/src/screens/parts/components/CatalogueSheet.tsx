import {type Part, partInput} from '@mmt/domain';
import {type ReactElement, useState} from 'react';
import {partWriter} from '@/api/parts/partCalls';
import {ConfirmAction} from '@/components/plant/ConfirmAction';
import {FormNumber, FormText} from '@/components/plant/FormFields';
import {FormSheet} from '@/components/plant/FormFrames';
import {useForm} from '@/components/plant/useForm';
import {Button} from '@/components/ui/Buttons';
import {Trash} from '@/components/ui/icons';
import {showToast} from '@/components/ui/toasts';
import {useOrganization, useUserSession} from '@/data/sessionHooks';
import {fieldText, typedValue} from '@/format/numbers';
import {changedFields} from '@/screens/orders/changedFields';

/** Adds a part to the catalogue, or edits the one that is given. */
export function CatalogueSheet({part, onClose}: {part?: Part; onClose(): void}): ReactElement {
  const {client, cacheSync} = useUserSession();
  const {currency} = useOrganization();
  const [writer] = useState(() => partWriter(client));
  const [deleting, setDeleting] = useState(false);

  async function finish(write: Promise<unknown>, title: string): Promise<void> {
    await write;
    await cacheSync.refreshQuietly('parts');
    onClose();
    showToast({tone: 'success', title});
  }

  const form = useForm({
    initial: {
      name: part?.name ?? '',
      partNumber: part?.partNumber ?? '',
      unit: part?.unit ?? 'piece',
      unitCost: fieldText(part?.unitCost),
    },
    schema: partInput,
    toInput: values => ({...values, unitCost: typedValue(values.unitCost)}),
    onSubmit: input =>
      part
        ? finish(writer.change(part.id, changedFields(input, part)), 'Part saved')
        : finish(writer.create(input), 'Part added'),
  });

  if (part && deleting) {
    return (
      <ConfirmAction
        title={`Delete ${part.name}?`}
        message="It leaves the catalogue. Work orders that used it keep its name and cost."
        label="Delete"
        call={() => finish(writer.remove(part.id), 'Part deleted')}
        onClose={() => setDeleting(false)}
      />
    );
  }
  return (
    <FormSheet
      title={part ? 'Edit part' : 'New part'}
      form={form}
      submitLabel="Save part"
      onClose={onClose}
    >
      <FormText required form={form} name="name" label="Name" autoFocus={!part} />
      <FormText form={form} name="partNumber" label="Part number" autoCorrect={false} />
      <FormText
        required
        form={form}
        name="unit"
        label="Unit"
        hint="Such as piece, litre or metre."
        autoCapitalize="none"
      />
      <FormNumber
        required
        form={form}
        name="unitCost"
        label="Unit cost"
        hint={`In ${currency}. Past orders keep the cost that they were given.`}
      />
      {part && (
        <Button look="caution" label="Delete part" icon={Trash} onPress={() => setDeleting(true)} />
      )}
    </FormSheet>
  );
}
