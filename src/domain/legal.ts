export const LEGAL_DOCUMENTS = ['terms', 'privacyNotice', 'medicalNotice'] as const;
export type LegalDocument = (typeof LEGAL_DOCUMENTS)[number];

/** The server records this at sign-up. Increase it when the meaning of a legal text changes. */
export const TERMS_VERSION = '1';
