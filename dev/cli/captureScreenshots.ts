import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';
import { launchBrowser } from '../browser/launchBrowser';
import { openPage } from '../browser/openPage';
import { startPreview } from '../browser/startPreview';
import type { Scene } from '../screenshots/Scene';

const SCENE_DIRECTORY = path.resolve(__dirname, '../screenshots/scenes');
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const WINDOWS_BY_WIDTH: Record<string, { height: number; hasInsets?: true }> = {
  375: { height: 667 },
  393: { height: 852, hasInsets: true },
  820: { height: 1180 },
  852: { height: 393, hasInsets: true },
  1280: { height: 860 },
};
const ANIMATION_DURATION_MS = 400;

const { values: options } = parseArgs({
  options: {
    scene: { type: 'string', multiple: true, default: [''] },
    width: {
      type: 'string',
      multiple: true,
      default: Object.keys(WINDOWS_BY_WIDTH),
    },
    scheme: { type: 'string', multiple: true, default: ['light', 'dark'] },
    locale: { type: 'string' },
    scale: { type: 'string', default: '1' },
    'text-scale': { type: 'string' },
  },
});

function loadScenes(): Scene[] {
  return readdirSync(SCENE_DIRECTORY)
    .flatMap(fileName =>
      Object.values<Scene[]>(
        require(path.join(SCENE_DIRECTORY, fileName)),
      ).flat(),
    )
    .filter(scene =>
      options.scene.some(prefix => scene.name.startsWith(prefix)),
    );
}

async function captureScene(
  browser: Browser,
  previewUrl: string,
  scene: Scene,
  width: string,
) {
  const windowOptions = WINDOWS_BY_WIDTH[width];
  if (!windowOptions) {
    throw new Error(
      `--width must be one of ${Object.keys(WINDOWS_BY_WIDTH).join(', ')}`,
    );
  }
  const textScale = options['text-scale'];
  const queryParts = [
    scene.query,
    windowOptions.hasInsets && 'insets',
    textScale && `textScale=${textScale}`,
  ];
  const { page, consoleErrors } = await openPage(browser, previewUrl, {
    query: queryParts.filter(Boolean).join('&'),
    width: Number(width),
    height: windowOptions.height,
    deviceScaleFactor: Number(options.scale),
  });
  try {
    await page.getByRole('button').first().waitFor();
    await scene.prepare?.(page);
    if (options.locale) {
      // The app rereads the system language when it returns to the foreground.
      await page.evaluate(`
        keyfolioServices.device.getPreferredLocales = () => [${JSON.stringify(options.locale)}];
        document.dispatchEvent(new Event('visibilitychange'));`);
    }
    await page.mouse.move(0, 0);
    for (const scheme of options.scheme) {
      await page.emulateMedia({
        colorScheme: scheme === 'dark' ? 'dark' : 'light',
      });
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      const fileName = [
        scene.name,
        width,
        scheme,
        options.locale,
        textScale && `text${textScale}`,
      ]
        .filter(Boolean)
        .join('-');
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}.png` });
    }
    if (consoleErrors.length > 0 && !scene.expectsConsoleErrors) {
      throw new Error(`Console errors: ${consoleErrors.join('\n')}`);
    }
  } finally {
    await page.close();
  }
}

async function captureScreenshots() {
  const preview = await startPreview();
  const browser = await launchBrowser();
  for (const scene of loadScenes()) {
    for (const width of options.width) {
      await captureScene(browser, preview.url, scene, width).catch(error => {
        console.error(`${scene.name} at width ${width}: ${error.message}`);
        process.exitCode = 1;
      });
    }
  }
  await browser.close();
  preview.stop();
  console.log(`Screenshots are in ${OUTPUT_DIRECTORY}`);
}

captureScreenshots();
