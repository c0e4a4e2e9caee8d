import { BLOOD_PRESSURE_SQL } from './bloodPressureSql';
import { BOOK_SQL } from './bookSql';
import { CALENDAR_SQL } from './calendarSql';
import { DIARY_SQL } from './diarySql';
import { PREGNANCIES_SQL } from './pregnanciesSql';
import { TOOLS_SQL } from './toolsSql';

/** Released, so none of its parts may change. */
export const VERSION_2_MIGRATION = [
  PREGNANCIES_SQL,
  DIARY_SQL,
  CALENDAR_SQL,
  BLOOD_PRESSURE_SQL,
  BOOK_SQL,
  TOOLS_SQL,
].join('\n');
