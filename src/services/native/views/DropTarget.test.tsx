import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { DropTarget } from './DropTarget';

jest.mock('expo', () => ({ requireNativeView: (name: string) => name }));

const file = { path: '/tmp/1', fileName: 'key.lic' };

function renderDropTarget() {
  const handlers = {
    onDragOverChange: jest.fn(),
    onDrop: jest.fn(),
    onError: jest.fn(),
  };
  render(
    <DropTarget maxSizeBytes={50} testID="target" {...handlers}>
      <Text>Key</Text>
    </DropTarget>,
  );
  return { ...handlers, nativeProps: screen.getByTestId('target').props };
}

test('passes the size limit to the native view', () => {
  expect(renderDropTarget().nativeProps.maxSizeBytes).toBe(50);
});

test('reports a drag over the view', () => {
  const { nativeProps, onDragOverChange } = renderDropTarget();

  nativeProps.onDragOverChange({ nativeEvent: { isDragOver: true } });

  expect(onDragOverChange).toHaveBeenCalledWith(true);
});

test.each([
  ['every item loads', [file], 0, [[[file]]], 0],
  ['one item fails', [file], 1, [[[file]]], 1],
  ['every item fails', [], 2, [], 1],
])(
  'reports a drop in which %s',
  (_title, files, failureCount, expectedDropCalls, expectedErrorCount) => {
    const { nativeProps, onDrop, onError } = renderDropTarget();

    nativeProps.onItemsLoad({ nativeEvent: { files, failureCount } });

    expect(onDrop.mock.calls).toEqual(expectedDropCalls);
    expect(onError).toHaveBeenCalledTimes(expectedErrorCount);
  },
);
