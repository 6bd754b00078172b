import path from 'node:path';
import { dependencies } from '../../package.json';
import { expandNotices } from '../../src/screens/Acknowledgments/noticeCompression';
import storedNotices from '../../src/screens/Acknowledgments/notices.json';
import { compressNotices } from './compressNotices';
import { listPackageNotices } from './listPackageNotices';

// After a change of dependencies, run dev/cli/generateAcknowledgments.ts.
const notices = expandNotices(storedNotices);
const names = notices.map(notice => notice.name);

test('covers every dependency of package.json', () => {
  expect(names).toEqual(expect.arrayContaining(Object.keys(dependencies)));
});

test('covers both fonts', () => {
  expect(names).toEqual(
    expect.arrayContaining(['Commissioner', 'JetBrains Mono']),
  );
});

test('holds the license texts of the installed packages', () => {
  const installedNotices = listPackageNotices(path.resolve(__dirname, '../..'));

  expect(notices).toEqual(
    expect.arrayContaining(expandNotices(compressNotices(installedNotices))),
  );
});
