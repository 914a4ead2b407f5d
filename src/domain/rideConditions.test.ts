import { buildConditions } from '../../test/rideBuilders';
import { getRideStatus } from './rideConditions';

test.each([
  ['inZone', { state: 'in', isStopped: true }],
  ['high', { state: 'high', isStopped: true }],
  ['low', { state: 'low' }],
  ['stopped', { state: 'low', isStopped: true }],
  ['warmingUp', { state: 'low', secInTarget: 0, nowSec: 299 }],
  ['low', { state: 'low', secInTarget: 0, nowSec: 300 }],
  ['low', { state: 'low', secInTarget: 0, secHigh: 5 }],
  ['lowNeutral', { state: 'low', isDescending: true }],
  ['lowNeutral', { state: 'low', secInTarget: 0, canPromptForEffort: false }],
  ['paused', { state: 'high', isPaused: true }],
  ['aboveLimit', { state: 'aboveLimit', isPaused: true }],
])("returns status '%s' for %j", (expectedStatus, overrides) => {
  expect(getRideStatus(buildConditions(overrides))).toBe(expectedStatus);
});
