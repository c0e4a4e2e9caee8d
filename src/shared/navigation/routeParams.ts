import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { BackupParams } from './backupParams';
import type { CalendarParams, CalendarTabParams } from './calendarParams';
import type { DiaryParams } from './diaryParams';
import type { PictureParams } from './pictureParams';
import type { TodayParams } from './todayParams';
import type { ToolParams } from './toolParams';
import type { WeightParams } from './weightParams';

export type TabParams = {
  Today: undefined;
  Calendar: CalendarTabParams;
  Diary: undefined;
  Weights: undefined;
};

export type RootStackParams = TodayParams &
  CalendarParams &
  DiaryParams &
  PictureParams &
  ToolParams &
  WeightParams &
  BackupParams & {
    Setup: undefined;
    Tabs: NavigatorScreenParams<TabParams> | undefined;
    Settings: undefined;
    Language: undefined;
    Region: undefined;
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
