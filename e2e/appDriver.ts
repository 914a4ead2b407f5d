import { test as baseTest, expect, type Page } from '@playwright/test';
import type { DevEnvironment } from '../dev/devEnvironment';
import type { DevOptions, DevSeed } from '../dev/devOptions';
import type { Profile } from '../src/domain/profile';
import { buildProfile, TEST_EPOCH_MS, TEST_STRAP } from '../test/builders';

interface LaunchOptions extends Omit<DevOptions, 'automation'> {
  path?: string;
  epochMs?: number;
}

interface ConfiguredLaunchOptions
  extends Omit<LaunchOptions, 'seed'>, Partial<Omit<DevSeed, 'profile'>> {
  profile?: Partial<Profile>;
}

function createAppDriver(page: Page, pageErrors: string[]) {
  async function waitForEnvironment() {
    await page.waitForFunction(() => globalThis.devEnvironment !== undefined, null, { timeout: 0 });
  }

  /** Opens a new install. The clock stands at Thursday 13 May 2027, 09:00, until it is advanced. */
  async function launchNewInstall({
    path = '/',
    epochMs = TEST_EPOCH_MS,
    ...options
  }: LaunchOptions = {}) {
    await page.addInitScript((devOptions) => (globalThis.devOptions = devOptions), {
      ...options,
      automation: { epochMs },
    });
    await page.goto(path);
    await waitForEnvironment();
  }

  /** Runs `callback` in the page, so it can use only its own parameters. */
  async function runInApp<Result, Argument>(
    callback: (environment: DevEnvironment, argument: Argument) => Result,
    argument?: Argument,
  ) {
    const environment = await page.evaluateHandle(() => globalThis.devEnvironment);
    return environment.evaluate(callback, argument);
  }

  async function advanceTime(durationSec: number) {
    await runInApp((environment, value) => environment.advanceTime(value), durationSec);
  }

  return {
    page,
    pageErrors,
    waitForEnvironment,
    launchNewInstall,
    runInApp,
    advanceTime,

    /** Opens the app after setup, with a paired strap and every permission granted. */
    async launchConfigured({
      profile,
      sensor = TEST_STRAP,
      historyWeekCount = 0,
      rides = [],
      ...options
    }: ConfiguredLaunchOptions = {}) {
      await launchNewInstall({
        ...options,
        seed: { profile: buildProfile(profile), sensor, historyWeekCount, rides },
      });
    },

    listCueKinds: () =>
      runInApp(({ ports }) => ports.audioOutput.playedCues.map((cue) => cue.kind)),

    listSavedRides: () =>
      runInApp(({ getServices }) =>
        getServices().rideHistory.store.getState().queries.listSavedRides(),
      ),

    async reloadPage() {
      await runInApp((environment) => environment.persistState());
      await page.reload();
      await waitForEnvironment();
    },

    async sendBpm(bpm: number | null, durationSec: number) {
      await runInApp(({ ports }, value) => ports.strapSource.setBpm(value), bpm);
      await advanceTime(durationSec);
    },

    /** A string matches the whole accessible name. */
    async pressControl(
      name: string | RegExp,
      role: 'button' | 'tab' | 'radio' | 'switch' = 'button',
    ) {
      await page.getByRole(role, { name, exact: true }).last().click();
    },

    async startRide() {
      await page.getByRole('button', { name: 'Start ride' }).click();
      await expect(page.getByText('Hold to end')).toBeVisible();
    },

    async endRide() {
      await page.getByRole('button', { name: 'Hold to end' }).hover();
      await page.mouse.down();
      await expect(page.getByText('Save ride')).toBeVisible();
      await page.mouse.up();
    },

    async fillField(label: string, text: string) {
      await page.getByRole('textbox', { name: label, exact: true }).fill(text);
    },

    async pickDate(fieldLabel: string, date: string) {
      await page.getByRole('button', { name: `${fieldLabel}, ` }).click();
      await page.getByLabel('Date', { exact: true }).fill(date);
      await page.getByRole('button', { name: 'Set date' }).click();
    },

    async expectText(text: string | RegExp) {
      await expect(
        page.getByText(text, { exact: true }).filter({ visible: true }).first(),
      ).toBeVisible();
    },
  };
}

export type AppDriver = ReturnType<typeof createAppDriver>;

/** Collects console errors, uncaught exceptions and requests to another origin. */
function collectPageErrors(page: Page, appOrigin: string) {
  const pageErrors: string[] = [];
  page.on('pageerror', (error) => pageErrors.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') pageErrors.push(message.text());
  });
  page.on('request', (request) => {
    const { protocol, origin } = new URL(request.url());
    if (protocol !== 'data:' && origin !== appOrigin) {
      pageErrors.push(`Request to another origin: ${request.url()}`);
    }
  });
  return pageErrors;
}

/** Every test also fails when `app.pageErrors` is not empty at its end. */
export const test = baseTest.extend<{ app: AppDriver }>({
  async app({ page, baseURL }, provideFixture) {
    const pageErrors = collectPageErrors(page, baseURL);
    await provideFixture(createAppDriver(page, pageErrors));
    expect(pageErrors).toEqual([]);
  },
});
