/** Android 14 and later terminate the app unless the manifest declares each type and its permission. */
export const FOREGROUND_SERVICE_TYPES = ['connectedDevice'] as const;
