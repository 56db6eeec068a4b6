import {stands, takesWork} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useReducer, useState} from 'react';
import {UnsavedForms} from '@/components/plant/unsaved';
import {EmptyView, LoadFailed} from '@/components/ui/EmptyView';
import {Button} from '@/components/ui/Buttons';
import {CircleAlert, Search, Users} from '@/components/ui/icons';
import {SkeletonCards} from '@/components/ui/SkeletonCards';
import {useOrder} from '@/data/orderHooks';
import {isUnsentRequest, useQueued} from '@/data/queueHooks';
import type {Fetching} from '@/data/fetchingOf';
import {OFF_THE_ORDER} from '@/data/failures';
import type {ShownOrder} from '@/data/orderHooks';
import {useMe} from '@/data/sessionHooks';
import {NotSentBanner} from './NotSentBanner';
import {OrderFrame} from './OrderFrame';

interface WithOrderProps {
  id: string;
  title: string;
  /** Draws as soon as the order's list row is known, without waiting for the rest. */
  early?: boolean;
  /** Given, it is a pane beside a list. */
  onClose?(): void;
  children(order: ShownOrder, fetching: Fetching): ReactElement;
}

function UnsentRequest({reason}: {reason?: string}): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyView
      icon={CircleAlert}
      tone="red"
      title="Maintenance has not been told"
      message={`This request was not sent. ${reason}`}
    >
      <Button label="Review it" onPress={() => navigation.navigate('Sync')} />
    </EmptyView>
  );
}

/** `last` is the order as this page last showed it, if it did. */
function Unavailable({last}: {last?: ShownOrder}): ReactElement {
  const me = useMe();
  const unknown =
    takesWork(me) && me.role === 'technician'
      ? 'If you were called to it, someone else has it now or it was withdrawn.'
      : 'It does not exist, or it is not one of yours.';
  return last && stands(last, me, 'taker') ? (
    <EmptyView
      icon={Users}
      title="This job is no longer on offer"
      message="Someone else has it now, or it was withdrawn."
    />
  ) : (
    <EmptyView
      icon={Search}
      title="This order isn’t available"
      message={last?.number ? OFF_THE_ORDER : unknown}
    />
  );
}

/** The loading, error and not-found states of every screen that is about one order. */
export function WithOrder({id, title, early, onClose, children}: WithOrderProps): ReactElement {
  const {order, missing, ...fetching} = useOrder(id);
  const unsent = useQueued(id).find(isUnsentRequest);
  const [unsavedForms, countForm] = useReducer((count: number, by: number) => count + by, 0);
  const [last, setLast] = useState(order);
  if (order && order !== last) {
    setLast(order);
  }
  // An order that is taken from someone stays until they have saved what they were typing.
  const shown = order ?? (unsavedForms > 0 ? last : undefined);
  if (shown && (shown.whole || early)) {
    return <UnsavedForms value={countForm}>{children(shown, fetching)}</UnsavedForms>;
  }
  return (
    <OrderFrame title={title} onClose={onClose}>
      {!unsent && <NotSentBanner orderId={id} />}
      {unsent ? (
        <UnsentRequest reason={unsent.reason} />
      ) : missing ? (
        <Unavailable last={last} />
      ) : (
        <NotYetHere {...fetching} />
      )}
    </OrderFrame>
  );
}

export function NotYetHere({error, refresh}: Fetching): ReactElement {
  return error ? <LoadFailed message={error} onRetry={refresh} /> : <SkeletonCards count={2} />;
}
