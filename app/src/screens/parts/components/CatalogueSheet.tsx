import {type Part, partInput} from '@mmt/domain';
import {type ReactElement, useState} from 'react';
import {ConfirmAction} from '@/components/plant/ConfirmAction';
import {FormNumber, FormText} from '@/components/plant/FormFields';
import {FormSheet} from '@/components/plant/FormFrames';
import {useForm} from '@/components/plant/useForm';
import {Button} from '@/components/ui/Buttons';
import {Trash} from '@/components/ui/icons';
import {showToast} from '@/components/ui/toasts';
import {useDraft} from '@/data/draftHooks';
import {useAddPart, useChangePart, useDeletePart} from '@/data/partHooks';
import {useOrganization} from '@/data/sessionHooks';
import {fieldText, typedValue} from '@/format/numbers';

/** Adds a part to the catalogue, or edits the one that is given. */
export function CatalogueSheet({part, onClose}: {part?: Part; onClose(): void}): ReactElement {
  const {currency} = useOrganization();
  const addPart = useAddPart();
  const changePart = useChangePart();
  const deletePart = useDeletePart();
  const [deleting, setDeleting] = useState(false);

  const form = useForm({
    initial: {
      name: part?.name ?? '',
      partNumber: part?.partNumber ?? '',
      unit: part?.unit ?? 'piece',
      unitCost: fieldText(part?.unitCost),
    },
    schema: partInput,
    toInput: values => ({...values, unitCost: typedValue(values.unitCost)}),
    draft: useDraft(`part:${part?.id ?? 'new'}`),
    onSubmit: (input, {changes}) => (part ? changePart({id: part.id, ...changes}) : addPart(input)),
    onDone: onClose,
    savedTitle: part ? 'Part saved' : 'Part added',
    failedTitle: 'The part was not saved',
  });

  if (part && deleting) {
    return (
      <ConfirmAction
        title={`Delete ${part.name}?`}
        message="It leaves the catalogue. Work orders that used it keep its name and cost."
        label="Delete"
        call={async () => {
          await deletePart(part.id);
          showToast({tone: 'success', title: 'Part deleted'});
        }}
        onDone={onClose}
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
