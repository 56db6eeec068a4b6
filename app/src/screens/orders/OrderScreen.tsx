import {isActive, mayEditRequest, stands} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import {Fragment, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {PushedProps} from '@/components/plant/routing';
import {Button} from '@/components/ui/Buttons';
import {Column, Row, useWide} from '@/components/ui/Flex';
import {Pencil} from '@/components/ui/icons';
import type {Fetching} from '@/data/useCachedTopic';
import {useMe} from '@/data/sessionHooks';
import type {ShownOrder} from '@/sync/replay';
import {ActionBar} from './components/ActionBar';
import {ActionSheets} from './components/ActionSheets';
import {ChecklistSection} from './components/ChecklistSection';
import {LogsSection} from './components/LogsSection';
import {MachineSection} from './components/MachineSection';
import {OrderFrame} from './components/OrderFrame';
import {OrderHeading} from './components/OrderHeading';
import {OrderNews} from './components/OrderNews';
import {PartsSection} from './components/PartsSection';
import {PhotosSection} from './components/PhotosSection';
import {RequestSection} from './components/RequestSection';
import {TimelineSection} from './components/TimelineSection';
import {TotalsSection} from './components/TotalsSection';
import {NotYetHere, WithOrder} from './components/WithOrder';
import {useOrderActions} from './useOrderActions';

function LoadedOrder({
  order,
  fetching,
  onClose,
}: {
  order: ShownOrder;
  fetching: Fetching;
  onClose?(): void;
}): ReactElement {
  const navigation = useNavigation();
  const me = useMe();
  const wide = useWide() && !onClose;
  const actions = useOrderActions(order);
  const {whole} = order;
  // Pinned alone, Cancel would lie under the finger that has just pressed Submit.
  const onlyCancel = actions.offered.join() === 'cancel';
  const worked = whole && order.startedAt !== null;

  const request = (
    <Fragment key="request">
      <RequestSection order={order} />
      {whole && <PhotosSection order={order} />}
    </Fragment>
  );
  const work = (
    <Fragment key="work">
      <ChecklistSection order={order} />
      {worked && <LogsSection order={order} />}
      {worked && <PartsSection order={order} />}
    </Fragment>
  );
  // Whoever is doing the job has read the request, and needs the timer and the parts to hand.
  const atWork = worked && isActive(order.status) && stands(order, me, 'assignee');
  const about = (
    <>
      <OrderHeading order={order} />
      <OrderNews order={order} />
      <MachineSection order={order} />
      {atWork ? [work, request] : [request, work]}
    </>
  );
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
      onClose={onClose}
      title="Work order"
      onRefresh={fetching.refresh}
      actions={
        mayEditRequest(order, me) && (
          <Button
            look="white"
            label="Edit"
            icon={Pencil}
            onPress={() => navigation.navigate('EditOrder', {id: order.id})}
          />
        )
      }
      footer={
        actions.offered.length > 0 && !onlyCancel && <ActionBar order={order} actions={actions} />
      }
    >
      <Row top style={styles.columns}>
        <Column gap="xl" style={styles.main}>
          {about}
          {!wide && record}
          {onlyCancel && (
            <Row>
              <Button
                look="caution"
                label="Cancel this request"
                onPress={() => actions.begin('cancel')}
              />
            </Row>
          )}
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
