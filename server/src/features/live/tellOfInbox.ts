import type {Engine} from '@/db/engine';
import {readOrg} from '@/db/orgContext';
import {notificationsUpTo} from '@/features/notifications/inbox';
import {inboxMarkOf} from '@/features/sync/readChanges';
import type {Subscriber} from './Subscriber';

/** Tells one user's sockets that their inbox changed, and of the notification at `position`. */
export async function tellOfInbox(
  engine: Engine,
  own: Subscriber[],
  position?: number,
): Promise<void> {
  const caller = own[0]?.caller;
  if (!caller?.org) {
    return;
  }
  const [[found], mark] = await readOrg(engine, caller.org, org =>
    Promise.all([
      position === undefined ? [] : notificationsUpTo(org, caller, position, 1),
      inboxMarkOf(org, caller.id),
    ]),
  );
  for (const subscriber of own) {
    if (found && found.position === position) {
      subscriber.send({type: 'notice', notice: found.notification});
    }
    if (subscriber.syncs) {
      subscriber.send({type: 'inbox', mark});
    }
  }
}
