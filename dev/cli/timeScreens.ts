/** Times user flows in the browser preview. See docs/performance.md. */
import { median } from 'es-toolkit/math';
import { parseArgs } from 'node:util';
import type { Browser, Page } from 'playwright-core';
import { parseCount } from '../benchmarks/parseCount';
import { printRow } from '../benchmarks/printRow';
import {
  timeImportFlow,
  timeLibraryFlows,
  type DurationsByMetric,
} from '../benchmarks/screens/screenFlows';
import { launchBrowser } from '../browser/launchBrowser';
import { openPage } from '../browser/openPage';
import { startPreview } from '../browser/startPreview';

async function printFlowDurations(
  browser: Browser,
  previewUrl: string,
  query: string,
  timeFlows: (page: Page) => Promise<DurationsByMetric>,
) {
  const { page, consoleErrors } = await openPage(browser, previewUrl, {
    query,
  });
  const durationsByMetric = await timeFlows(page);
  await page.close();
  if (consoleErrors.length > 0) {
    throw new Error(`The page logged errors:\n${consoleErrors.join('\n')}`);
  }
  for (const [metric, durationsMs] of Object.entries(durationsByMetric)) {
    printRow(metric, [
      median(durationsMs).toFixed(0),
      Math.max(...durationsMs).toFixed(0),
      String(durationsMs.length),
    ]);
  }
}

async function timeScreens() {
  const { values } = parseArgs({
    options: {
      'license-count': {
        type: 'string',
        multiple: true,
        default: ['200', '10000'],
      },
    },
  });
  const licenseCounts = values['license-count'].map(text =>
    parseCount('--license-count', text),
  );
  const preview = await startPreview();
  process.on('exit', preview.stop);
  const browser = await launchBrowser();

  for (const licenseCount of licenseCounts) {
    console.log();
    printRow(`${licenseCount.toLocaleString('en')} licenses`, [
      'Median ms',
      'Max ms',
      'Samples',
    ]);
    const query = `sample=${licenseCount}`;
    await printFlowDurations(browser, preview.url, query, timeLibraryFlows);
    await printFlowDurations(browser, preview.url, '', page =>
      timeImportFlow(page, licenseCount),
    );
  }
  await browser.close();
  preview.stop();
}

timeScreens().catch(error => {
  console.error(error);
  process.exit(1);
});
