import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {PlantPage} from '@/components/plant/PlantPage';
import {useStandingLine} from '@/components/plant/standing';
import {EmptyView} from '@/components/ui/EmptyView';
import {Button} from '@/components/ui/Buttons';
import {Clock} from '@/components/ui/icons';
import {useNow} from '@/data/useNow';
import {subjectOf} from '@/format/words';
import type {ShownOrder} from '@/sync/replay';

/** In the place of a form that the order's status does not allow. */
export function MovedOn({title, order}: {title: string; order: ShownOrder}): ReactElement {
  const navigation = useNavigation();
  const standingLine = useStandingLine();
  const message = standingLine(order, useNow());
  return (
    <PlantPage title={title} subtitle={subjectOf(order)}>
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
