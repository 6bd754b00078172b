import { toSafeFileName } from './fileName';

test.each([
  ['Invoice 2026.pdf', 'Invoice 2026.pdf'],
  ['🔑 key', '🔑 key'],
  ['.license', '.license'],
  ['../a/b.lic', '.._a_b.lic'],
  ['..', 'file'],
  ['', 'file'],
  ['a'.repeat(255), 'a'.repeat(255)],
])('turns %j into a safe name', (fileName, expected) => {
  expect(toSafeFileName(fileName)).toBe(expected);
});

test('truncates to 255 bytes and keeps the extension', () => {
  expect(toSafeFileName(`${'🔑'.repeat(120)}.pdf`)).toBe(
    `${'🔑'.repeat(62)}.pdf`,
  );
});
