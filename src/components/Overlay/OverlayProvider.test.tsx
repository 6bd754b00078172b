import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Text } from 'react-native';
import { renderComponent } from '../../../test/support/renderComponent';
import { useOverlay, type Overlay } from './OverlayContext';

const confirmation = {
  title: 'Delete Brushwork?',
  message: 'Its keys go with it.',
  confirmLabel: 'Delete',
};

function renderOverlay() {
  let overlay!: Overlay;
  function Content() {
    overlay = useOverlay();
    return <Text>Content</Text>;
  }
  const rendered = renderComponent(<Content />);
  return { ...rendered, overlay };
}

test.each([
  ['Delete', true],
  ['Cancel', false],
  ['Dismiss', false],
])('pressing %s resolves a confirmation to %s', async (name, expected) => {
  const { overlay, user } = renderOverlay();
  let answer;
  act(() => void (answer = overlay.requestConfirmation(confirmation)));

  await user.press(screen.getByRole('button', { name }));

  expect(await answer).toBe(expected);
});

test('a dialog hides the content beneath it from VoiceOver', () => {
  const { overlay } = renderOverlay();

  act(() => void overlay.requestConfirmation(confirmation));

  expect(screen.queryByText('Content')).toBeNull();
});

test('a dialog takes the VoiceOver focus', () => {
  const { overlay } = renderOverlay();
  jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mockClear();

  act(() => void overlay.requestConfirmation(confirmation));

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(
    expect.anything(),
    'focus',
  );
});

test('a press outside a dialog with input leaves it open', () => {
  const { overlay } = renderOverlay();
  act(
    () =>
      void overlay.showDialog(() => <Text>Rename</Text>, { hasInput: true }),
  );

  fireEvent.press(
    screen.getByLabelText('Dismiss', { includeHiddenElements: true }),
  );

  expect(screen.getByText('Rename')).toBeOnTheScreen();
});

test('a menu item closes the menu and runs its action', async () => {
  const { overlay, user } = renderOverlay();
  const onPress = jest.fn();
  act(() => overlay.showMenu({ items: [{ label: 'Rename', onPress }] }));

  await user.press(screen.getByRole('menuitem', { name: 'Rename' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('menuitem')).toBeNull();
});

test('a toast disappears after three seconds', () => {
  const { overlay, services } = renderOverlay();
  act(() => overlay.showToast({ message: 'Key copied' }));

  act(() => services.clock.advanceTime(3000));

  expect(screen.queryByText('Key copied')).toBeNull();
});

test('a toast with an action stays longer', () => {
  const { overlay, services } = renderOverlay();
  const action = { label: 'Undo', onPress: jest.fn() };
  act(() => overlay.showToast({ message: 'Deleted', action }));

  act(() => services.clock.advanceTime(3000));

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});
