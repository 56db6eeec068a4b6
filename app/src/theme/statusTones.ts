import type {AssetStatus, Priority, Status} from '@mmt/domain';
import type {Tone} from './tokens';

export const STATUS_TONES: Record<Status, Tone> = {
  open: 'grey',
  assigned: 'violet',
  in_progress: 'blue',
  on_hold: 'amber',
  resolved: 'green',
  closed: 'grey',
  cancelled: 'grey',
};

export const PRIORITY_TONES: Record<Priority, Tone> = {
  low: 'lime',
  medium: 'yellow',
  high: 'red',
  critical: 'alarm',
};

export const ASSET_TONES: Record<AssetStatus, Tone> = {
  running: 'green',
  down: 'alarm',
  archived: 'grey',
};
