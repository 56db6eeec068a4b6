import type {PropsWithChildren, ReactNode} from 'react';

/** The wall board is a page of the web app only. */
export const BoardGate = ({children}: PropsWithChildren): ReactNode => children;
