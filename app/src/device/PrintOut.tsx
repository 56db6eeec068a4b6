import type {ReactElement} from 'react';
import type {PrintFlowProps} from './printFlow';
import type {PrintOutProps} from './twinProps';

/** Null on a phone: printing is done from the web app. */
export const openPrintDialog: (() => void) | null = null;

export const usePrinting = (): boolean => false;

export function usePrintKey(_onPress?: () => void): void {}

export function PrintOut(_props: PrintOutProps): ReactElement | null {
  return null;
}

export function PrintFlow(_props: PrintFlowProps): ReactElement | null {
  return null;
}
