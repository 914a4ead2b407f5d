import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import { buildHrSamples, buildLocationSamples, buildRide } from '../../../test/builders';
import { createSqliteStub } from '../../../test/stubs/sqlite';
import { prepareDatabase } from '../../database/database';
import { createRideRepository } from '../../database/rideRepository';
import { rides } from '../../database/schema';
import { createDrizzleDatabase, openAppConnection } from './connection';

async function openFixture() {
  const sqlite = await createSqliteStub();
  const connection = await openAppConnection(sqlite);
  const database = createDrizzleDatabase(connection);
  await prepareDatabase(database);
  const repository = createRideRepository(database);
  repository.insertRide(buildRide({ id: 'ride-1' }), {
    hrSamples: buildHrSamples({ durationSec: 10 }),
    locationSamples: buildLocationSamples({ durationSec: 10 }),
  });
  return { connection, database, repository, sqlite };
}

test('returns the rows of a query builder', async () => {
  const { database } = await openFixture();

  expect(database.select({ id: rides.id }).from(rides).all()).toEqual([{ id: 'ride-1' }]);
});

test('returns the first row of a raw query', async () => {
  const { database } = await openFixture();

  expect(database.get(sql`SELECT id FROM rides`)).toEqual({ id: 'ride-1' });
});

test('runs a prepared query repeatedly', async () => {
  const { database } = await openFixture();
  const query = database.select({ id: rides.id }).from(rides).prepare();

  expect([query.get(), query.get()]).toEqual([{ id: 'ride-1' }, { id: 'ride-1' }]);
});

test('leaves no statement open after migrations and writes', async () => {
  const { sqlite } = await openFixture();

  expect(sqlite.openStatements.size).toBe(0);
});

test('leaves no statement open after a failed transaction', async () => {
  const { repository, sqlite } = await openFixture();

  expect(() => repository.insertRide(buildRide({ id: 'ride-1' }))).toThrow('UNIQUE constraint');
  expect(sqlite.openStatements.size).toBe(0);
});

test('allows VACUUM after a query that reads only its first row', async () => {
  const { database } = await openFixture();

  database.get(sql`SELECT id FROM rides`);

  expect(() => database.run(sql`VACUUM`)).not.toThrow();
});

// When this fails, drizzle finalizes its statements and the client in connection.ts is obsolete.
test('drizzle on the plain connection fails that VACUUM', async () => {
  const database = drizzle((await openFixture()).connection);

  database.get(sql`SELECT id FROM rides`);

  expect(() => database.run(sql`VACUUM`)).toThrow('VACUUM');
});
