import * as v from '@badrap/valita';

export const uploadSchema = v.object({ id: v.string() });
