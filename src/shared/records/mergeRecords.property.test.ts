import * as fc from 'fast-check';
import { combineRecordSets } from '@/tests/support/buildRecordSet';
import { createPregnancyRecordsArbitrary } from '@/tests/support/recordArbitraries';
import { mergeRecords } from './mergeRecords';
import { listRows } from './recordReferences';

const PARAMETERS = { seed: 12, numRuns: 150 };

const side = fc
  .tuple(
    createPregnancyRecordsArbitrary('first', '2023-02-01'),
    createPregnancyRecordsArbitrary('second', '2025-10-10'),
  )
  .chain((recordSets) => fc.subarray(recordSets, { minLength: 1 }))
  .map((recordSets) => combineRecordSets(...recordSets));

function mergeSides(local, incoming) {
  return mergeRecords(local, incoming, {
    answers: {},
    now: '2025-07-01T00:00:00.000Z',
    createId: () => 'overflow',
  });
}

/** Returns "id.column" for every value that is not null. */
function listValueNames(records) {
  return listRows(records).flatMap((row) =>
    Object.keys(row)
      .filter((column) => row[column] !== null)
      .map((column) => `${row.id}.${column}`),
  );
}

it('loses no record and no value, in either order', () => {
  const property = fc.property(side, side, (first, second) => {
    const expectedNames = new Set([...listValueNames(first), ...listValueNames(second)]);

    expect(new Set(listValueNames(mergeSides(first, second)))).toEqual(expectedNames);
    expect(new Set(listValueNames(mergeSides(second, first)))).toEqual(expectedNames);
  });
  fc.assert(property, PARAMETERS);
});

it('moves no record into another pregnancy', () => {
  const property = fc.property(side, side, (first, second) => {
    const movedRows = listRows(mergeSides(first, second)).filter(
      ({ id, pregnancyId }) => pregnancyId && !id.startsWith(pregnancyId),
    );

    expect(movedRows).toEqual([]);
  });
  fc.assert(property, PARAMETERS);
});

it('changes nothing in a second merge', () => {
  const property = fc.property(side, side, (first, second) => {
    const merged = mergeSides(first, second);

    expect(mergeSides(merged, second)).toEqual(merged);
  });
  fc.assert(property, PARAMETERS);
});
