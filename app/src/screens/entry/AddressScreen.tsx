import {unmet} from '@mmt/domain';
import type {ReactElement} from 'react';
import * as z from 'zod';
import {FormText} from '@/components/plant/FormFields';
import {useForm} from '@/components/plant/useForm';
import {Server} from '@/components/ui/icons';
import {findServer, NO_SERVER} from '@/data/signInCalls';
import {EntryFrame} from './EntryFrame';
import {EntryPanel} from './EntryPanel';
import {PairButton} from './PairButton';
import {serverCandidates} from './serverCandidates';

const addressInput = z.object({
  address: z
    .string()
    .refine(
      text => serverCandidates(text).length > 0,
      'Enter an address, such as maintenance.example.com.',
    ),
});

interface AddressScreenProps {
  previous?: string;
  onAddress(address: string): Promise<void>;
  onPair(): void;
}

export function AddressScreen({
  previous = '',
  onAddress,
  onPair,
}: AddressScreenProps): ReactElement {
  const form = useForm({
    initial: {address: previous},
    schema: addressInput,
    async onSubmit({address}) {
      const found = await findServer(serverCandidates(address));
      if (!found) {
        throw unmet('address', NO_SERVER);
      }
      await onAddress(found);
    },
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
          verbatim
        />
      </EntryPanel>
      <PairButton onPress={onPair} />
    </EntryFrame>
  );
}
