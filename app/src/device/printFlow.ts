import type {ReactNode} from 'react';

export interface PrintFlowProps {
  /** At the foot of every page, beside its number. */
  footer: string;
  children: ReactNode;
}
