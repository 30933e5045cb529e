import { ReportScreen } from './ReportScreen';

export type ReportParamList = {
  Report: undefined;
};

export const reportScreens = {
  Report: () => ReportScreen,
};
