import { v4 as createUuid } from 'uuid';
import type { ClinicAppointment } from '@/src/shared/appointments/appointmentRecord';
import type { SavedDate } from '@/src/shared/keyDates/savedDateRecord';
import { buildSampleTimestamps } from './sampleDates';

const APPOINTMENTS = [
  { date: '2025-03-04', time: '09:15', title: 'First midwife visit', note: '' },
  { date: '2025-03-31', time: '14:00', title: 'Nuchal scan', note: '' },
  {
    date: '2025-05-26',
    time: '11:20',
    title: 'Anatomy scan',
    note: 'Ask for an extra printout.',
    askedQuestions: 'Ask for an extra printout.',
  },
  {
    date: '2025-06-27',
    time: '10:30',
    title: 'Midwife',
    location: 'Riverside Clinic',
    note: 'Leg cramps at night: anything I can do?\nIs it fine to fly in August?\nWhen do birth classes start?',
  },
  {
    date: '2025-07-04',
    time: '08:00',
    title: 'Glucose test',
    note: 'Bring a book.',
    location: 'City Hospital, floor 2',
  },
  { date: '2025-08-15', time: null, title: 'Maternity ward tour', note: '' },
];

export function buildSampleAppointments(pregnancyId: string): ClinicAppointment[] {
  return APPOINTMENTS.map((fields) => ({
    id: createUuid(),
    pregnancyId,
    askedQuestions: null,
    location: null,
    ...fields,
    ...buildSampleTimestamps('2025-03-01'),
  }));
}

export function buildSampleSavedDates(pregnancyId: string): SavedDate[] {
  return [
    {
      id: createUuid(),
      pregnancyId,
      date: '2025-07-26',
      title: 'Birth class',
      ...buildSampleTimestamps('2025-06-01'),
    },
  ];
}
