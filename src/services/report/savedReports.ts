import { v4 as createUuid } from 'uuid';

import type { Report } from '@/domain/report';
import { getTimestamp } from '@/platform/clock';
import { ReportStorage } from '@/storage/reportStorage';

import type { UserContext } from '../context';

export function getReportStorage({ dependencies, userStorage }: UserContext): ReportStorage {
  return new ReportStorage(dependencies.storage, userStorage.userPrefix);
}

/** Stores the data of `report` rather than its PDF, because the system can purge files. */
export function saveReport(context: UserContext, report: Report): Promise<void> {
  const savedAt = getTimestamp(context.dependencies.clock);
  return context.dataStore.runWriteTask(() =>
    getReportStorage(context).writeReport(createUuid(), report, savedAt),
  );
}

export function deleteSavedReport(context: UserContext, reportId: string): Promise<void> {
  return context.dataStore.runWriteTask(() => getReportStorage(context).deleteReport(reportId));
}
