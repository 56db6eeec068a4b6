import {MUTABLE_KINDS, type Role, ROLES, type CurrentUser} from '@mmt/domain';
import {type ReactElement, useRef, useState} from 'react';
import {changeSelf} from '@/api/account/profileCalls';
import {failureText} from '@/api/ApiClient';
import {MANAGERS} from '@/components/plant/routing';
import {GlassPanel} from '@/components/ui/Glass';
import {Section} from '@/components/ui/Section';
import {showToast} from '@/components/ui/toasts';
import {Toggle} from '@/components/ui/Toggles';
import {useMe, useUserSession} from '@/data/sessionHooks';

type Muted = CurrentUser['mutedNotices'];

const CREW: readonly Role[] = ['technician', 'manager'];

/** A role is offered only the kinds that can reach it. */
const KINDS: Record<Muted[number], {label: string; roles: readonly Role[]}> = {
  assigned: {label: 'A job is assigned to me', roles: CREW},
  resolved: {label: 'My request is resolved', roles: ROLES},
  critical: {label: 'An order becomes Critical', roles: MANAGERS},
  preventive: {label: 'A preventive job is raised for me', roles: CREW},
  machine_down: {label: 'A machine is reported down', roles: MANAGERS},
  reminder: {label: 'A call is still not answered', roles: CREW},
  new_request: {label: 'Any request is raised', roles: MANAGERS},
  handover: {label: 'A job is handed over', roles: CREW},
  reopened: {label: 'My job is reopened', roles: CREW},
  cancelled: {label: 'My job is cancelled', roles: CREW},
  comment: {label: 'Someone comments on my order', roles: ROLES},
};

export function NotificationToggles(): ReactElement {
  const {client, cacheSync} = useUserSession();
  const me = useMe();
  // A switch moves at once, and moves back if the server does not take it.
  const [wanted, setWanted] = useState<Muted>();
  const muted = wanted ?? me.mutedNotices;
  // Each save holds the whole list, so they go one after another.
  const saving = useRef(Promise.resolve());

  function save(mutedNotices: Muted): void {
    setWanted(mutedNotices);
    saving.current = saving.current
      .then(async () => cacheSync.takeProfile(await changeSelf(client, {mutedNotices})))
      .catch(error => showToast({tone: 'error', title: 'Not saved', message: failureText(error)}))
      .finally(() => setWanted(latest => (latest === mutedNotices ? undefined : latest)));
  }

  return (
    <Section title="Notify me when">
      <GlassPanel gap="xs">
        {MUTABLE_KINDS.filter(kind => KINDS[kind].roles.includes(me.role)).map(kind => (
          <Toggle
            key={kind}
            label={KINDS[kind].label}
            value={!muted.includes(kind)}
            onChange={on => save(on ? muted.filter(each => each !== kind) : [...muted, kind])}
          />
        ))}
      </GlassPanel>
    </Section>
  );
}
