import type {ReactElement} from 'react';
import {Banner} from '@/components/ui/Banner';
import {Smartphone} from '@/components/ui/icons';
import {useQueueCounts} from '@/data/queueHooks';
import {useOnline} from '@/data/sessionHooks';
import {useStorageAtRisk} from '@/device/storageRisk';

function RiskBanner(): ReactElement | null {
  return useStorageAtRisk() ? (
    <Banner
      tone="blue"
      icon={Smartphone}
      title="Install the app to keep unsent work"
      message="A browser may clear it; Safari does after 7 days without use. Once it is sent, choose “Add to Home Screen” or “Install” in the browser’s menu."
    />
  ) : null;
}

/** Shows while work is stuck in a browser that has not promised to keep it. */
export function InstallHint(): ReactElement | null {
  const {waiting, notSent} = useQueueCounts();
  const online = useOnline();
  return notSent > 0 || (waiting > 0 && !online) ? <RiskBanner /> : null;
}
