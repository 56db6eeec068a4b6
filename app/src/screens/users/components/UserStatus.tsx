import {type Invite, isOnShift, type UserRecord} from '@mmt/domain';
import type {ReactElement} from 'react';
import {Clock, TriangleAlert} from '@/components/ui/icons';
import {Pill} from '@/components/ui/Pill';
import {useMe} from '@/data/sessionHooks';
import {useNow} from '@/data/useNow';

/** A row of the list of users. */
export type UserOrInvite = UserRecord | Invite;

export const isMember = (user: UserOrInvite): user is UserRecord => 'active' in user;

export function UserStatus({user}: {user: UserOrInvite}): ReactElement {
  const {techniciansTakeWork} = useMe().settings;
  const now = useNow();
  if (!isMember(user)) {
    return user.mail === 'failed' ? (
      <Pill label="Mail failed" tone="red" icon={TriangleAlert} />
    ) : (
      <Pill label="Pending" tone="amber" />
    );
  }
  if (!user.active) {
    return <Pill label="Deactivated" tone="grey" />;
  }
  return techniciansTakeWork && isOnShift(user, now) ? (
    <Pill label="On shift" tone="blue" icon={Clock} />
  ) : (
    <Pill label="Active" tone="green" />
  );
}
