import { existsSync, readFileSync } from 'node:fs';
import { test } from '@playwright/test';

const SCREENSHOT_PATHS = [
  'home--connected.light',
  'ride--in-zone.light',
  'ride--high.light',
  'summary--goal-met.light',
  'history--day.dark',
  'program--current-week.dark',
].map((name) => `screenshots/${name}.png`);

test('compose the README picture', async ({ page }) => {
  test.skip(!SCREENSHOT_PATHS.every(existsSync), 'A filtered run omitted a required screenshot');
  const images = SCREENSHOT_PATHS.map(
    (path) => `<img src="data:image/png;base64,${readFileSync(path, 'base64')}">`,
  );
  await page.setContent(`
    <style>
      main { display: flex; gap: 14px; width: max-content; padding: 14px; background: #d8dbd4 }
      img { width: 260px; border-radius: 28px }
    </style>
    <main>${images.join('')}</main>`);
  await page.locator('main').screenshot({ path: 'docs/screens.png' });
});
