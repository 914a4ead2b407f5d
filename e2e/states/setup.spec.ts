import { expect } from '@playwright/test';
import type { AppDriver } from '../appDriver';
import { defineScreenState } from '../screenState';

async function openRiderStep(app: AppDriver, birthYear = '1967') {
  await app.launchNewInstall();
  await app.pressControl('I understand');
  await expect(app.page.getByLabel('Birth year')).toBeFocused();
  await app.page.keyboard.type(birthYear);
}

async function openZonesStep(app: AppDriver, source = 'By age') {
  await openRiderStep(app);
  await app.pressControl('Continue');
  await app.pressControl(source, 'radio');
}

async function openGoalStep(app: AppDriver) {
  await openZonesStep(app);
  await app.pressControl('Continue');
  await app.expectText('Set a daily goal');
}

defineScreenState('setup--empty', async (app) => {
  await openRiderStep(app, '');
  await app.expectText('Appears as you type');
});

defineScreenState('setup--birth-year', async (app) => {
  await openRiderStep(app);
  await app.expectText('100–116 bpm');
});

defineScreenState('setup--birth-year-error', async (app) => {
  await openRiderStep(app, '62');
  await app.pressControl('Continue');
  await app.expectText(/^Enter the full year/);
});

defineScreenState('setup--heart-rate-errors', async (app) => {
  await openRiderStep(app);
  await app.pressControl('Add max or resting heart rate');
  await app.fillField('Resting heart rate', '7');
  await app.fillField('Maximum heart rate', '171,5');
  await app.pressControl('Continue');
  await expect(app.page.getByText('Enter 30 to 120 bpm.')).toBeInViewport();
});

defineScreenState('setup--age-zones', async (app) => {
  await openZonesStep(app);
  await app.expectText('149–166');
});

defineScreenState('setup--medication', async (app) => {
  await openRiderStep(app);
  await app.pressControl(/medication/, 'switch');
  await app.pressControl('Continue');
  await app.expectText(/Ask your doctor which range/);
});

defineScreenState('setup--doctor-range', async (app) => {
  await openZonesStep(app, 'Doctor');
  await app.fillField('Lowest', '90');
  await app.fillField('Highest', '110');
  await app.fillField('Upper limit', '125');
  await app.expectText(/^90–110/);
});

defineScreenState('setup--doctor-range-error', async (app) => {
  await openZonesStep(app, 'Doctor');
  await app.fillField('Lowest', '110');
  await app.fillField('Highest', '90');
  await app.pressControl('Continue');
  await app.expectText('Must be above the lowest, 110.');
});

defineScreenState('setup--custom-zones', async (app) => {
  await openZonesStep(app, 'My own');
  await app.fillField('Zone 2 starts', '95');
  await app.expectText('95–116');
});

defineScreenState('setup--custom-zones-error', async (app) => {
  await openZonesStep(app, 'My own');
  await app.fillField('Zone 3 starts', '98');
  await app.pressControl(/^Zone 5/, 'radio');
  await app.pressControl('Continue');
  await expect(app.page.getByText('Must be above 100, where zone 2 starts.')).toBeInViewport();
});

defineScreenState('setup--goal', openGoalStep);

defineScreenState('setup--program-date', async (app) => {
  await openGoalStep(app);
  await app.pressControl(/^12-week program/, 'switch');
  await app.pickDate('Start date', '2027-05-17');
  await app.expectText('17 May 2027');
});

defineScreenState('setup--goal-error', async (app) => {
  await openGoalStep(app);
  await app.fillField('Minutes a day', '200');
  await app.pressControl('Finish setup');
  await app.expectText('Enter 5 to 180 minutes.');
});
