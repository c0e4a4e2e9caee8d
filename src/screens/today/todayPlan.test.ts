import { getTodayPlan } from './todayPlan';

function getPlan(fields) {
  return getTodayPlan({
    state: 'ongoing',
    isEarlier: false,
    week: 24,
    hasTwins: false,
    hasBloodPressure: false,
    ...fields,
  });
}

it.each([
  [{ week: 27 }, ['write', 'bellyPhoto', 'addWeight']],
  [{ week: 27, hasBloodPressure: true }, ['write', 'bellyPhoto', 'addBloodPressure']],
  [{ week: 28 }, ['write', 'bellyPhoto', 'movements']],
  [{ week: 36, hasBloodPressure: true }, ['addBloodPressure', 'bellyPhoto', 'movements']],
  [{ week: 37 }, ['contractions', 'movements', 'whenToCall']],
  [{ week: 34, hasTwins: true }, ['contractions', 'movements', 'whenToCall']],
  [{ week: 39, state: 'birth' }, ['write', 'addWeight', 'whenToCall']],
  [{ week: 39, state: 'loss', hasBloodPressure: true }, ['write', 'addBloodPressure', 'whenToCall']],
])('gives %j the quick actions %j', (fields, expected) => {
  expect(getPlan(fields).quickActionIds).toEqual(expected);
});

it('moves the ways to add a record to More in the last weeks', () => {
  expect(getPlan({ week: 37 }).extraActionIds).toEqual(['write', 'bellyPhoto', 'addWeight']);
});

it.each([
  [{ state: 'birth' }, ['whenToCall', 'bloodPressure', 'contractions', 'movements', 'keyDates', 'reminders']],
  [{ state: 'loss' }, ['whenToCall', 'bloodPressure', 'reminders']],
  [
    { state: 'unfinished', isEarlier: true },
    ['whenToCall', 'bloodPressure', 'contractions', 'movements', 'keyDates'],
  ],
])('gives %j the tools %j', (fields, expected) => {
  expect(getPlan(fields).toolIds).toEqual(expected);
});

it.each([
  [{ week: 33 }, false],
  [{ week: 34 }, true],
  [{ week: 31, hasTwins: true }, true],
  [{ week: 38, state: 'birth' }, false],
  [{ week: 38, state: 'loss' }, false],
])('gives %j isHospitalBagOffered %s', (fields, expected) => {
  expect(getPlan(fields).isHospitalBagOffered).toBe(expected);
});
