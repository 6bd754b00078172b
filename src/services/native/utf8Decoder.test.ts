import { createUtf8Decoder } from './utf8Decoder';

const mockDecode = jest.fn();

jest.mock('expo', () => ({
  requireNativeModule: () => ({ decode: mockDecode }),
}));

test.each([
  ['drops a leading byte order mark', '\uFEFFName', 'Name'],
  ['keeps U+FEFF inside the text', 'A\uFEFFB', 'A\uFEFFB'],
  ['resolves to an empty string for an empty file', '', ''],
  ['resolves to null for invalid UTF-8', null, null],
])('%s', async (_description, nativeText, expectedText) => {
  mockDecode.mockResolvedValue(nativeText);

  const text = await createUtf8Decoder().decode(new Uint8Array());

  expect(text).toBe(expectedText);
});
