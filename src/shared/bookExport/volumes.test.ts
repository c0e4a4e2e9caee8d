import { splitIntoVolumes } from './volumes';

/** Takes each section's megabytes by its id, and returns the ids in each volume. */
function listVolumeIds(megabytesById) {
  const sections = Object.keys(megabytesById).map((id) => ({
    id,
    type: id.startsWith('month') ? 'chapter' : id,
  }));
  return splitIntoVolumes(sections, ({ id }) => megabytesById[id] * 1e6).map((volume) =>
    volume.map(({ id }) => id),
  );
}

it('keeps exactly 15 MB in one volume', () => {
  expect(listVolumeIds({ month1: 10, month2: 5 })).toEqual([['month1', 'month2']]);
});

it('splits more than 15 MB between months', () => {
  expect(listVolumeIds({ month1: 10, month2: 5, month3: 0.1 })).toEqual([['month1', 'month2'], ['month3']]);
});

it('keeps a month of more than 15 MB whole', () => {
  expect(listVolumeIds({ month1: 1, month2: 20, month3: 1 })).toEqual([['month1'], ['month2'], ['month3']]);
});

it('gives months without photos no volume of their own', () => {
  expect(listVolumeIds({ month1: 0, month2: 20, month3: 0 })).toEqual([['month1', 'month2', 'month3']]);
});

it('keeps the belly sequence and the birth with the last month', () => {
  expect(listVolumeIds({ month9: 10, month10: 4, belly: 1, birth: 1 })).toEqual([
    ['month9'],
    ['month10', 'belly', 'birth'],
  ]);
});
