import {canTakeWork, isActive, type NotificationKind, stands, UNNUMBERED} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Receipt} from '@/components/plant/Receipt';
import {Banner} from '@/components/ui/Banner';
import {Button} from '@/components/ui/Buttons';
import {MessageSquare, Users} from '@/components/ui/icons';
import {useRecordLookup} from '@/data/copyHooks';
import {useHasDraft} from '@/data/draftHooks';
import {useHoldup} from '@/data/queueHooks';
import {useMe, useOnline} from '@/data/sessionHooks';
import {useDebouncedValue} from '@/data/useDebouncedValue';
import {listed} from '@/format/words';
import type {ShownOrder} from '@/data/orderHooks';
import {useOrderNotifications} from '@/screens/inbox/useOrderNotifications';
import {useOrderNames} from '@/screens/orders/useOrderNames';
import {NotSentBanner} from './NotSentBanner';
import {OrderLink} from './OrderLink';
import {StatusNews} from './StatusNews';

/** Notifications whose words would otherwise be far down the page, or not on it. */
const MESSAGE_NAMES: Partial<Record<NotificationKind, string>> = {
  comment: 'New comment',
  late_entry: 'Late entry',
};

const MOST_MESSAGES = 2;

/** On a good connection a request has its number before this, and the notice never flashes up. */
const UNSENT_AFTER_MS = 1000;

/** What stays pinned at the top of an order. */
export function OrderNews({order}: {order: ShownOrder}): ReactElement {
  const navigation = useNavigation();
  const online = useOnline();
  const holdup = useHoldup();
  const waited = useDebouncedValue(true, UNSENT_AFTER_MS, false);
  const me = useMe();
  const userOf = useRecordLookup('users');
  const gone = order.assigneeIds.filter(id => {
    const user = userOf(id);
    return user && 'role' in user && !canTakeWork(user);
  });
  const begun = useHasDraft('resolve', order.id);
  const nameOf = useOrderNames(order);
  const messages = useOrderNotifications(order.id).filter(({kind}) => kind in MESSAGE_NAMES);
  const sending = order.number === UNNUMBERED && online && !waited;
  const awaited = stands(order, me, 'requester') && !stands(order, me, 'assignee');
  // Anyone else needs to know only that someone is coming, or that this order lives on in another.
  const informs =
    awaited || order.duplicateOf || (order.answeredAt && order.status !== 'in_progress');
  return (
    <>
      {informs && !sending && (
        <Receipt order={order} note={order.number === UNNUMBERED ? holdup : undefined} />
      )}
      {order.duplicateOfId && me.role !== 'requester' && (
        <OrderLink id={order.duplicateOfId} relation="Duplicate of" />
      )}
      <NotSentBanner orderId={order.id} />
      {begun && !isActive(order.status) && (
        <Banner tone="amber" title="You began a resolution that was not sent">
          <Button
            look="white"
            label="Open it"
            onPress={() => navigation.navigate('Resolve', {id: order.id})}
          />
        </Banner>
      )}
      <StatusNews order={order} />
      {messages.slice(0, MOST_MESSAGES).map(({id, kind, byUserId, byName, text}) => (
        <Banner
          key={id}
          tone="blue"
          icon={MessageSquare}
          title={`${MESSAGE_NAMES[kind]} from ${byName ?? nameOf(byUserId ?? '')}`}
          message={text}
        />
      ))}
      {gone.length > 0 && isActive(order.status) && (
        <Banner
          tone="amber"
          icon={Users}
          title="Needs reassigning"
          message={`${listed(gone.map(nameOf))} can no longer take work.`}
        />
      )}
    </>
  );
}
