import {marksSeen, type OrderRow} from '@mmt/domain';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useSubmit} from '@/data/queueHooks';
import {useMe} from '@/data/sessionHooks';
import {useForeground} from '@/device/camera/useForeground';

/** Tells a requester that someone has looked, and so never from a page that no one is looking at. */
export function useMarkSeen(order: OrderRow): void {
  const submit = useSubmit();
  const due = [marksSeen(order, useMe()), useIsFocused(), useForeground()].every(Boolean);
  const sent = useRef(false);
  useEffect(() => {
    if (due && !sent.current) {
      sent.current = true;
      submit(order.id, {type: 'seen', body: {}}).catch(() => undefined);
    }
  }, [due, submit, order.id]);
}
