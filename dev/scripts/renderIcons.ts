// Renders assets/logo.svg to the PNG files that app.json names: npx tsx dev/scripts/renderIcons.ts
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { colors } from '../../src/constants/theme';
import { baseConfig } from '../../test/e2e/support/baseConfig';

const WHITE_SILHOUETTE = 'filter: brightness(0) invert(1)';
const ICON_BACKGROUND = `background: linear-gradient(160deg, #38345A, ${colors.page} 75%)`;

// Android masks an adaptive icon to a circle of 61% of its width, and a splash icon to 67%.
const IMAGES = [
  { name: 'icon', sizePx: 1024, logoPercent: 66, style: ICON_BACKGROUND },
  { name: 'adaptive-icon', sizePx: 1024, logoPercent: 48, style: '' },
  { name: 'monochrome-icon', sizePx: 1024, logoPercent: 48, style: WHITE_SILHOUETTE },
  { name: 'splash-icon', sizePx: 1024, logoPercent: 80, style: '' },
  { name: 'notification-icon', sizePx: 96, logoPercent: 96, style: WHITE_SILHOUETTE },
];

async function renderIcons(): Promise<void> {
  const logoSvg = readFileSync('assets/logo.svg', 'utf8');
  const browser = await chromium.launch(baseConfig.use.launchOptions);
  const page = await browser.newPage();
  for (const { name, sizePx, logoPercent, style } of IMAGES) {
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(`
      <style>svg { width: ${logoPercent}% }</style>
      <div style="position: fixed; inset: 0; display: grid; place-items: center; ${style}">
        ${logoSvg}
      </div>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
