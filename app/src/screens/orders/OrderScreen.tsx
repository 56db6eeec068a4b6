import {isActive, isFinal, mayEditOrder, stands} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import {Fragment, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {MachineFixes} from '@/components/plant/machine/MachineFixes';
import {MachineNotes} from '@/components/plant/machine/MachineNotes';
import {MachineWarning} from '@/components/plant/machine/MachineWarning';
import type {PushedProps} from '@/components/plant/routing';
import {Button} from '@/components/ui/Buttons';
import {Column, Row, useWide} from '@/components/ui/Flex';
import {Pencil} from '@/components/ui/icons';
import type {Fetching} from '@/data/fetchingOf';
import type {ShownOrder} from '@/data/orderHooks';
import {useMe} from '@/data/sessionHooks';
import {PrintOrderButton} from '@/screens/print/PrintButton';
import {ActionBar, OtherActions} from './components/ActionBar';
import {ActionSheets} from './components/ActionSheets';
import {ChecklistSection} from './components/ChecklistSection';
import {DuplicatesSection} from './components/DuplicatesSection';
import {FollowUp} from './components/FollowUp';
import {LogsSection} from './components/LogsSection';
import {MachineSection} from './components/MachineSection';
import {OrderFrame} from './components/OrderFrame';
import {OrderHeading} from './components/OrderHeading';
import {OrderNews} from './components/OrderNews';
import {OtherOrdersSection} from './components/OtherOrdersSection';
import {PartsSection} from './components/PartsSection';
import {PhotosSection} from './components/PhotosSection';
import {RequestSection} from './components/RequestSection';
import {TimelineSection} from './components/TimelineSection';
import {TotalsSection} from './components/TotalsSection';
import {NotYetHere, WithOrder} from './components/WithOrder';
import {useMarkSeen} from './useMarkSeen';
import {useOrderActions} from './useOrderActions';

interface LoadedOrderProps {
  order: ShownOrder;
  fetching: Fetching;
  onClose?(): void;
}

function LoadedOrder({order, fetching, onClose}: LoadedOrderProps): ReactElement {
  const navigation = useNavigation();
  const me = useMe();
  const wide = useWide() && !onClose;
  const actions = useOrderActions(order);
  useMarkSeen(order);
  const {whole} = order;
  const active = isActive(order.status);
  const worked = whole && order.startedAt !== null;

  const request = (
    <Fragment key="request">
      <RequestSection order={order} />
      {whole && <PhotosSection order={order} />}
      <DuplicatesSection order={order} />
    </Fragment>
  );
  const work = (
    <Fragment key="work">
      <ChecklistSection ruled order={order} />
      {worked && <LogsSection order={order} />}
      {(worked || order.parts.length > 0) && <PartsSection order={order} />}
    </Fragment>
  );
  // Whoever is doing the job has read the request, and needs the timer and the parts to hand.
  const atWork = worked && active && stands(order, me, 'assignee');
  const record = whole ? (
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
          <MachineSection order={order} />
          {atWork ? [work, request] : [request, work]}
          {active && <OtherOrdersSection order={order} />}
          {active && me.role !== 'requester' && (
            <>
              <MachineFixes assetId={order.assetId} exceptOrderId={order.id} />
              <MachineNotes assetId={order.assetId} />
            </>
          )}
          {!wide && record}
          <OtherActions actions={actions} />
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
}

/** An order with all its actions. With `onClose` it is a pane, which fills its parent. */
export function OrderPage({id, onClose}: {id: string; onClose?(): void}): ReactElement {
  return (
    <WithOrder early key={id} id={id} title="Work order" onClose={onClose}>
      {(order, fetching) => <LoadedOrder order={order} fetching={fetching} onClose={onClose} />}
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
