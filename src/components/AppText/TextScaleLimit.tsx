import { createContext, type ReactNode } from 'react';

const CONTENT_MAX_SCALE = 2;
const BAR_MAX_SCALE = 1.3;

export const MaxTextScaleContext = createContext(CONTENT_MAX_SCALE);

interface TextScaleLimitProps {
  children: ReactNode;
}

/** Limits Dynamic Type in a bar that does not scroll, as iOS does in its own. */
export function TextScaleLimit({ children }: TextScaleLimitProps) {
  return (
    <MaxTextScaleContext value={BAR_MAX_SCALE}>{children}</MaxTextScaleContext>
  );
}
