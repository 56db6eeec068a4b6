import {type ReactElement, useEffect, useState} from 'react';
import {AsyncButton} from '@/components/plant/AsyncButton';
import {InstallHint} from '@/components/plant/InstallHint';
import {PlantPage} from '@/components/plant/PlantPage';
import {Banner} from '@/components/ui/Banner';
import {EmptyView} from '@/components/ui/EmptyView';
import {CircleCheck, WifiOff} from '@/components/ui/icons';
import {PagedList} from '@/components/ui/PagedList';
import {afterPause} from '@/components/ui/tapGuard';
import {needsAttention, useQueued} from '@/data/queueHooks';
import {useOnline, useSyncNow} from '@/data/sessionHooks';
import {QueuedPanel} from './components/QueuedPanel';
import {RemedyButtons} from './components/RemedyButtons';

/** Longer than the gap in a double tap, even in gloves. */
const SETTLE_MS = 800;

/** True for a moment after a card has gone, and the next has slid into its place. */
function useJustShrunk(count: number): boolean {
  const [most, setMost] = useState(count);
  if (count > most) {
    setMost(count);
  }
  useEffect(() => afterPause(SETTLE_MS, () => setMost(count)), [count]);
  return count < most;
}

export function SyncScreen(): ReactElement {
  const syncNow = useSyncNow();
  const online = useOnline();
  const entries = useQueued();
  const notSent = entries.filter(needsAttention);
  const waiting = entries.filter(entry => entry.state === 'waiting');
  const moved = useJustShrunk(notSent.length);
  return (
    <PlantPage
      narrow
      title="Sync"
      subtitle={`${waiting.length} waiting · ${notSent.length} not sent`}
      scroll={false}
      strip={
        <>
          {!online && (
            <Banner
              tone="amber"
              icon={WifiOff}
              title="Offline"
              message="What you do is kept on this device, and sent when the server can be reached."
            />
          )}
          <InstallHint />
        </>
      }
      actions={
        (!online || waiting.length > 0) && (
          <AsyncButton
            look="white"
            label="Try now"

            failedTitle="Could not sync"
            onPress={syncNow}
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
          >
            {entry.state !== 'waiting' && <RemedyButtons entry={entry} disabled={moved} />}
          </QueuedPanel>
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
