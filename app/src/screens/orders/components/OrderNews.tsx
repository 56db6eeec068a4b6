import {canTakeWork, isActive, type NotificationKind, UNNUMBERED} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Banner} from '@/components/ui/Banner';
import {Button} from '@/components/ui/Buttons';
import {CloudOff, MessageSquare, Users} from '@/components/ui/icons';
import {useUsers, useNameOf} from '@/data/directoryHooks';
import {useQueued} from '@/data/queueHooks';
import {useDebouncedValue} from '@/data/useDebouncedValue';
import {useOnline, useStoreSelector} from '@/data/sessionHooks';
import {listed} from '@/format/words';
import {changeTitle} from '@/sync/changeWords';
import type {ShownOrder} from '@/sync/replay';
import {useOrderNotifications} from '@/screens/inbox/useOrderNotifications';
import {StatusNews} from './StatusNews';

/** Notifications whose words would otherwise be far down the page, or not on it. */
const MESSAGE_NAMES: Partial<Record<NotificationKind, string>> = {
  comment: 'New comment',
  late_entry: 'Late entry',
};

const MOST_MESSAGES = 2;

/** On a good connection a request has its number before this, and the notice never flashes up. */
const UNSENT_AFTER_MS = 1000;

function Unsent({machineDown}: {machineDown: boolean}): ReactElement {
  return (
    <Banner
      tone="amber"
      icon={CloudOff}
      title={machineDown ? 'Maintenance has not been told yet' : 'Saved on this device'}
      message={`It is sent as soon as there is a connection.${machineDown ? ' If it can’t wait, call them now.' : ''}`}
    />
  );
}

/** What stays pinned at the top of an order. */
export function OrderNews({order}: {order: ShownOrder}): ReactElement {
  const navigation = useNavigation();
  const online = useOnline();
  const waited = useDebouncedValue(true, UNSENT_AFTER_MS, false);
  const refused = useQueued(order.id).filter(
    entry => entry.state === 'refused' && !entry.blockedBy,
  );
  const gone = useUsers().members.filter(
    member => order.assigneeIds.includes(member.id) && !canTakeWork(member),
  );
  const begun = useStoreSelector(state => Boolean(state.drafts[`resolve:${order.id}`]));
  const nameOf = useNameOf();
  const messages = useOrderNotifications(order.id).filter(({kind}) => kind in MESSAGE_NAMES);
  const latest = refused.at(-1);
  return (
    <>
      {order.number === UNNUMBERED && (waited || !online) && (
        <Unsent machineDown={order.machineDown} />
      )}
      {latest && (
        <Banner
          tone="red"
          title={`Not sent: ${listed(refused.map(entry => changeTitle(entry.change)))}`}
          message={latest.reason}
        >
          <Button look="white" label="Review" onPress={() => navigation.navigate('Sync')} />
        </Banner>
      )}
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
      {messages.slice(0, MOST_MESSAGES).map(({id, kind, byUserId, text}) => (
        <Banner
          key={id}
          tone="blue"
          icon={MessageSquare}
          title={`${MESSAGE_NAMES[kind]} from ${nameOf(byUserId ?? '')}`}
          message={text}
        />
      ))}
      {gone.length > 0 && isActive(order.status) && (
        <Banner
          tone="amber"
          icon={Users}
          title="Needs reassigning"
          message={`${listed(gone.map(member => member.name))} can no longer take work.`}
        />
      )}
    </>
  );
}
