import type {ReactElement} from 'react';
import type {PushedProps} from '@/components/plant/routing';
import {WithOrder} from '@/screens/orders/components/WithOrder';
import {PrintPage} from './components/PrintPage';
import {OrderDocument} from './OrderDocument';

export function PrintOrderScreen({route}: PushedProps<'PrintOrder'>): ReactElement {
  return (
    <WithOrder id={route.params.id} title="Print order">
      {order => (
        <PrintPage title="Print order" subject={`Work order #${order.number}`}>
          <OrderDocument order={order} />
        </PrintPage>
      )}
    </WithOrder>
  );
}
