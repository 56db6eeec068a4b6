import {isFinal, mayEditOrder} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement, useDeferredValue} from 'react';
import {StyleSheet} from 'react-native';
import {MachineWarning} from '@/components/plant/machine/MachineWarning';
import type {PushedProps} from '@/components/plant/routing';
import {Button} from '@/components/ui/Buttons';
import {Column, Row, useWide} from '@/components/ui/Flex';
import {Pencil} from '@/components/ui/icons';
import {usePainted} from '@/device/usePainted';
import type {Fetching} from '@/data/fetchingOf';
import type {ShownOrder} from '@/data/orderHooks';
import {useMe} from '@/data/sessionHooks';
import {PrintOrderButton} from '@/screens/print/PrintOrderButton';
import {ActionBar, OtherActions} from './components/ActionBar';
import {ActionSheets} from './components/ActionSheets';
import {FollowUp} from './components/FollowUp';
import {OrderFrame} from './components/OrderFrame';
import {OrderHeading} from './components/OrderHeading';
import {OrderNews} from './components/OrderNews';
import {OrderSections} from './components/OrderSections';
import {TimelineSection} from './components/TimelineSection';
import {TotalsSection} from './components/TotalsSection';
import {NotYetHere, WithOrder} from './components/WithOrder';
import {useMarkSeen} from './useMarkSeen';
import {useOrderActions} from './useOrderActions';

interface LoadedOrderProps extends Fetching {
  order: ShownOrder;
  onClose?(): void;
}

const LoadedOrder = memo(({order, onClose, ...fetching}: LoadedOrderProps): ReactElement => {
  const navigation = useNavigation();
  const me = useMe();
  const wide = useWide() && !onClose;
  const actions = useOrderActions(order);
  useMarkSeen(order);
  const drawn = usePainted();

  const record = !drawn ? null : order.whole ? (
    <>
      <TotalsSection order={order} ruled={!wide} />
      <TimelineSection order={order} />
    </>
  ) : (
    <NotYetHere {...fetching} />
  );

  return (
    <OrderFrame
      title="Work order"
      onClose={onClose}
      onRefresh={fetching.refresh}
      actions={
        <>
          <PrintOrderButton order={order} />
          {mayEditOrder(order, me) && (
            <Button
              look="white"
              label="Edit"
              icon={Pencil}
              onPress={() => navigation.navigate('EditOrder', {id: order.id})}
            />
          )}
        </>
      }
      footer={
        actions.pinned.length > 0 && <ActionBar order={order} actions={actions} wide={wide} />
      }
    >
      <Row top style={styles.columns}>
        <Column gap="xl" style={styles.main}>
          <OrderHeading order={order} />
          {!isFinal(order.status) && <MachineWarning assetId={order.assetId} />}
          <OrderNews order={order} />
          {isFinal(order.status) && <FollowUp order={order} />}
          {drawn && <OrderSections order={order} />}
          {!wide && record}
          {drawn && <OtherActions actions={actions} />}
        </Column>
        {wide && (
          <Column gap="xl" style={styles.side}>
            {record}
          </Column>
        )}
      </Row>
      <ActionSheets order={order} actions={actions} />
    </OrderFrame>
  );
});

/** A new comment shows in the timeline, which follows the order itself, before the rest is redrawn. */
function CommentsFirst({order, ...rest}: LoadedOrderProps): ReactElement {
  const before = useDeferredValue(order);
  const commented = order.activity[before.activity.length]?.detail.kind === 'comment';
  return <LoadedOrder {...rest} order={commented ? before : order} />;
}

/** An order with all its actions. With `onClose` it is a pane, which fills its parent. */
export function OrderPage({id, onClose}: {id: string; onClose?(): void}): ReactElement {
  return (
    <WithOrder early key={id} id={id} title="Work order" onClose={onClose}>
      {(order, fetching) => <CommentsFirst {...fetching} order={order} onClose={onClose} />}
    </WithOrder>
  );
}

export function OrderScreen({route}: PushedProps<'Order'>): ReactElement {
  return <OrderPage id={route.params.id} />;
}

const styles = StyleSheet.create({
  columns: {gap: 48},
  main: {flex: 3, minWidth: 0},
  side: {flex: 2, minWidth: 0},
});
