import { createContext } from 'react';

/** True beneath the lock screen, where content stays mounted but hidden. */
export const ConcealmentContext = createContext(false);
