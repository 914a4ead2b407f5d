import { customType } from 'drizzle-orm/sqlite-core';
import { ZONE_STATES, type ZoneState } from '../domain/ride';

type ScaledIntegerType = ReturnType<typeof customType<{ data: number; driverData: number }>>;

/** SQLite stores a small integer in 1–4 bytes and every real in 8. */
function defineScaledInteger(scale: number): ScaledIntegerType {
  return customType<{ data: number; driverData: number }>({
    dataType: () => 'integer',
    toDriver: (value) => Math.round(value * scale),
    fromDriver: (storedValue) => storedValue / scale,
  });
}

/** 1e-7 degrees: about 1 cm. */
export const coordinate = defineScaledInteger(1e7);
export const hundredths = defineScaledInteger(100);
export const tenths = defineScaledInteger(10);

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
