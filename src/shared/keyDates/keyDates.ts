import type { ClinicAppointment } from '@/src/shared/appointments/appointmentRecord';
import { countDaysBetween, type IsoDate } from '@/src/shared/dates/calendarDate';
import { getDateOfGestDay } from '@/src/shared/pregnancy/gestation';
import { areMilestonesVisibleOn, MILESTONES, type Milestone } from '@/src/shared/pregnancy/milestones';
import { getPregnancyPolicy } from '@/src/shared/pregnancy/pregnancyPolicy';
import type { Pregnancy } from '@/src/shared/pregnancy/pregnancyRecord';
import type { Region } from '@/src/shared/settings/settings';
import { listPlanningDates, type PlanningDate } from './planningDates';
import type { SavedDate } from './savedDateRecord';

/** A date with a name, on the Key dates screen and on a Calendar row. */
export type KeyDate = { id: string; date: IsoDate } & (
  | { type: 'today' | 'birth' | 'dueDate' }
  | { type: 'appointment'; appointment: ClinicAppointment }
  | { type: 'savedDate'; savedDate: SavedDate }
  | { type: 'planning'; name: PlanningDate['name'] }
  | { type: 'milestone'; milestone: Milestone; lastDate: IsoDate }
);

interface KeyDateSources {
  pregnancy: Pregnancy;
  today: IsoDate;
  region: Region;
  appointments: readonly ClinicAppointment[];
  savedDates: readonly SavedDate[];
}

/** The end of leave is the only calculated date that follows a birth. */
function isCalculatedDateVisible(pregnancy: Pregnancy, { id, date }: KeyDate): boolean {
  return id === 'postnatalLeaveEnd'
    ? getPregnancyPolicy(pregnancy).areReferencesVisible
    : areMilestonesVisibleOn(pregnancy, date);
}

function listCalculatedDates(pregnancy: Pregnancy, region: Region): KeyDate[] {
  return [
    ...MILESTONES[region].map((milestone): KeyDate => ({
      type: 'milestone',
      id: milestone.name,
      date: getDateOfGestDay(pregnancy.dueDate, milestone.firstGestDay),
      lastDate: getDateOfGestDay(pregnancy.dueDate, milestone.lastGestDay),
      milestone,
    })),
    ...listPlanningDates(pregnancy, region).map(({ name, date }): KeyDate => ({
      type: 'planning',
      id: name,
      date,
      name,
    })),
  ].filter((keyDate) => isCalculatedDateVisible(pregnancy, keyDate));
}

/** Returns the key dates, earliest first, and on one date the most important first. */
export function listKeyDates({
  pregnancy,
  today,
  region,
  appointments,
  savedDates,
}: KeyDateSources): KeyDate[] {
  const { isBirthVisible, isDueDateVisible } = getPregnancyPolicy(pregnancy);
  const keyDates: KeyDate[] = [{ type: 'today', id: 'today', date: today }];
  if (isBirthVisible && pregnancy.endDate)
    keyDates.push({ type: 'birth', id: 'birth', date: pregnancy.endDate });
  if (isDueDateVisible) keyDates.push({ type: 'dueDate', id: 'dueDate', date: pregnancy.dueDate });
  for (const appointment of appointments) {
    keyDates.push({ type: 'appointment', id: appointment.id, date: appointment.date, appointment });
  }
  for (const savedDate of savedDates) {
    keyDates.push({ type: 'savedDate', id: savedDate.id, date: savedDate.date, savedDate });
  }
  keyDates.push(...listCalculatedDates(pregnancy, region));
  return keyDates.sort((first, second) => countDaysBetween(second.date, first.date));
}
