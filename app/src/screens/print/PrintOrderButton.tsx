import {UNNUMBERED} from '@mmt/domain';
import {useIsFocused, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {IconButton} from '@/components/ui/Buttons';
import {Printer} from '@/components/ui/icons';
import type {ShownOrder} from '@/data/orderHooks';
import {useMe} from '@/data/sessionHooks';
import {openPrintDialog, PrintFlow, usePrinting} from '@/device/PrintOut';
import {OrderDocument} from './OrderDocument';

/** While it is on the screen in front, the browser's own Print gives the order as well. */
export function PrintOrderButton({order}: {order: ShownOrder}): ReactElement | null {
  const navigation = useNavigation();
  const {role} = useMe();
  const inFront = useIsFocused();
  const printing = usePrinting();
  if (!openPrintDialog || order.number === UNNUMBERED) {
    return null;
  }
  const open = (): void => navigation.navigate('PrintOrder', {id: order.id});
  return (
    <>
      {role !== 'requester' && <IconButton icon={Printer} label="Print order" onPress={open} />}
      {inFront && order.whole && (printing || order.attachments.length > 0) && (
        <PrintFlow footer={`Work order #${order.number}`}>
          <OrderDocument thumbnails order={order} waiting={!printing} />
        </PrintFlow>
      )}
    </>
  );
}
