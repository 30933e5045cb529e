import type { medicalHelp as english } from '../en/medicalHelp';

export const medicalHelp: typeof english = {};
