import { useDeferredValue, type ReactNode } from 'react';

/** Parts that lie below a screen's first view, drawn straight after it so that it need not wait for them. */
export const BelowFold = ({ children }: { children: ReactNode }) => useDeferredValue(true, false) && children;
