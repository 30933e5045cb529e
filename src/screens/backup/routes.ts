import { ExportScreen } from './ExportScreen';
import { RestoreScreen } from './RestoreScreen';

export type BackupParamList = {
  Export: undefined;
  Restore: undefined;
};

export const backupScreens = {
  Export: () => ExportScreen,
  Restore: () => RestoreScreen,
};
