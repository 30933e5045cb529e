import * as v from '@badrap/valita';

export const studySchema = v.object({ state: v.string() });
