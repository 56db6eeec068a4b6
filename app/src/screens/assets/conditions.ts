import type {Asset, Condition} from '@mmt/domain';
import type {IconShape} from '@/components/ui/AppIcon';
import {
  Archive,
  CircleAlert,
  CircleCheck,
  CirclePause,
  TriangleAlert,
  Wrench,
} from '@/components/ui/icons';
import {ageText, whenText} from '@/format/dates';
import {progressText} from '@/format/progress';
import {ASSET_TONES} from '@/theme/statusTones';
import type {Tone} from '@/theme/tokens';

export const CONDITIONS: Record<Condition, {label: string; tone: Tone; icon: IconShape}> = {
  archived: {label: 'Archived', tone: ASSET_TONES.archived, icon: Archive},
  down: {label: 'Down', tone: ASSET_TONES.down, icon: TriangleAlert},
  working: {label: 'Being worked on', tone: 'blue', icon: Wrench},
  paused: {label: 'Work on hold', tone: 'violet', icon: CirclePause},
  reported: {label: 'Problem reported', tone: 'yellow', icon: CircleAlert},
  running: {label: 'Running', tone: ASSET_TONES.running, icon: CircleCheck},
};

/** What a machine's condition means, in a line or two. */
export function conditionLines(asset: Asset, now: string): string[] {
  const {status, downSince, work, progress} = asset;
  if (status === 'archived') {
    return ['It is out of use and takes no new requests.'];
  }
  const since = (at: string): string => `Since ${whenText(at, now)} (${ageText(at, now)}).`;
  const report = progress ?? work;
  const stage = report ? [progressText(report, now)] : [];
  if (status === 'down') {
    const otherJob = work?.stage === 'in_progress' && report?.stage !== 'in_progress';
    return [
      ...(downSince ? [since(downSince)] : []),
      ...stage,
      ...(otherJob ? ['Someone is working on another job here.'] : []),
    ];
  }
  return [...(work ? [since(work.since)] : stage), 'No one has reported it as stopped.'];
}
