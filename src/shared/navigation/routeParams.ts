import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import type { BackupParams } from './backupParams';
import type { DiaryParams } from './diaryParams';
import type { WeightParams } from './weightParams';

export type TabParams = {
  Today: undefined;
  /** Each new `todayRequestId` makes the Calendar jump to today. */
  Calendar: { todayRequestId: string } | undefined;
  Diary: undefined;
  Weights: undefined;
};

export type RootStackParams = DiaryParams &
  WeightParams &
  BackupParams & {
    Setup: undefined;
    Tabs: NavigatorScreenParams<TabParams> | undefined;
    Day: { date: IsoDate };
    CountingGuide: undefined;
    ClinicVisit: undefined;
    Appointments: undefined;
    AppointmentEditor: { appointmentId?: string; date?: IsoDate };
    Settings: undefined;
    DueDate: undefined;
    Birth: undefined;
    Babies: undefined;
    NewPregnancy: undefined;
    EarlierPregnancies: undefined;
    Loss: undefined;
    Privacy: undefined;
    Sources: undefined;
    Licenses: undefined;
  };

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;
