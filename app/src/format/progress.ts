import type {Progress, Stage} from '@mmt/domain';
import {whenText} from './dates';

const STAGE_WORDS: Record<Stage, string> = {
  open: 'No one has seen it yet. It was reported',
  seen: 'Maintenance has known of it since',
  assigned: 'It is assigned to a technician, since',
  answered: 'A technician is on the way, since',
  in_progress: 'It is being worked on, since',
  on_hold: 'The work is on hold, since',
  resolved: 'It was resolved',
  closed: 'It was resolved, and closed',
  cancelled: 'That report was cancelled',
};

/** How far someone else's report has got, and since when. */
export const progressText = ({stage, since}: Progress, now: string): string =>
  `${STAGE_WORDS[stage]} ${whenText(since, now)}.`;
