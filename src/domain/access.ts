/** 'undetermined': the system prompt has not been answered and can still be shown. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

/** Only 'granted' yields fixes that are accurate enough for distance. */
export type LocationAccess = PermissionStatus | 'approximate' | 'servicesOff';

/** 'locationOff': Android 11 and lower scan only while location services are on. */
export type BluetoothAccess = PermissionStatus | 'poweredOff' | 'locationOff' | 'unsupported';
