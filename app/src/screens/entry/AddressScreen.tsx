import {unmet} from '@mmt/domain';
import type {ReactElement} from 'react';
import * as z from 'zod';
import {askHealth} from '@/api/account/signInCalls';
import {FormText} from '@/components/plant/FormFields';
import {useForm} from '@/components/plant/useForm';
import {Server} from '@/components/ui/icons';
import {EntryFrame} from './EntryFrame';
import {EntryPanel} from './EntryPanel';
import {serverCandidates} from './serverCandidates';

const addressInput = z.object({
  address: z
    .string()
    .refine(
      text => serverCandidates(text).length > 0,
      'Enter an address, such as maintenance.example.com.',
    ),
});

async function findServer(text: string): Promise<string> {
  for (const address of serverCandidates(text)) {
    if (await askHealth(address).catch(() => undefined)) {
      return address;
    }
  }
  throw unmet('address', 'No maintenance server answers there. Check the address and the Wi-Fi.');
}

interface AddressScreenProps {
  previous?: string;
  onAddress(address: string): Promise<void>;
}

export function AddressScreen({previous = '', onAddress}: AddressScreenProps): ReactElement {
  const form = useForm({
    initial: {address: previous},
    schema: addressInput,
    onSubmit: async ({address}) => onAddress(await findServer(address)),
  });
  return (
    <EntryFrame
      icon={Server}
      title="Connect to your plant"
      message="Your maintenance manager has the address. You are asked only once."
    >
      <EntryPanel form={form} submitLabel="Connect">
        <FormText
          form={form}
          name="address"
          label="Server address"
          placeholder="maintenance.example.com"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </EntryPanel>
    </EntryFrame>
  );
}
