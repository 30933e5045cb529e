/** Babel replaces `process.env.EBBA_API_URL` with its value when Metro builds the bundle. */
declare const process: { env: { EBBA_API_URL?: string } };
