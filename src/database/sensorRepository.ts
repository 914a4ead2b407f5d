import { eq } from 'drizzle-orm';
import type { Sensor, SensorIdentity } from '../domain/sensor';
import type { Database } from './database';
import { sensors } from './schema';

export interface SensorRepository {
  findPreferredSensor(): Sensor | null;
  savePreferredSensor(identity: SensorIdentity, lastConnectedAtMs: number): void;
  deleteSensor(sensorId: string): void;
}

export function createSensorRepository(database: Database): SensorRepository {
  return {
    findPreferredSensor: () =>
      database.select().from(sensors).where(eq(sensors.preferred, true)).all()[0] ?? null,

    savePreferredSensor({ id, kind, name }, lastConnectedAtMs) {
      const sensor: Sensor = { id, kind, name, lastConnectedAtMs, preferred: true };
      database.transaction((transaction) => {
        transaction.update(sensors).set({ preferred: false }).run();
        transaction
          .insert(sensors)
          .values(sensor)
          .onConflictDoUpdate({ target: sensors.id, set: sensor })
          .run();
      });
    },

    deleteSensor(sensorId) {
      database.delete(sensors).where(eq(sensors.id, sensorId)).run();
    },
  };
}
