import type {ReactElement} from 'react';
import {PlantPage} from '@/components/plant/PlantPage';
import {Banner} from '@/components/ui/Banner';
import {EmptyView} from '@/components/ui/EmptyView';
import {Button} from '@/components/ui/Buttons';
import {CircleCheck, WifiOff} from '@/components/ui/icons';
import {PagedList} from '@/components/ui/PagedList';
import {needsAttention, useQueued} from '@/data/queueHooks';
import {useAsyncAction} from '@/data/useAsyncAction';
import {useOnline, useUserSession} from '@/data/sessionHooks';
import {QueuedPanel} from './components/QueuedPanel';

export function SyncScreen(): ReactElement {
  const session = useUserSession();
  const online = useOnline();
  const {busy, run} = useAsyncAction();
  const entries = useQueued();
  const notSent = entries.filter(needsAttention);
  const waiting = entries.filter(entry => entry.state === 'waiting');
  return (
    <PlantPage
      narrow
      title="Sync"
      subtitle={`${waiting.length} waiting · ${notSent.length} not sent`}
      scroll={false}
      strip={
        !online && (
          <Banner
            tone="amber"
            icon={WifiOff}
            title="Offline"
            message="What you do is kept on this device, and sent when the server can be reached."
          />
        )
      }
      actions={
        (!online || waiting.length > 0) && (
          <Button
            look="white"
            label="Try now"
            busy={busy}
            onPress={() => run('Could not sync', () => session.syncNow())}
          />
        )
      }
    >
      <PagedList
        items={[...notSent, ...waiting]}
        card={entry => (
          <QueuedPanel
            key={entry.id}
            entry={entry}
            followers={entries.filter(each => each.blockedBy === entry.id)}
          />
        )}
        empty={
          <EmptyView
            icon={CircleCheck}
            tone="green"
            title="Everything is sent"
            message="Nothing is waiting on this device."
          />
        }
      />
    </PlantPage>
  );
}
