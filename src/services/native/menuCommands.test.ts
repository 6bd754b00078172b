import type { MenuCommands } from '../MenuCommands';
import { commandDefinitions } from './commandDefinitions';
import { createMenuCommands } from './menuCommands';

const mockSubscription = { remove: jest.fn() };
const mockModule = {
  setCommands: jest.fn(),
  setEnabledIds: jest.fn(),
  addListener: jest.fn().mockReturnValue(mockSubscription),
};

jest.mock('expo', () => ({ requireNativeModule: () => mockModule }));

test('sends each command with its title and shortcut', () => {
  const titles = { licenseMenu: 'Lizenz', save: 'Sichern' };

  createMenuCommands().setTitles(
    titles as Parameters<MenuCommands['setTitles']>[0],
  );

  expect(mockModule.setCommands).toHaveBeenCalledWith(
    'Lizenz',
    expect.arrayContaining([
      expect.objectContaining({ id: 'save', title: 'Sichern', key: 's' }),
    ]),
  );
});

test('sends the enabled commands', () => {
  createMenuCommands().setEnabledCommands(['lock']);

  expect(mockModule.setEnabledIds).toHaveBeenCalledWith(['lock']);
});

test('delivers the id of a chosen command', () => {
  const listener = jest.fn();
  createMenuCommands().subscribeToCommand(listener);

  mockModule.addListener.mock.lastCall[1]({ id: 'search' });

  expect(listener).toHaveBeenCalledWith('search');
});

test('removes the native listener on unsubscribing', () => {
  const unsubscribe = createMenuCommands().subscribeToCommand(jest.fn());

  unsubscribe();

  expect(mockSubscription.remove).toHaveBeenCalled();
});

test('assigns no shortcut twice', () => {
  const shortcuts = Object.values(commandDefinitions).map(
    ({ modifiers, key }) => [...modifiers, key].join('+'),
  );

  expect(new Set(shortcuts).size).toBe(shortcuts.length);
});

test.each([
  ['selectPrevious', 'multilineText'],
  ['selectNext', 'multilineText'],
  ['selectNext', 'textComposition'],
  ['cancel', 'textComposition'],
  ['delete', 'singleLineText'],
] as const)('leaves the key of %s to %s', (command, focusContext) => {
  expect(commandDefinitions[command].disabledIn).toContain(focusContext);
});
