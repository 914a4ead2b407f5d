import { fillField, pressControl } from '../renderApp';
import { endRide, renderRide } from '../rideActions';

test('shares a file with the header and one matching row for each of two rides', async () => {
  const app = await renderRide();
  await app.sendBpm(108, 121);
  await endRide();
  await fillField('Note', 'River loop, "Eco"');
  await pressControl('Save ride');
  await app.sendBpm(null, 59);
  await pressControl('Home', 'tab');
  await pressControl('Start ride');
  await app.sendBpm(125, 61);
  await endRide();
  await pressControl('Save ride');

  await pressControl('Export');
  await pressControl('Share file');

  // Each ride's first reading and fix arrive after 1 s, and the first state needs 5 s more.
  // The simulated fixes are 5.006 m apart.
  const expectedContent =
    '\uFEFFdate,start,duration_s,distance_m,avg_hr,max_hr,z1_s,z2_s,z3_s,z4_s,z5_s,target_zone,in_target_s,note\r\n' +
    '2027-05-13,09:00:00,121,601,108,108,0,120,0,0,0,2,115,"River loop, ""Eco"""\r\n' +
    '2027-05-13,09:03:00,61,300,125,125,0,0,60,0,0,2,0,\r\n';
  expect(app.device.fileSharing.sharedFiles).toEqual([
    { name: 'rides-20270513.csv', format: 'csv', content: expectedContent },
  ]);
});
