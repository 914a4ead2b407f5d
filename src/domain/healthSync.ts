export type HealthSyncState = 'off' | 'pending' | 'saved' | 'failed';

/** 'unavailable': the phone has no health store, or Health Connect is missing or outdated. */
export type HealthSyncError = 'denied' | 'unavailable' | 'writeFailed';
