import {type Part, type PartUsage, usageCost, usageInput, type UsageInput} from '@mmt/domain';
import type {ReactElement, ReactNode} from 'react';
import {useRecordLookup} from '@/data/copyHooks';
import {useMoney} from '@/data/sessionHooks';
import {fieldText, typedValue} from '@/format/numbers';
import {Column, Row} from '@/components/ui/Flex';
import {AppText} from '@/components/ui/AppText';
import {FormNumber, FormText} from '@/components/plant/FormFields';
import {FormSheet} from '@/components/plant/FormFrames';
import {useForm} from '@/components/plant/useForm';
import {PartMatches} from './PartMatches';

interface PartSheetProps {
  title: string;
  /** Given, an entry is being corrected, and the catalogue is not offered. */
  initial?: Partial<UsageInput>;
  /** The sheet closes once this is done. */
  onSave(usage: UsageInput, changes: Partial<UsageInput>): Promise<unknown>;
  onClose(): void;
  children?: ReactNode;
}

export const usageInputOf = (used: PartUsage): UsageInput => ({
  name: used.nameSnapshot,
  quantity: used.quantity,
  unitCost: used.unitCostSnapshot ?? 0,
});

const toInput = (values: Record<'name' | 'quantity' | 'unitCost' | 'partId', string>): object => ({
  name: values.name,
  partId: values.partId || null,
  quantity: typedValue(values.quantity),
  unitCost: typedValue(values.unitCost) ?? NaN,
});

/** One field searches the catalogue and, if nothing there is chosen, is the part's name. */
export function PartSheet({initial, onSave, children, ...sheet}: PartSheetProps): ReactElement {
  const money = useMoney();
  const partOf = useRecordLookup('parts');
  const form = useForm({
    initial: {
      name: initial?.name ?? '',
      quantity: fieldText(initial?.quantity ?? 1),
      unitCost: fieldText(initial?.unitCost),
      partId: initial?.partId ?? '',
    },
    schema: usageInput,
    toInput,
    check: ({unitCost}) => (unitCost.trim() ? {} : {unitCost: 'Enter the cost, or 0.'}),
    onSubmit: (usage, {changes}) => onSave(usage, changes),
    onDone: sheet.onClose,
    failedTitle: 'The part was not saved',
  });
  const {name, partId} = form.values;
  const chosen = partOf(partId);
  const listPrice = chosen && form.values.unitCost === fieldText(chosen.unitCost);
  const {data: valid} = usageInput.safeParse(toInput(form.values));
  const choose = (part: Part): void =>
    form.setMany({partId: part.id, name: part.name, unitCost: fieldText(part.unitCost)});

  return (
    <FormSheet {...sheet} form={form} submitLabel="Save part">
      <FormText
        form={form}
        name="name"
        label="Part"
        required
        placeholder="Search the catalogue or type a name"
        hint={
          chosen
            ? `From the catalogue${chosen.partNumber ? `: ${chosen.partNumber}` : ''}`
            : undefined
        }
        onChangeText={text =>
          form.setMany({name: text, partId: '', ...(listPrice && {unitCost: ''})})
        }
      />
      {!initial && !chosen && <PartMatches search={name} onChoose={choose} />}
      <Row top gap="md">
        <Column fill>
          <FormNumber form={form} name="quantity" label="Quantity" required hint={chosen?.unit} />
        </Column>
        <Column fill>
          <FormNumber form={form} name="unitCost" label="Unit cost" required />
        </Column>
      </Row>
      {valid && (
        <AppText kind="strong">
          Comes to{' '}
          {money(usageCost({quantity: valid.quantity, unitCostSnapshot: valid.unitCost ?? 0}))}
        </AppText>
      )}
      {children}
    </FormSheet>
  );
}
