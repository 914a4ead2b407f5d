import { act, fireEvent, screen } from '@testing-library/react-native';
import range from 'lodash/range';
import { FlatList } from 'react-native';
import { buildRide } from '../../../test/builders';
import { pressControl, renderApp } from '../../../test/renderApp';
import { createConfiguredDevice, type ConfiguredDeviceOptions } from '../../../test/testDevice';
import { addLocalDays } from '../../domain/localDate';

async function openHistory(options: ConfiguredDeviceOptions) {
  const app = await renderApp(await createConfiguredDevice(options));
  await pressControl('History', 'tab');
  return app;
}

function buildRides(localDates: string[]) {
  return localDates.map((localDate) => buildRide({ localDate }));
}

describe('zone chart', () => {
  test("summarizes this week's rides", async () => {
    await openHistory({ rides: buildRides(['2027-05-09', '2027-05-10', '2027-05-12']) });

    const expectedSummary =
      'Time in each zone by day, 10 May – 16 May: 2 rides, 10 minutes in zone 1, 40 minutes in zone 2, 10 minutes in zone 3';
    expect(screen.getByLabelText(expectedSummary)).toBeVisible();
  });

  test('shows 8 weeks after selecting Week', async () => {
    await openHistory({ rides: buildRides(['2027-03-21', '2027-03-22', '2027-05-12']) });

    await pressControl('Week', 'radio');

    expect(screen.getByLabelText(/by week, 22 Mar – 16 May: 2 rides/)).toBeVisible();
  });

  test('shows the minutes of a touched bar', async () => {
    await openHistory({ rides: buildRides(['2027-05-10', '2027-05-12']) });

    await pressControl(/^Wednesday,? 12 May: 1 ride/);

    expect(screen.getByLabelText('20 minutes in zone 2')).toBeVisible();
  });

  test('marks a touched bar as selected', async () => {
    await openHistory({ rides: buildRides(['2027-05-12']) });

    await pressControl(/^Wednesday,? 12 May: 1 ride/);

    expect(screen.getByRole('button', { name: /^Wednesday,? 12 May: 1 ride/ })).toBeSelected();
  });

  test('shows the whole period after a second touch on the bar', async () => {
    await openHistory({ rides: buildRides(['2027-05-10', '2027-05-12']) });
    await pressControl(/^Wednesday,? 12 May: 1 ride/);

    await pressControl(/^Wednesday,? 12 May: 1 ride/);

    expect(screen.getByLabelText('40 minutes in zone 2')).toBeVisible();
  });

  test('shows an earlier period without rides', async () => {
    await openHistory({ rides: buildRides(['2027-04-01', '2027-05-12']) });

    await pressControl('Earlier');

    expect(screen.getByLabelText(/by day, 3 May – 9 May: no rides/)).toBeVisible();
  });

  test('disables Earlier in the period of the first ride', async () => {
    await openHistory({ rides: buildRides(['2027-05-03']) });

    await pressControl('Earlier');

    expect(screen.getByRole('button', { name: 'Earlier' })).toBeDisabled();
  });

  test('disables Later in the current period', async () => {
    await openHistory({ rides: buildRides(['2027-05-03']) });

    expect(screen.getByRole('button', { name: 'Later' })).toBeDisabled();
  });
});

describe('weekly trend', () => {
  test('includes the weeks without rides', async () => {
    await openHistory({ rides: buildRides(['2027-03-22', '2027-05-10', '2027-05-12']) });

    expect(screen.getByLabelText(/oldest first: 20, 0, 0, 0, 0, 0, 0, 40$/)).toBeVisible();
  });

  test('shows the minutes of a touched point', async () => {
    await openHistory({ rides: [buildRide({ localDate: '2027-05-04', secInTarget: 1980 })] });

    await pressControl('3 May – 9 May: 33 minutes in your zone');

    expect(screen.getByText('min in zone 3 May – 9 May')).toBeVisible();
  });

  test('shows the gain over the week before', async () => {
    await openHistory({ rides: buildRides(['2027-05-04', '2027-05-10', '2027-05-12']) });

    expect(screen.getByLabelText('20 minutes more than the week before')).toBeVisible();
  });
});

describe('ride list', () => {
  const DATES = range(45).map((dayIndex) => addLocalDays('2027-05-13', -dayIndex));

  function listLoadedDates() {
    return screen.UNSAFE_getByType(FlatList).props.data.map((ride) => ride.localDate);
  }

  function scrollToEnd() {
    fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
  }

  test('loads only the newest 20 rides at first', async () => {
    await openHistory({ rides: buildRides(DATES) });

    expect(listLoadedDates()).toEqual(DATES.slice(0, 20));
  });

  test('loads each ride once while scrolling', async () => {
    await openHistory({ rides: buildRides(DATES) });

    range(3).forEach(scrollToEnd);

    expect(listLoadedDates()).toEqual(DATES);
  });

  test('keeps the loaded pages when a ride changes', async () => {
    const rides = buildRides(DATES);
    const app = await openHistory({ rides });
    scrollToEnd();

    act(() => app.services.rideHistory.deleteRide(rides[0].id));

    expect(listLoadedDates()).toEqual(DATES.slice(1, 41));
  });

  test('shows the year of a ride from an earlier year', async () => {
    await openHistory({ rides: buildRides(['2026-12-31']) });

    expect(screen.getByText('31 Dec 2026')).toBeVisible();
  });

  test("shows the distance in the profile's units", async () => {
    await openHistory({ rides: [buildRide()], profile: { units: 'mi' } });

    expect(screen.getByText(/8:00 · 30 min · 5\.6 mi$/)).toBeVisible();
  });
});

test('opens without reading sample rows', async () => {
  const app = await renderApp(await createConfiguredDevice({ rides: [buildRide()] }));
  app.device.client.run('DROP TABLE hr_samples; DROP TABLE location_samples');

  await pressControl('History', 'tab');

  expect(screen.getByText(/30 min · 9\.0 km$/)).toBeVisible();
});
