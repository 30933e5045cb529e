import * as v from '@badrap/valita';

export const savedReportSchema = v.object({ id: v.string() });
