import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AuthParamList } from '@/screens/auth/routes';
import type { BackupParamList } from '@/screens/backup/routes';
import type { DiaryParamList } from '@/screens/diary/routes';
import type { LearnParamList, LearnTabParams } from '@/screens/learn/routes';
import type { OnboardingParamList } from '@/screens/onboarding/routes';
import type { PredictionParamList } from '@/screens/prediction/routes';
import type { PrivacyParamList } from '@/screens/privacy/routes';
import type { ProfileParamList } from '@/screens/profile/routes';
import type { ReminderParamList } from '@/screens/reminders/routes';
import type { ReportParamList } from '@/screens/report/routes';

export type TabParamList = {
  Home: undefined;
  Diary: undefined;
  Learn: LearnTabParams;
  Reminders: undefined;
  Profile: undefined;
};

export type StackParamList = { Tabs: NavigatorScreenParams<TabParamList> } & AuthParamList &
  BackupParamList &
  DiaryParamList &
  LearnParamList &
  OnboardingParamList &
  PredictionParamList &
  PrivacyParamList &
  ProfileParamList &
  ReminderParamList &
  ReportParamList;

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;
