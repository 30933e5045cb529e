/** `deletion` holds the credential of a deletion request that the server has not confirmed. */
export type TokenEntryName = 'session' | 'deletion';

export interface TokenStore {
  readToken(name: TokenEntryName): Promise<string | null>;
  writeToken(name: TokenEntryName, value: string): Promise<void>;
  deleteToken(name: TokenEntryName): Promise<void>;
}
