import { customType } from 'drizzle-orm/sqlite-core';
import { LOCATION_SCALES, ZONE_STATES, type ZoneState } from '../domain/ride';

type ScaledIntegerType = ReturnType<typeof customType<{ data: number; driverData: number }>>;

/** SQLite stores a small integer in 1–4 bytes and every real in 8. */
function defineScaledInteger(scale: number): ScaledIntegerType {
  return customType<{ data: number; driverData: number }>({
    dataType: () => 'integer',
    toDriver: (value) => Math.round(value * scale),
    fromDriver: (storedValue) => storedValue / scale,
  });
}

export const coordinate = defineScaledInteger(LOCATION_SCALES.coordinate);
export const speed = defineScaledInteger(LOCATION_SCALES.speed);
export const length = defineScaledInteger(LOCATION_SCALES.length);

/** Stored as the index in `ZONE_STATES`, whose order is therefore part of the data format. */
export const zoneState = customType<{ data: ZoneState; driverData: number }>({
  dataType: () => 'integer',
  toDriver: (state) => ZONE_STATES.indexOf(state),
  fromDriver(stateIndex) {
    const state = ZONE_STATES[stateIndex];
    if (!state) {
      throw new RangeError(`state must be an integer from 0 to 3, received ${stateIndex}`);
    }
    return state;
  },
});
