import {
  matchesSearch,
  type Part,
  partSearchText,
  usageCost,
  type UsageInput,
  usageInput,
} from '@mmt/domain';
import type {ReactElement, ReactNode} from 'react';
import {useCatalogue} from '@/data/directoryHooks';
import {useMoney} from '@/data/sessionHooks';
import {fieldText, typedValue} from '@/format/numbers';
import {Column, Row} from '@/components/ui/Flex';
import {OptionRow} from '@/components/ui/OptionRow';
import {AppText} from '@/components/ui/AppText';
import {FormNumber, FormText} from '@/components/plant/FormFields';
import {FormSheet} from '@/components/plant/FormFrames';
import {useForm} from '@/components/plant/useForm';

const SUGGESTIONS = 4;

interface PartSheetProps {
  title: string;
  /** Given, an entry is being corrected, and the catalogue is not offered. */
  initial?: Partial<UsageInput>;
  onSave(usage: UsageInput): Promise<unknown>;
  onClose(): void;
  children?: ReactNode;
}

/** One field searches the catalogue and, if nothing there is chosen, is the part's name. */
export function PartSheet({initial, onSave, children, ...sheet}: PartSheetProps): ReactElement {
  const money = useMoney();
  const {parts} = useCatalogue();
  const toInput = (values: {
    name: string;
    quantity: string;
    unitCost: string;
    partId: string;
  }): object => ({
    name: values.name,
    partId: values.partId || null,
    quantity: typedValue(values.quantity),
    unitCost: typedValue(values.unitCost) ?? NaN,
  });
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
    onSubmit: onSave,
  });
  const {name, partId} = form.values;
  const chosen = parts.find(part => part.id === partId);
  const listPrice = chosen && form.values.unitCost === fieldText(chosen.unitCost);
  const found =
    initial || chosen ? [] : parts.filter(part => matchesSearch(partSearchText(part), name));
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
      {found.length > 0 && (
        <Column gap="none">
          {found.slice(0, SUGGESTIONS).map(part => (
            <OptionRow
              key={part.id}
              label={part.name}
              detail={[part.partNumber, `${money(part.unitCost)} / ${part.unit}`]
                .filter(Boolean)
                .join(' · ')}
              onPress={() => choose(part)}
            />
          ))}
        </Column>
      )}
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
