import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { getMaxFontScale } from '../src/theme/typography';
import { test, type AppDriver } from './appDriver';

interface Phone {
  width: number;
  height: number;
  insets: { top: number; right: number; bottom: number; left: number };
}

const NOTCHED_PHONE: Phone = {
  width: 390,
  height: 844,
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};
const SMALL_PHONE: Phone = {
  width: 320,
  height: 568,
  insets: { top: 20, right: 0, bottom: 0, left: 0 },
};
const NOTCHED_LANDSCAPE: Phone = {
  width: 844,
  height: 390,
  insets: { top: 0, right: 47, bottom: 21, left: 47 },
};
const SMALL_LANDSCAPE: Phone = {
  width: 568,
  height: 320,
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};
const COLOR_SCHEMES = ['dark', 'light'] as const;
const MAX_SCROLLED_HEIGHT = 3200;

async function emulatePhone(page: Page, { width, height, insets }: Phone) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
}

/** Waits for CSS animations, and for the renders that follow `onLayout`. */
async function waitForLayout(page: Page) {
  await page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 6; frameIndex++) {
      await new Promise(requestAnimationFrame);
      const finiteAnimations = document
        .getAnimations()
        .filter((animation) => animation.effect.getTiming().iterations !== Infinity);
      await Promise.allSettled(finiteAnimations.map((animation) => animation.finished));
    }
  });
}

async function setColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  // Chromium omits the change event when a pending render reads the media query first.
  await waitForLayout(page);
  await page.emulateMedia({ colorScheme });
  await waitForLayout(page);
}

/** Applies what a phone does at a system text size of 200%, which a browser ignores. */
async function enlargeText({ page, runInApp }: AppDriver) {
  await runInApp((environment) => {
    environment.setReportedFontScale(2);
    visualViewport.dispatchEvent(new Event('resize'));
  });
  await waitForLayout(page);
  const scalesByFontSize = Array.from({ length: 400 }, (_, fontSize) => getMaxFontScale(fontSize));
  await page.evaluate((scales) => {
    const elements = [...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span')];
    const metrics = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });
    for (const { element, fontSize, lineHeight } of metrics) {
      const scale = scales[Math.round(fontSize)];
      element.style.fontSize = `${fontSize * scale}px`;
      if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`;
    }
  }, scalesByFontSize);
}

async function saveScreenshot(page: Page, fileName: string) {
  await waitForLayout(page);
  await page.screenshot({
    path: `screenshots/${fileName}.png`,
    // Hides the dev server's reload indicator.
    style: '.__expo_fast_refresh { display: none !important }',
  });
}

/** Extends the viewport by the content that is scrolled out of view. Returns whether there was any. */
async function extendViewport(page: Page, phone: Phone) {
  await waitForLayout(page);
  const overflowHeight = await page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      (element) => getComputedStyle(element).overflowY === 'auto',
    );
    return Math.max(
      0,
      ...scrollViews.map((element) => element.scrollHeight - element.clientHeight),
    );
  });
  await emulatePhone(page, {
    ...phone,
    height: Math.min(phone.height + overflowHeight, MAX_SCROLLED_HEIGHT),
  });
  return overflowHeight > 0;
}

async function saveScreenshots(app: AppDriver, name: string, phone: Phone, smallPhone: Phone) {
  const { page } = app;
  for (const colorScheme of COLOR_SCHEMES) {
    await setColorScheme(page, colorScheme);
    await saveScreenshot(page, `${name}.${colorScheme}`);
  }
  await emulatePhone(page, smallPhone);
  await saveScreenshot(page, `${name}.small`);

  await emulatePhone(page, phone);
  if (await extendViewport(page, phone)) await saveScreenshot(page, `${name}.full`);

  await emulatePhone(page, phone);
  await enlargeText(app);
  await extendViewport(page, phone);
  await saveScreenshot(page, `${name}.large-text`);
}

async function expectAccessiblePage(page: Page) {
  for (const colorScheme of COLOR_SCHEMES) {
    await setColorScheme(page, colorScheme);
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const findings = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${colorScheme} ${id}: ${node.html} ${node.failureSummary}`),
      );
    expect(findings).toEqual([]);
  }
}

/**
 * Declares one state of a screen; `name` is `screen--state`. The 'screenshots' project saves its
 * pictures, and the 'e2e' project checks its accessibility. `openState` ends with an assertion that
 * the state is visible.
 */
export function defineScreenState(
  name: string,
  openState: (app: AppDriver) => Promise<void>,
  { isLandscape = false } = {},
) {
  test(name, async ({ app, page }, testInfo) => {
    const [phone, smallPhone] = isLandscape
      ? [NOTCHED_LANDSCAPE, SMALL_LANDSCAPE]
      : [NOTCHED_PHONE, SMALL_PHONE];
    await emulatePhone(page, phone);
    await page.emulateMedia({ colorScheme: COLOR_SCHEMES[0] });
    await openState(app);
    if (testInfo.project.name === 'screenshots') {
      await saveScreenshots(app, name, phone, smallPhone);
    } else await expectAccessiblePage(page);
  });
}
