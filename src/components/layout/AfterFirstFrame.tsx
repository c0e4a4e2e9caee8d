import { useDeferredValue, type ReactNode } from 'react';

interface AfterFirstFrameProps {
  children: ReactNode;
}

/** Renders `children` once the rest of the screen is shown. Use it for content that starts out of view, or that loads later anyway. */
export function AfterFirstFrame({ children }: AfterFirstFrameProps): ReactNode {
  return useDeferredValue(true, false) && children;
}
