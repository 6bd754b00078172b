export type MenuCommand =
  | 'newLicense'
  | 'search'
  | 'copyKey'
  | 'edit'
  | 'save'
  | 'cancel'
  | 'delete'
  | 'import'
  | 'export'
  | 'settings'
  | 'lock'
  | 'selectPrevious'
  | 'selectNext';

export interface MenuCommands {
  /** Rebuilds the menu bar. `licenseMenu` titles the app's own menu. */
  setTitles(titles: Record<MenuCommand | 'licenseMenu', string>): void;
  /** Every other command is dimmed and its shortcut does nothing. */
  setEnabledCommands(commands: MenuCommand[]): void;
  subscribeToCommand(listener: (command: MenuCommand) => void): () => void;
}
