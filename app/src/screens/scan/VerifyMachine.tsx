import {actionsFor, type Change, mayAttend, type Order} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useEffect} from 'react';
import {PlantPage} from '@/components/plant/PlantPage';
import type {PushedProps} from '@/components/plant/routing';
import {EmptyView, LoadFailed} from '@/components/ui/EmptyView';
import {ShieldCheck} from '@/components/ui/icons';
import {SkeletonCards} from '@/components/ui/SkeletonCards';
import {useTagLookup} from '@/data/assetHooks';
import {useOrder} from '@/data/orderHooks';
import {statusChange} from '@/data/statusChange';
import {useMe, useUserSession} from '@/data/sessionHooks';
import {orderName} from '@/format/words';
import {assetScannedFor} from '@/sync/lookups';
import {Scanner} from './Scanner';
import {type Scan, useScanning} from './useScanning';
import {withTag, wrongMachine} from './verdicts';

const TITLE = 'Verify asset';

/** Long enough to read the verdict before the order comes back. */
const VERDICT_STAYS_MS = 1400;

function VerifyOrder({order, thenStart}: {order: Order; thenStart: boolean}): ReactElement {
  const navigation = useNavigation<PushedProps<'Scan'>['navigation']>();
  const {queue, store} = useUserSession();
  const me = useMe();
  const lookUp = useTagLookup();

  async function verify(scan: Scan, tag: string): Promise<void> {
    scan.accept();
    const changes: Change[] = [{type: 'verify', body: {tag, method: scan.method}}];
    const starting = thenStart && actionsFor(order, me).includes('start');
    if (starting) {
      changes.push(statusChange(order, 'start'));
    }
    await queue.submit(order.id, ...changes);
    const title = starting ? 'Verified and started' : 'Verified';
    scan.say({tone: 'right', title, message: `This is ${withTag(order.asset)}.`});
  }

  async function judge(scan: Scan, serverAsked = false): Promise<void> {
    const right = scan.texts.find(
      text => assetScannedFor(store.getState(), order, text)?.id === order.assetId,
    );
    if (right !== undefined) {
      return verify(scan, right);
    }
    const [text = ''] = scan.texts;
    const other = scan.texts.map(scan.held).find(Boolean);
    scan.say(wrongMachine(order.asset, text, other));
    // The warning does not wait for the network, but the server may know a tag that is brand new.
    if (!other && !serverAsked) {
      await Promise.allSettled(scan.texts.map(lookUp));
      if (!scan.outdated() && scan.texts.some(scan.held)) {
        return judge(scan, true);
      }
    }
  }

  const scanning = useScanning(judge);
  const verified = scanning.verdict?.tone === 'right';
  useEffect(() => {
    if (verified) {
      const timer = setTimeout(() => navigation.popTo('Order', {id: order.id}), VERDICT_STAYS_MS);
      return () => clearTimeout(timer);
    }
  }, [verified, navigation, order.id]);

  const {location} = order.asset;
  return (
    <Scanner
      title={TITLE}
      subtitle={`${orderName(order)} ${order.title}`}
      instruction={`Scan the tag on ${order.asset.name}${location ? `, ${location}` : ''}`}
      submitLabel="Verify"
      scanning={scanning}
    />
  );
}

/** Checks that the person stands at the order's machine. A mismatch records nothing. */
export function VerifyMachine(props: {orderId: string; thenStart: boolean}): ReactElement {
  const {order, loading, missing, error, refresh} = useOrder(props.orderId);
  const me = useMe();
  if (order && mayAttend(order, me)) {
    return <VerifyOrder order={order} thenStart={props.thenStart} />;
  }
  return (
    <PlantPage title={TITLE}>
      {order || missing ? (
        <EmptyView
          icon={ShieldCheck}
          title="Nothing to verify"
          message="An assignee or a manager can verify the machine while its order is active."
        />
      ) : loading ? (
        <SkeletonCards count={1} />
      ) : (
        <LoadFailed message={error} onRetry={refresh} />
      )}
    </PlantPage>
  );
}
