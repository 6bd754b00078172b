import { ImageManipulator } from 'expo-image-manipulator';
import { createImageResizer } from './imageResizer';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  getFSInfo: async () => ({ freeSpace: 0 }),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: 'png' },
}));

function arrangeImage(width: number, height: number) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest
      .fn()
      .mockResolvedValue({ uri: 'file:///My%20Caches/1.png' }),
  };
  const context = {
    renderAsync: jest.fn().mockResolvedValue(image),
    resize: jest.fn(),
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  const moveFile = jest.fn();
  const resizer = createImageResizer({ temporaryDirectory: '/tmp', moveFile });
  const resizeImage = () => resizer.resizeImage('/icon #1.jpg', 256);
  return { image, context, moveFile, resizeImage };
}

test.each([
  [1024, 512, { width: 256, height: 128 }],
  [512, 1024, { width: 128, height: 256 }],
  [10_000, 1, { width: 256, height: 1 }],
])('scales %i by %i to fit the limit', async (width, height, expectedSize) => {
  const { context, resizeImage } = arrangeImage(width, height);

  await resizeImage();

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test('does not enlarge a small image', async () => {
  const { context, resizeImage } = arrangeImage(64, 64);

  await resizeImage();

  expect(context.resize).not.toHaveBeenCalled();
});

test('loads the source by its encoded URI', async () => {
  await arrangeImage(64, 64).resizeImage();

  expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith(
    'file:///icon%20%231.jpg',
  );
});

test('moves the PNG from the caches to the temporary directory', async () => {
  const { moveFile, resizeImage } = arrangeImage(64, 64);

  expect(await resizeImage()).toBe('/tmp/1.png');
  expect(moveFile).toHaveBeenCalledWith('/My Caches/1.png', '/tmp/1.png');
});

test('rejects an undecodable file as unsupportedFileType', async () => {
  const { context, resizeImage } = arrangeImage(64, 64);
  context.renderAsync.mockRejectedValue(new Error('File is not readable'));

  await expect(resizeImage()).rejects.toMatchObject({
    code: 'unsupportedFileType',
  });
});

test('rejects a failed write to a full disk as diskFull', async () => {
  const { image, resizeImage } = arrangeImage(64, 64);
  image.saveAsync.mockRejectedValue(new Error('Writing has failed'));

  await expect(resizeImage()).rejects.toMatchObject({ code: 'diskFull' });
});

test('releases both rendered bitmaps and the context', async () => {
  const { image, context, resizeImage } = arrangeImage(1024, 1024);

  await resizeImage();

  expect(image.release).toHaveBeenCalledTimes(2);
  expect(context.release).toHaveBeenCalledTimes(1);
});
