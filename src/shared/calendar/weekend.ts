import { getUtcMidnight, type IsoDate } from '@/src/shared/dates/calendarDate';

const [SUNDAY, THURSDAY, FRIDAY, SATURDAY] = [0, 4, 5, 6];

/** The regions whose weekend is not Saturday and Sunday, from CLDR. Hermes has no `Intl.Locale` to ask. */
const REGIONAL_WEEKENDS = [
  {
    weekdays: [FRIDAY, SATURDAY],
    regionCodes: ['BH', 'DZ', 'EG', 'IL', 'IQ', 'JO', 'KW', 'LY', 'OM', 'QA', 'SA', 'SD', 'SY', 'YE'],
  },
  { weekdays: [THURSDAY, FRIDAY], regionCodes: ['AF'] },
  { weekdays: [FRIDAY], regionCodes: ['IR'] },
  { weekdays: [SUNDAY], regionCodes: ['IN', 'UG'] },
];

export function isWeekendDate(date: IsoDate, regionCode: string | null): boolean {
  const weekend = REGIONAL_WEEKENDS.find(({ regionCodes }) => regionCodes.includes(regionCode ?? ''));
  return (weekend?.weekdays ?? [SATURDAY, SUNDAY]).includes(new Date(getUtcMidnight(date)).getUTCDay());
}
