import { createContext } from 'react';

/** Reports typing, which raises no touch event, to the auto-lock. */
export const ActivityContext = createContext<() => void>(() => {});
