import {
  calculateZoneBands,
  createZoneBands,
  findZone,
  getOffsetFromRange,
  listZoneBounds,
} from './zones';

test('calculateZoneBands rounds each bound to the nearest integer', () => {
  expect(calculateZoneBands(166)).toEqual([
    { zone: 1, lowBpm: 83, highBpm: 100 },
    { zone: 2, lowBpm: 100, highBpm: 116 },
    { zone: 3, lowBpm: 116, highBpm: 133 },
    { zone: 4, lowBpm: 133, highBpm: 149 },
    { zone: 5, lowBpm: 149, highBpm: 166 },
  ]);
});

test('listZoneBounds inverts createZoneBands', () => {
  const zoneBands = createZoneBands([70, 85, 100, 120, 140, 160]);

  expect(listZoneBounds(zoneBands)).toEqual([70, 85, 100, 120, 140, 160]);
});

test('createZoneBands throws for fewer than 6 bounds', () => {
  expect(() => createZoneBands([70, 85])).toThrow('boundsBpm must have 6 elements, received 2');
});

test.each([
  [82, null],
  [83, 1],
  [100, 2],
  [190, 5],
])('findZone maps %i bpm to zone %s', (bpm, expectedZone) => {
  expect(findZone(calculateZoneBands(166), bpm)).toBe(expectedZone);
});

test.each([
  [88, -12],
  [100, 0],
  [116, 0],
  [124, 8],
])('getOffsetFromRange maps %i bpm to %i for 100–116', (bpm, expectedOffset) => {
  expect(getOffsetFromRange(bpm, { lowBpm: 100, highBpm: 116 })).toBe(expectedOffset);
});
