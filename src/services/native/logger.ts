import type { Logger } from '../Logger';

/** React Native forwards console.error to the system log, in release too. */
export const logger: Logger = {
  logError: entry => console.error(JSON.stringify(entry)),
};
