import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import { formatAppointmentWithTime } from '@/src/shared/appointments/appointmentText';
import { countDaysBetween, type IsoDate } from '@/src/shared/dates/calendarDate';
import { formatMonthDay, formatRelativeDate } from '@/src/shared/dates/dateText';
import { capitalizeText, joinDetails } from '@/src/shared/i18n/textFormat';
import { formatCountdown } from '@/src/shared/pregnancy/gestationLabels';
import { isTestWindow } from '@/src/shared/pregnancy/milestones';
import { formatMilestoneTitle } from '@/src/shared/pregnancy/milestoneText';
import type { PregnancyTimeline } from '@/src/shared/pregnancy/pregnancyPeriod';
import { getPregnancyPolicy } from '@/src/shared/pregnancy/pregnancyPolicy';
import type { KeyDate } from './keyDates';
import type { PlanningDate } from './planningDates';

const PLANNING_TEXTS: Record<
  PlanningDate['name'],
  { title: MessageDescriptor; description: MessageDescriptor }
> = {
  halfway: { title: msg`Halfway`, description: msg`20 of 40 weeks` },
  flightLetter: {
    title: msg`Flying`,
    description: msg`Airlines often ask for a letter`,
  },
  ukLeaveNotice: { title: msg`Last day to tell your employer`, description: msg`For UK maternity leave` },
  ukLeaveStart: { title: msg`Earliest start of leave`, description: msg`For UK maternity leave` },
  dogDay: {
    title: msg`Day of the Dog`,
    description: msg`The first in month 5. It is a custom, and any day will do`,
  },
  fortnightlyCheckups: {
    title: msg`Checkups every 2 weeks`,
    description: msg`From week 24, after one every 4 weeks`,
  },
  weeklyCheckups: { title: msg`Checkups every week`, description: msg`From week 36` },
  flightCertificate: { title: msg`Flying`, description: msg`JAL and ANA ask for a medical certificate` },
  prenatalLeaveStart: {
    title: msg`Leave can start`,
    description: msg`Japan’s statutory leave, if you ask for it`,
  },
  postnatalLeaveEnd: {
    title: msg`Last day of leave`,
    description: msg`56 days after the birth, and it moves with the birth date`,
  },
};

/** After a loss, a title that the user wrote is replaced by the name of its type. */
export function formatKeyDateTitle(
  timeline: PregnancyTimeline,
  keyDate: KeyDate,
  uses24HourClock: boolean,
): string {
  const { areAppointmentsVisible } = getPregnancyPolicy(timeline);
  switch (keyDate.type) {
    case 'today':
      return t`Today`;
    case 'birth':
      return t`Born`;
    case 'dueDate':
      return t`Due date`;
    case 'appointment':
      return areAppointmentsVisible
        ? formatAppointmentWithTime(keyDate.appointment, uses24HourClock)
        : t`Appointment`;
    case 'savedDate':
      return areAppointmentsVisible ? keyDate.savedDate.title : t`Your date`;
    case 'planning':
      return t(PLANNING_TEXTS[keyDate.name].title);
    case 'milestone':
      return formatMilestoneTitle(keyDate.milestone);
  }
}

export function formatPlanningDescription(name: PlanningDate['name']): string {
  return t(PLANNING_TEXTS[name].description);
}

/** The second line of a timeline row, which can be empty. Only an ongoing pregnancy counts the days to a date. */
export function formatKeyDateDetail(timeline: PregnancyTimeline, keyDate: KeyDate, today: IsoDate): string {
  const { isCountdownVisible, areAppointmentsVisible } = getPregnancyPolicy(timeline);
  const distance = isCountdownVisible && keyDate.date >= today ? formatRelativeDate(keyDate.date, today) : '';
  switch (keyDate.type) {
    case 'today':
      return formatCountdown(countDaysBetween(today, timeline.dueDate));
    case 'birth':
    case 'dueDate':
      return capitalizeText(distance);
    case 'appointment':
      return joinDetails(capitalizeText(distance), areAppointmentsVisible && keyDate.appointment.location);
    case 'savedDate':
      return areAppointmentsVisible ? joinDetails(t`Your date`, distance) : '';
    case 'planning':
      return formatPlanningDescription(keyDate.name);
    case 'milestone':
      return isTestWindow(keyDate.milestone)
        ? t`Until ${{ date: formatMonthDay(keyDate.lastDate) }}`
        : capitalizeText(distance);
  }
}
