import { getMimeType } from './mimeType';

test.each([
  ['Invoice.PDF', 'application/pdf'],
  ['scan.2026.jpeg', 'image/jpeg'],
  ['studio.brushworklicense', 'application/octet-stream'],
  ['pdf', 'application/octet-stream'],
])('maps %s to %s', (fileName, expected) => {
  expect(getMimeType(fileName)).toBe(expected);
});
