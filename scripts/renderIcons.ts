import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { launchChromium } from '../dev/browser/launchChromium';

const ASSET_DIRECTORY = path.resolve(__dirname, '../assets');

/** Renders assets/source/NAME.svg to assets/NAME.png, a square of this many pixels. */
const PIXEL_SIZE_BY_NAME = {
  icon: 1024,
  'icon-dark': 1024,
  'adaptive-icon': 1024,
  'monochrome-icon': 1024,
  // 24 dp at xxxhdpi.
  'notification-icon': 96,
  splash: 1024,
  'splash-dark': 1024,
};

async function renderIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const [name, pixelSize] of Object.entries(PIXEL_SIZE_BY_NAME)) {
      const svg = await readFile(path.join(ASSET_DIRECTORY, 'source', `${name}.svg`), 'utf8');
      await page.setViewportSize({ width: pixelSize, height: pixelSize });
      await page.setContent(`<style>body { margin: 0 } svg { display: block }</style>${svg}`);
      await page.screenshot({
        path: path.join(ASSET_DIRECTORY, `${name}.png`),
        omitBackground: true,
      });
      console.log(`Rendered assets/${name}.png`);
    }
  } finally {
    await browser.close();
  }
}

renderIcons().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
