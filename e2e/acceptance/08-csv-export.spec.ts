import { expect } from '@playwright/test';
import { buildRide } from '../../test/builders';
import { test } from '../appDriver';

test('shares a file with the header and one matching row for each of two rides', async ({
  app,
}) => {
  await app.launchConfigured({
    rides: [
      { ride: buildRide({ localDate: '2027-05-11', note: 'River loop, "Eco"' }) },
      { ride: buildRide({ localDate: '2027-05-12', distanceM: null, avgHr: 111 }) },
    ],
  });

  await app.pressControl('History', 'tab');
  await app.pressControl('Export');
  await app.pressControl('Share file');

  const expectedContent =
    '\uFEFFdate,start,duration_s,distance_m,avg_hr,max_hr,z1_s,z2_s,z3_s,z4_s,z5_s,target_zone,in_target_s,note\r\n' +
    '2027-05-11,08:00:00,1800,9000,108,128,300,1200,300,0,0,2,1200,"River loop, ""Eco"""\r\n' +
    '2027-05-12,08:00:00,1800,,111,128,300,1200,300,0,0,2,1200,\r\n';
  await expect
    .poll(() => app.runInApp(({ ports }) => ports.fileSharing.sharedFiles))
    .toEqual([{ name: 'rides-20270513.csv', format: 'csv', content: expectedContent }]);
});
