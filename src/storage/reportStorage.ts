import * as v from '@badrap/valita';

import { splitIntoChunks } from '@/domain/chunks';
import { listAllEntries, upsertEntries } from '@/domain/diary';
import type { Report } from '@/domain/report';
import type { KeyValueStorage } from '@/platform/keyValueStorage';

import { encodeDocument, readDocument } from './document';
import { diaryEntrySchema } from './schemas/diary';
import { type SavedReportHeader, savedReportHeaderSchema } from './schemas/savedReport';

/** An entry takes at most 1.3 KB, so a chunk stays well below Android's row limit of 2 MB. */
const MAX_CHUNK_ENTRY_COUNT = 500;
const HEADER_NAME = 'header';

const chunkSchema = v.array(diaryEntrySchema);

export interface SavedReportItem {
  id: string;
  /** `null` if it is unreadable. The report is still listed, so that it can be deleted. */
  header: SavedReportHeader | null;
}

/** Stores each report as a header and chunks of entries, apart from the data read at launch. */
export class ReportStorage {
  private readonly prefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    userPrefix: string,
  ) {
    this.prefix = `${userPrefix}report/`;
  }

  /** Returns the reports, newest first. */
  async listReports(): Promise<SavedReportItem[]> {
    const headerSuffix = `/${HEADER_NAME}`;
    const ids = (await this.listKeys(this.prefix))
      .filter((key) => key.endsWith(headerSuffix))
      .map((key) => key.slice(this.prefix.length, -headerSuffix.length));
    const items = await Promise.all(
      ids.map(async (id) => ({
        id,
        header: await this.readPart(id, HEADER_NAME, savedReportHeaderSchema).catch(() => null),
      })),
    );
    const getSaveTime = ({ header }: SavedReportItem) => (header ? Date.parse(header.savedAt) : 0);
    return items.sort((first, second) => getSaveTime(second) - getSaveTime(first));
  }

  /** Rejects if any part is missing or unreadable. */
  async readReport(id: string): Promise<Report> {
    const { metadata, chunkCount } = await this.readPart(id, HEADER_NAME, savedReportHeaderSchema);
    const chunks = await Promise.all(
      Array.from({ length: chunkCount }, (_, index) => this.readPart(id, index, chunkSchema)),
    );
    return { ...metadata, diary: upsertEntries({}, chunks.flat()) };
  }

  /** Writes all parts in one transaction. */
  writeReport(id: string, { diary, ...metadata }: Report, savedAt: string): Promise<void> {
    const chunks = splitIntoChunks(listAllEntries(diary), MAX_CHUNK_ENTRY_COUNT);
    const header = savedReportHeaderSchema.parse({ savedAt, metadata, chunkCount: chunks.length });
    return this.storage.setMany({
      [this.getKey(id, HEADER_NAME)]: encodeDocument(header),
      ...Object.fromEntries(
        chunks.map((chunk, index) => [this.getKey(id, index), encodeDocument(chunk)]),
      ),
    });
  }

  async deleteReport(id: string): Promise<void> {
    await this.storage.removeMany(await this.listKeys(this.getKey(id, '')));
  }

  private getKey(id: string, partName: string | number): string {
    return `${this.prefix}${id}/${partName}`;
  }

  private async listKeys(prefix: string): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  private async readPart<Data>(
    id: string,
    partName: string | number,
    schema: v.Type<Data>,
  ): Promise<Data> {
    const data = await readDocument(this.storage, this.getKey(id, partName), schema);
    if (data === null) {
      throw new Error(`Part ${partName} of report ${id} is missing`);
    }
    return data;
  }
}
