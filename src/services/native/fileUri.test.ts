import { getLastPathComponent, toFilePath, toFileUri } from './fileUri';

test.each([
  ['/tmp/a b.pdf', 'file:///tmp/a%20b.pdf'],
  ['/tmp/100% #1?.lic', 'file:///tmp/100%25%20%231%3F.lic'],
  ['/tmp/🔑', 'file:///tmp/%F0%9F%94%91'],
])('converts between %s and its URI', (path, uri) => {
  expect(toFileUri(path)).toBe(uri);
  expect(toFilePath(uri)).toBe(path);
});

test.each([
  ['/tmp/key.lic', 'key.lic'],
  ['/Applications/Editor.app/', 'Editor.app'],
])('finds the last component of %s', (path, expected) => {
  expect(getLastPathComponent(path)).toBe(expected);
});
