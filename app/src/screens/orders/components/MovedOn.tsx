import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {PlantPage} from '@/components/plant/PlantPage';
import {useStandingLine} from '@/components/plant/standing';
import {EmptyView} from '@/components/ui/EmptyView';
import {Button} from '@/components/ui/Buttons';
import {Clock} from '@/components/ui/icons';
import {useNow} from '@/data/useNow';
import {subjectOf} from '@/format/words';
import {OFF_THE_ORDER} from '@/data/failures';
import {type ShownOrder, useHeldOrder} from '@/data/orderHooks';
import {NotSentBanner} from './NotSentBanner';

/** Says where an order stands now. */
export function useMovedOnText(order: ShownOrder): string {
  const standing = useStandingLine()(order, useNow());
  return useHeldOrder(order.id) ? standing : OFF_THE_ORDER;
}

/** In the place of a form that the order's status does not allow. */
export function MovedOn({title, order}: {title: string; order: ShownOrder}): ReactElement {
  const navigation = useNavigation();
  const message = useMovedOnText(order);
  return (
    <PlantPage title={title} subtitle={subjectOf(order)}>
      <NotSentBanner orderId={order.id} />
      <EmptyView icon={Clock} title="This can’t be done now" message={message}>
        <Button
          look="tinted"
          label="Open the order"
          onPress={() => navigation.dispatch(StackActions.popTo('Order', {id: order.id}))}
        />
      </EmptyView>
    </PlantPage>
  );
}
