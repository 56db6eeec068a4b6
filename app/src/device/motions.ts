import type {ViewProps} from 'react-native';

/** How each kind of thing appears: the offset or opacity that it starts from. */
export const ENTRANCES = {
  rise: {offset: 400, opacity: 1},
  settle: {offset: 16, opacity: 1},
  drop: {offset: -120, opacity: 1},
  fade: {offset: 0, opacity: 0},
};

export const ENTRANCE_MS = 240;
export const SHIMMER = {opacity: 0.45, ms: 700};

export interface AnimatedViewProps extends ViewProps {
  motion: keyof typeof ENTRANCES | 'shimmer';
}
