/** Writes the notices that the Acknowledgments screen shows. */
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { format } from 'prettier';
import { compressNotices } from './compressNotices';
import { listPackageNotices } from './listPackageNotices';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_PATH = 'src/screens/Acknowledgments/notices.json';
const FONT_NOTICE_PATHS = {
  Commissioner: 'assets/fonts/Commissioner-OFL.txt',
  'JetBrains Mono': 'assets/fonts/JetBrainsMono-OFL.txt',
};

process.chdir(PROJECT_DIRECTORY);
const notices = [
  ...Object.entries(FONT_NOTICE_PATHS).map(([name, noticePath]) => ({
    name,
    license: 'OFL-1.1',
    text: readFileSync(noticePath, 'utf8'),
  })),
  ...listPackageNotices(PROJECT_DIRECTORY),
];
const json = JSON.stringify(compressNotices(notices));
format(json, { parser: 'json' }).then(formattedJson => {
  writeFileSync(OUTPUT_PATH, formattedJson);
  console.log(`${OUTPUT_PATH}: ${notices.length} notices`);
});
