import {type OrderRow, UNNUMBERED} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button, IconButton} from '@/components/ui/Buttons';
import {useWide} from '@/components/ui/Flex';
import {Printer} from '@/components/ui/icons';
import {useMe} from '@/data/sessionHooks';
import {openPrintDialog} from '@/device/PrintOut';

/** For the `actions` of a page. The phone app prints nothing, and shows none. */
export function PrintButton(action: {label: string; onPress(): void}): ReactElement | null {
  const wide = useWide();
  return (
    openPrintDialog &&
    (wide ? (
      <Button look="white" icon={Printer} {...action} />
    ) : (
      <IconButton icon={Printer} {...action} />
    ))
  );
}

export function PrintOrderButton({
  order,
}: {
  order: Pick<OrderRow, 'id' | 'number'>;
}): ReactElement | null {
  const navigation = useNavigation();
  const offered = useMe().role !== 'requester' && order.number !== UNNUMBERED;
  const open = (): void => navigation.navigate('PrintOrder', {id: order.id});
  return offered && openPrintDialog ? (
    <IconButton icon={Printer} label="Print order" onPress={open} />
  ) : null;
}
