import type {OrderRow} from '@mmt/domain';
import type {ReactElement} from 'react';
import {Linking, View} from 'react-native';
import {Banner} from '@/components/ui/Banner';
import {Button} from '@/components/ui/Buttons';
import {Phone} from '@/components/ui/icons';
import {useMe, useOrganization} from '@/data/sessionHooks';
import {useAsyncAction} from '@/data/useAsyncAction';
import {useNow} from '@/data/useNow';
import {receiptOf} from './receiptOf';

export function PhoneButton({phone}: {phone: string}): ReactElement {
  const {run} = useAsyncAction();
  const url = `tel:${phone.replace('(0)', '').replace(/[^\d+*]/g, '')}`;
  return (
    <Button
      look="white"
      icon={Phone}
      label={`Call ${phone}`}
      onPress={() => run('This device can’t make calls', () => Linking.openURL(url))}
    />
  );
}

/** Tells a requester who knows of their request and who is coming. */
export function Receipt({order, note}: {order: OrderRow; note?: string}): ReactElement | null {
  const {phone} = useOrganization();
  const receipt = receiptOf(order, useNow(), useMe().id);
  if (!receipt) {
    return null;
  }
  const {ring, message, ...banner} = receipt;
  const advice = ring && order.machineDown && 'If it can’t wait, call maintenance now.';
  return (
    <View testID="receipt" aria-live="polite">
      <Banner {...banner} message={[message, note, advice].filter(Boolean).join(' ')}>
        {ring && phone ? <PhoneButton phone={phone} /> : null}
      </Banner>
    </View>
  );
}
