import { render, screen } from '@testing-library/react-native';
import { toFileUri } from '../fileUri';
import { PdfViewer } from './PdfViewer';

jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/caches' }, unlink: jest.fn() },
}));

const PATH = '/Library/Application Support/Keyfolio/assets/1.asset';

function renderPdfViewer() {
  const onError = jest.fn();
  render(<PdfViewer uri={toFileUri(PATH)} onError={onError} />);
  const nativeView = screen.root.find(
    node => typeof node.type === 'string' && 'path' in node.props,
  );
  return { onError, nativeProps: nativeView.props };
}

test('opens a stored file, which has no .pdf extension, by its decoded path', () => {
  expect(renderPdfViewer().nativeProps.path).toBe(PATH);
});

test('reports a document that does not load', () => {
  const { nativeProps, onError } = renderPdfViewer();

  nativeProps.onChange({ nativeEvent: { message: 'error|Load pdf failed.' } });

  expect(onError.mock.calls).toEqual([[]]);
});
