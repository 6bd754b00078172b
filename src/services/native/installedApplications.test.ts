import { createInstalledApplications } from './installedApplications';

const mockModule = {
  listBundlePaths: jest.fn(),
  exportThumbnail: jest.fn(),
  exportIconFile: jest.fn(),
};

jest.mock('expo', () => ({ requireNativeModule: () => mockModule }));

const BUNDLE_PATH = '/Applications/Tools/Editor 2.1.app';

beforeEach(() => mockModule.listBundlePaths.mockResolvedValue([BUNDLE_PATH]));

test('names each application after its bundle on Mac', async () => {
  expect(await createInstalledApplications(true).listApplications()).toEqual([
    { name: 'Editor 2.1', bundlePath: BUNDLE_PATH },
  ]);
});

test('lists nothing on iPhone and iPad', async () => {
  expect(await createInstalledApplications(false).listApplications()).toEqual(
    [],
  );
});

test.each([
  ['/tmp/thumbnail.png', '/tmp/icns.png', '/tmp/thumbnail.png'],
  [null, '/tmp/icns.png', '/tmp/icns.png'],
  [null, null, null],
])(
  'with the thumbnail %s and the icon file %s exports %s',
  async (thumbnailPath, iconFilePath, expected) => {
    mockModule.exportThumbnail.mockResolvedValue(thumbnailPath);
    mockModule.exportIconFile.mockResolvedValue(iconFilePath);

    expect(
      await createInstalledApplications(true).exportIcon(BUNDLE_PATH),
    ).toBe(expected);
  },
);
