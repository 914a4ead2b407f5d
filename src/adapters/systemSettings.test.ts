import { createFakeLogger } from '../../dev/fakes/device';
import { createHealthConnectStub } from '../../test/stubs/healthConnect';
import { createAndroidSystemSettings, createIosSystemSettings } from './systemSettings';

function createFixture(createSettings) {
  const dependencies = {
    healthConnect: createHealthConnectStub(),
    linking: {
      openSettings: jest.fn(async () => {}),
      openURL: jest.fn(async () => {}),
      sendIntent: jest.fn(async () => {}),
    },
    localization: {
      getCalendars: () => [{ uses24hourClock: true }],
      getLocales: () => [{ languageTag: 'en-GB', regionCode: 'GB' }, { languageTag: 'de-DE' }],
    },
    logger: createFakeLogger(),
  };
  return { ...dependencies, settings: createSettings(dependencies) };
}

test('returns the most preferred locale', () => {
  const { settings } = createFixture(createIosSystemSettings);

  expect(settings.getLocale()).toEqual({
    languageTag: 'en-GB',
    regionCode: 'GB',
    uses24HourClock: true,
  });
});

test("on iOS, opens the app's settings for page 'bluetooth'", async () => {
  const { linking, settings } = createFixture(createIosSystemSettings);

  await settings.openPage('bluetooth');

  expect(linking.openSettings).toHaveBeenCalledTimes(1);
});

describe('on Android', () => {
  test.each([
    ['bluetooth', 'android.settings.BLUETOOTH_SETTINGS'],
    ['location', 'android.settings.LOCATION_SOURCE_SETTINGS'],
  ])("opens page '%s' with intent %s", async (page, expectedAction) => {
    const { linking, settings } = createFixture(createAndroidSystemSettings);

    await settings.openPage(page);

    expect(linking.sendIntent).toHaveBeenCalledWith(expectedAction);
  });

  test("opens the app's settings when no activity handles the intent", async () => {
    const { linking, settings } = createFixture(createAndroidSystemSettings);
    linking.sendIntent.mockRejectedValue(new Error('Could not launch Intent'));

    await settings.openPage('bluetooth');

    expect(linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('opens Health Connect when it is available', async () => {
    const { healthConnect, settings } = createFixture(createAndroidSystemSettings);

    await settings.openPage('health');

    expect(healthConnect.openHealthConnectSettings).toHaveBeenCalledTimes(1);
  });

  test('opens the store listing instead when Health Connect is missing', async () => {
    const { healthConnect, linking, settings } = createFixture(createAndroidSystemSettings);
    healthConnect.sdkStatus = 2;

    await settings.openPage('health');

    expect(linking.openURL).toHaveBeenCalledWith(
      'market://details?id=com.google.android.apps.healthdata',
    );
    expect(healthConnect.openHealthConnectSettings).not.toHaveBeenCalled();
  });
});
