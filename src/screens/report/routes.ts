import { ReportScreen } from './ReportScreen';
import { SavedReportListScreen } from './SavedReportListScreen';
import { SavedReportScreen } from './SavedReportScreen';

export type ReportParamList = {
  Report: undefined;
  SavedReportList: undefined;
  SavedReport: { reportId: string };
};

export const reportScreens = {
  Report: () => ReportScreen,
  SavedReportList: () => SavedReportListScreen,
  SavedReport: () => SavedReportScreen,
};
