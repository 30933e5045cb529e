export const medicalHelp = {};
