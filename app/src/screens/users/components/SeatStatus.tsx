import {type Invite, isOnShift, type UserRecord} from '@mmt/domain';
import type {ReactElement} from 'react';
import {Clock, TriangleAlert} from '@/components/ui/icons';
import {Pill} from '@/components/ui/Pill';
import {useMe} from '@/data/sessionHooks';
import {useNow} from '@/data/useNow';

/** A row of the list of users. */
export type Seat = UserRecord | Invite;

export const joined = (seat: Seat): seat is UserRecord => 'active' in seat;

export function SeatStatus({seat}: {seat: Seat}): ReactElement {
  const {techniciansTakeWork} = useMe().settings;
  const now = useNow();
  if (!joined(seat)) {
    return seat.mail === 'failed' ? (
      <Pill label="Mail failed" tone="red" icon={TriangleAlert} />
    ) : (
      <Pill label="Pending" tone="amber" />
    );
  }
  if (!seat.active) {
    return <Pill label="Deactivated" tone="grey" />;
  }
  return techniciansTakeWork && isOnShift(seat, now) ? (
    <Pill label="On shift" tone="blue" icon={Clock} />
  ) : (
    <Pill label="Active" tone="green" />
  );
}
