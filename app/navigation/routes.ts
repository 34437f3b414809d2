import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Mode } from '../../src/constants/modes';
import type { LocalDate } from '../../src/domain/types';

export type TabParams = {
  Log: undefined;
  History: undefined;
  Settings: undefined;
};

export type StackParams = {
  Welcome: undefined;
  ModeChoice: undefined;
  SubjectChoice: { mode: Mode };
  /** Without params after a restore, which brings its own mode and label. */
  Permission: { mode: Mode; subjectLabel: string } | undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  DayDetail: { localDate: LocalDate };
  SubjectLabel: undefined;
  DeleteAll: undefined;
  About: undefined;
};

export type StackProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;
