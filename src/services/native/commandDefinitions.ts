import type { MenuCommand } from '../MenuCommands';

/** `textComposition` is an input method's unconfirmed text, as in Chinese. */
type FocusContext =
  'singleLineText' | 'multilineText' | 'textComposition' | 'systemSheet';

export interface CommandDefinition {
  /** `none` is a key command without a menu item. */
  menu: 'application' | 'file' | 'edit' | 'license' | 'none';
  /** A character, or `backspace`, `escape`, `upArrow` or `downArrow`. */
  key: string;
  modifiers: ('command' | 'shift')[];
  /** The contexts in which the key belongs to the focused control. */
  disabledIn: FocusContext[];
}

function defineMenuItem(
  menu: CommandDefinition['menu'],
  key: string,
  modifiers: CommandDefinition['modifiers'] = ['command'],
): CommandDefinition {
  return { menu, key, modifiers, disabledIn: ['systemSheet'] };
}

/** An unmodified key in the menu bar would never reach a text input. */
function defineUnmodifiedKey(
  key: string,
  disabledIn: FocusContext[],
): CommandDefinition {
  return {
    menu: 'none',
    key,
    modifiers: [],
    disabledIn: [...disabledIn, 'systemSheet'],
  };
}

/**
 * In menu order. The arrow keys stay active in a single-line input, so that
 * they move through the results while the search field has the focus.
 */
export const commandDefinitions: Record<MenuCommand, CommandDefinition> = {
  settings: defineMenuItem('application', ','),
  lock: { ...defineMenuItem('application', 'l'), disabledIn: [] },
  newLicense: defineMenuItem('file', 'n'),
  save: defineMenuItem('file', 's'),
  import: defineMenuItem('file', 'i', ['command', 'shift']),
  export: defineMenuItem('file', 'e', ['command', 'shift']),
  search: defineMenuItem('edit', 'f'),
  copyKey: defineMenuItem('license', 'c', ['command', 'shift']),
  edit: defineMenuItem('license', 'e'),
  delete: {
    ...defineMenuItem('license', 'backspace'),
    // In a text input, Command-Backspace deletes to the start of the line.
    disabledIn: [
      'singleLineText',
      'multilineText',
      'textComposition',
      'systemSheet',
    ],
  },
  cancel: defineUnmodifiedKey('escape', ['textComposition']),
  selectPrevious: defineUnmodifiedKey('upArrow', [
    'multilineText',
    'textComposition',
  ]),
  selectNext: defineUnmodifiedKey('downArrow', [
    'multilineText',
    'textComposition',
  ]),
};
