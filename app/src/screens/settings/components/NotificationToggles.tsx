import {
  MUTABLE_KINDS,
  NOTIFICATION_KINDS,
  type NotificationKind,
  type Role,
  ROLES,
} from '@mmt/domain';
import {type ReactElement, useRef, useState} from 'react';
import {MANAGERS} from '@/components/plant/routing';
import {GlassPanel} from '@/components/ui/Glass';
import {Section} from '@/components/ui/Section';
import {showToast} from '@/components/ui/toasts';
import {Segments, Toggle} from '@/components/ui/Toggles';
import {useChangeProfile} from '@/data/accountHooks';
import {failureText} from '@/data/failures';
import {useCanBeMailed} from '@/data/notificationHooks';
import {useMe} from '@/data/sessionHooks';

const CREW: readonly Role[] = ['technician', 'manager'];

/** A role is offered only the kinds that can reach it. */
const KINDS: Record<NotificationKind, {label: string; roles: readonly Role[]}> = {
  machine_down: {label: 'A machine is reported down', roles: CREW},
  critical: {label: 'An order becomes Critical', roles: CREW},
  reminder: {label: 'A call is still not answered', roles: CREW},
  new_request: {label: 'Any request is raised', roles: MANAGERS},
  assigned: {label: 'A job is assigned to me', roles: CREW},
  preventive: {label: 'A preventive job is raised for me', roles: CREW},
  handover: {label: 'A job is handed over', roles: CREW},
  resolved: {label: 'My request is resolved', roles: ROLES},
  reopened: {label: 'My job is reopened', roles: CREW},
  cancelled: {label: 'My order is cancelled', roles: ROLES},
  comment: {label: 'Someone comments on my order', roles: ROLES},
  late_entry: {label: 'A late entry is sent to me', roles: MANAGERS},
};

const WAYS = [
  {value: 'app', label: 'In the app'},
  {value: 'mail', label: 'By mail'},
] as const;

interface KindSwitchesProps {
  kinds: readonly NotificationKind[];
  saved: NotificationKind[];
  save(on: NotificationKind[]): Promise<unknown>;
}

function KindSwitches({kinds, saved, save}: KindSwitchesProps): ReactElement[] {
  const {role, settings} = useMe();
  // A switch moves at once, and moves back if the server does not take it.
  const [wanted, setWanted] = useState<NotificationKind[]>();
  const chosen = wanted ?? saved;
  // Each save holds the whole list, so they go one after another.
  const saving = useRef<Promise<unknown>>(Promise.resolve());

  function choose(next: NotificationKind[]): void {
    setWanted(next);
    saving.current = saving.current
      .then(() => save(next))
      .catch(error => showToast({tone: 'error', title: 'Not saved', message: failureText(error)}))
      .finally(() => setWanted(latest => (latest === next ? undefined : latest)));
  }

  return kinds
    .filter(kind => KINDS[kind].roles.includes(role))
    .filter(kind => kind !== 'handover' || settings.techniciansTakeWork)
    .filter(kind => kind !== 'reminder' || settings.remindAfterMinutes > 0)
    .map(kind => (
      <Toggle
        key={kind}
        label={KINDS[kind].label}
        value={chosen.includes(kind)}
        onChange={on => choose(on ? [...chosen, kind] : chosen.filter(each => each !== kind))}
      />
    ));
}

export function NotificationToggles(): ReactElement {
  const {mutedNotices, mailedNotices} = useMe();
  const changeProfile = useChangeProfile();
  const canBeMailed = useCanBeMailed();
  const [way, setWay] = useState<'app' | 'mail'>('app');
  return (
    <Section title="Notify me when">
      <GlassPanel gap="xs">
        {canBeMailed && (
          <Segments<typeof way> label="Where" choices={WAYS} value={way} onChange={setWay} />
        )}
        {canBeMailed && way === 'mail' ? (
          <KindSwitches
            key="mail"
            kinds={NOTIFICATION_KINDS}
            saved={mailedNotices}
            save={on => changeProfile({mailedNotices: on})}
          />
        ) : (
          <KindSwitches
            key="app"
            kinds={MUTABLE_KINDS}
            saved={MUTABLE_KINDS.filter(kind => !mutedNotices.includes(kind))}
            save={on =>
              changeProfile({mutedNotices: MUTABLE_KINDS.filter(kind => !on.includes(kind))})
            }
          />
        )}
      </GlassPanel>
    </Section>
  );
}
