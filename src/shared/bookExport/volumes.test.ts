import { splitIntoVolumes } from './volumes';

/** Takes the megabytes of each section, or of each of its entries, by the section's id. */
function splitSections(megabytesById) {
  const sections = Object.keys(megabytesById).map((id) => ({
    id,
    type: id.startsWith('month') ? 'chapter' : id,
    entries: [megabytesById[id]].flat(),
  }));
  return splitIntoVolumes(sections, ({ entries }) =>
    entries.reduce((sum, megabytes) => sum + megabytes * 1e6, 0),
  );
}

function listVolumeIds(megabytesById) {
  return splitSections(megabytesById).map((volume) => volume.map(({ id }) => id));
}

it('keeps exactly 15 MB in one volume', () => {
  expect(listVolumeIds({ month1: 10, month2: 5 })).toEqual([['month1', 'month2']]);
});

it('splits more than 15 MB between months', () => {
  expect(listVolumeIds({ month1: 10, month2: 5, month3: 0.1 })).toEqual([['month1', 'month2'], ['month3']]);
});

it('keeps a month whole if one volume can hold it', () => {
  expect(listVolumeIds({ month1: 10, month2: [4, 4, 7] })).toEqual([['month1'], ['month2']]);
});

it('splits a month of more than 15 MB between its entries', () => {
  expect(splitSections({ month1: [7, 8, 0, 6, 5] })).toMatchObject([
    [{ id: 'month1', entries: [7, 8, 0] }],
    [{ id: 'month1', entries: [6, 5] }],
  ]);
});

it('keeps an entry of more than 15 MB whole', () => {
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
