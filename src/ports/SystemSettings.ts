import type { LocaleSettings } from '../domain/dateFormatter';

/** A platform that cannot open a page opens the app's own settings page. */
export type SettingsPage = 'app' | 'bluetooth' | 'location' | 'health';

export interface SystemSettings {
  getLocale(): LocaleSettings;
  openPage(page: SettingsPage): Promise<void>;
}
