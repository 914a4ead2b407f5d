import { eq } from 'drizzle-orm';
import type { LocalDate } from '../domain/localDate';
import type { Database } from './database';
import { deviceEvents } from './schema';

type DeviceEventName = typeof deviceEvents.$inferSelect.name;

export interface DeviceEventRepository {
  findEventDate(name: DeviceEventName): LocalDate | null;
  saveEventDate(name: DeviceEventName, localDate: LocalDate): void;
}

export function createDeviceEventRepository(database: Database): DeviceEventRepository {
  return {
    findEventDate(name) {
      const [event] = database.select().from(deviceEvents).where(eq(deviceEvents.name, name)).all();
      return event?.localDate ?? null;
    },

    saveEventDate(name, localDate) {
      database
        .insert(deviceEvents)
        .values({ name, localDate })
        .onConflictDoUpdate({ target: deviceEvents.name, set: { localDate } })
        .run();
    },
  };
}
