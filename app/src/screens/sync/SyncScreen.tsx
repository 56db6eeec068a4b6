import type {ReactElement} from 'react';
import {PlantPage} from '../../components/plant/PlantPage';
import {Banner} from '../../components/ui/Banner';
import {Blank} from '../../components/ui/Blank';
import {Button} from '../../components/ui/Buttons';
import {CircleCheck, WifiOff} from '../../components/ui/glyphs';
import {PagedList} from '../../components/ui/PagedList';
import {needsAttention, useQueued} from '../../data/queueHooks';
import {useAttempt} from '../../data/useAttempt';
import {useOnline, useWorkspace} from '../../data/workspaceHooks';
import {QueuedPanel} from './components/QueuedPanel';

export function SyncScreen(): ReactElement {
  const workspace = useWorkspace();
  const online = useOnline();
  const {busy, run} = useAttempt();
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
            glyph={WifiOff}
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
            onPress={() => run('Could not sync', () => workspace.syncNow())}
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
          <Blank
            glyph={CircleCheck}
            tone="green"
            title="Everything is sent"
            message="Nothing is waiting on this device."
          />
        }
      />
    </PlantPage>
  );
}
