import type { Page } from 'playwright-core';

/** One state of one screen. */
export interface Scene {
  /** Starts with the screen's name, as in `list-bulk`. */
  name: string;
  /** The preview's query, as in `sample=48`. Empty opens an empty library. */
  query?: string;
  /** For a state that React reports on the console, such as a render error. */
  expectsConsoleErrors?: boolean;
  /**
   * Drives the freshly opened preview to the state, with English labels. For
   * another language, the capture switches after this resolves, so a menu
   * or a confirmation that is already open stays in English.
   */
  prepare?: (page: Page) => Promise<void>;
}
