import type * as Localization from 'expo-localization';
import type { Linking } from 'react-native';
import type * as HealthConnect from 'react-native-health-connect';
import type { Logger } from '../ports/Logger';
import type { SettingsPage, SystemSettings } from '../ports/SystemSettings';

const APPLE_HEALTH_URL = 'x-apple-health://';
const HEALTH_CONNECT_STORE_URL = 'market://details?id=com.google.android.apps.healthdata';

interface Dependencies {
  linking: Pick<typeof Linking, 'openSettings' | 'openURL' | 'sendIntent'>;
  localization: Pick<typeof Localization, 'getCalendars' | 'getLocales'>;
  logger: Logger;
}

interface AndroidDependencies extends Dependencies {
  healthConnect: Pick<
    typeof HealthConnect,
    'getSdkStatus' | 'openHealthConnectSettings' | 'SdkAvailabilityStatus'
  >;
}

function createSystemSettings(
  { linking, localization, logger }: Dependencies,
  pageOpeners: Partial<Record<SettingsPage, () => Promise<void>>>,
): SystemSettings {
  return {
    getLocale() {
      const [{ languageTag, regionCode }] = localization.getLocales();
      const [{ uses24hourClock }] = localization.getCalendars();
      return { languageTag, regionCode, uses24HourClock: uses24hourClock };
    },

    openPage(page) {
      const openSystemPage = pageOpeners[page];
      if (!openSystemPage) return linking.openSettings();
      return openSystemPage().catch((error) => {
        logger.logError(`Failed to open settings page ${page}`, error);
        return linking.openSettings();
      });
    },
  };
}

/** iOS has no public URL for its Bluetooth and location pages. */
export function createIosSystemSettings(dependencies: Dependencies): SystemSettings {
  return createSystemSettings(dependencies, {
    health: () => dependencies.linking.openURL(APPLE_HEALTH_URL),
  });
}

export function createAndroidSystemSettings(dependencies: AndroidDependencies): SystemSettings {
  const { healthConnect, linking } = dependencies;

  async function openHealthConnect(): Promise<void> {
    // Without Health Connect, `openHealthConnectSettings` throws an uncaught native exception.
    const sdkStatus = await healthConnect.getSdkStatus();
    if (sdkStatus === healthConnect.SdkAvailabilityStatus.SDK_AVAILABLE) {
      healthConnect.openHealthConnectSettings();
    } else {
      await linking.openURL(HEALTH_CONNECT_STORE_URL);
    }
  }

  return createSystemSettings(dependencies, {
    bluetooth: () => linking.sendIntent('android.settings.BLUETOOTH_SETTINGS'),
    location: () => linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
    health: openHealthConnect,
  });
}
