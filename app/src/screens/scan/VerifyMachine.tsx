import {type Asset, type Change, mayAttend, mayDo, mayMove, type Order} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useEffect, useState} from 'react';
import {PlantPage} from '@/components/plant/PlantPage';
import type {PushedProps} from '@/components/plant/routing';
import {EmptyView, LoadState} from '@/components/ui/EmptyView';
import {ShieldCheck} from '@/components/ui/icons';
import {ConfirmSheet} from '@/components/ui/Sheet';
import {useTagLookup} from '@/data/assetHooks';
import {useOrder} from '@/data/orderHooks';
import {useSubmit} from '@/data/queueHooks';
import {useMe} from '@/data/sessionHooks';
import {statusChange} from '@/data/statusChange';
import {orderName} from '@/format/words';
import {needsReason, type Proof, proofOf} from './proof';
import {Scanner} from './Scanner';
import {TypedReasonSheet} from './TypedReasonSheet';
import {type Scan, useScanning} from './useScanning';
import {rightMachine, withPlace, wrongMachine} from './verdicts';

const TITLE = 'Verify asset';

/** Long enough to read the verdict before the order comes back. */
const VERDICT_STAYS_MS = 1400;

/** A tag that is to verify the order, once it has been moved to the machine of that tag if need be. */
interface Attempt {
  proof: Proof;
  moveTo?: Asset;
}

function VerifyOrder({order, thenStart}: {order: Order; thenStart: boolean}): ReactElement {
  const navigation = useNavigation<PushedProps<'Scan'>['navigation']>();
  const submit = useSubmit();
  const me = useMe();
  const tags = useTagLookup();
  const [moving, setMoving] = useState<Required<Attempt>>();
  const [unexplained, setUnexplained] = useState<Attempt>();

  async function verify(attempt: Attempt, reason?: string): Promise<void> {
    const {proof, moveTo} = attempt;
    setMoving(undefined);
    if (!reason && needsReason(proof, me)) {
      return setUnexplained(attempt);
    }
    const starting = thenStart && mayDo(order, me, 'start');
    const changes: Change[] = [
      ...(moveTo ? [{type: 'edit', body: {assetId: moveTo.id}} as const] : []),
      {type: 'verify', body: {...proof, reason}},
      ...(starting ? [statusChange(order, 'start')] : []),
    ];
    await scanning.accept(async () => {
      await submit(order.id, ...changes);
      return rightMachine(moveTo ?? order.asset, proof, starting);
    });
  }

  async function judge(scan: Scan, serverAsked = false): Promise<void> {
    const {texts, method} = scan;
    const right = texts.find(text => tags.proves(order, text));
    if (right !== undefined) {
      return verify({proof: proofOf(right, tags.onDevice(right) ?? order.asset, method)});
    }
    const text = texts.find(tags.onDevice) ?? texts[0] ?? '';
    const other = tags.onDevice(text);
    const move = other &&
      other.status !== 'archived' &&
      mayMove(order, me) && {
        label: 'Move the job to this machine',
        onPress: () => setMoving({proof: proofOf(text, other, method), moveTo: other}),
      };
    scanning.say(
      {...wrongMachine(order.asset, text, other), actions: move ? [move] : []},
      {refined: serverAsked},
    );
    // The warning does not wait for the network, but the server may know a tag that is brand new.
    if (!other && !serverAsked) {
      await Promise.allSettled(texts.map(tags.anywhere));
      if (!scan.outdated() && texts.some(tags.onDevice)) {
        return judge(scan, true);
      }
    }
  }

  const scanning = useScanning(judge);
  const verified = scanning.accepted && scanning.verdict !== undefined;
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
      paused={Boolean(moving ?? unexplained)}
    >
      {moving && (
        <ConfirmSheet
          title={`Move the job to ${moving.moveTo.name}?`}
          message={`It leaves ${withPlace(order.asset)}, and takes its costs${order.machineDown ? ' and “machine down”' : ''} to ${withPlace(moving.moveTo)}.`}
          confirm={{label: 'Move and verify', onPress: () => verify(moving)}}
          onClose={() => setMoving(undefined)}
        />
      )}
      {unexplained && (
        <TypedReasonSheet
          onSave={reason => verify(unexplained, reason)}
          onClose={() => setUnexplained(undefined)}
        />
      )}
    </Scanner>
  );
}

/** Checks that the person stands at the order's machine. A mismatch records nothing. */
export function VerifyMachine(props: {orderId: string; thenStart: boolean}): ReactElement {
  const {order, missing, ...fetching} = useOrder(props.orderId);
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
      ) : (
        <LoadState {...fetching} />
      )}
    </PlantPage>
  );
}
