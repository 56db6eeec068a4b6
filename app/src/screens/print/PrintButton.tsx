import {UNNUMBERED} from '@mmt/domain';
import {useIsFocused, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button, IconButton} from '@/components/ui/Buttons';
import {useWide} from '@/components/ui/Flex';
import {Printer} from '@/components/ui/icons';
import type {ShownOrder} from '@/data/orderHooks';
import {useMe} from '@/data/sessionHooks';
import {openPrintDialog, PrintFlow, usePrinting} from '@/device/PrintOut';
import {OrderDocument} from './OrderDocument';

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
