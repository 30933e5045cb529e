import * as v from '@badrap/valita';
import { createStore } from 'zustand/vanilla';

import { refreshSession, type SessionTokens } from '@/api/auth';
import type { AccessTokenSource, HttpClient } from '@/api/client';
import { hasStatus, SignInRequiredError } from '@/api/errors';
import type { TokenStore } from '@/platform/tokenStore';
import { SerialQueue } from '@/storage/serialQueue';

const tokensSchema: v.Type<SessionTokens> = v.object({
  user_id: v.string(),
  access: v.string(),
  refresh: v.string(),
});

/** Supplies the tokens of one user, and never those of another. */
export class TokenManager implements AccessTokenSource {
  readonly status = createStore(() => ({ isSignInRequired: false }));
  private tokens: SessionTokens | null = null;
  private renewal: Promise<string> | null = null;
  private isClosed = false;
  private readonly keychainQueue = new SerialQueue();

  constructor(
    private readonly userId: string,
    private readonly tokenStore: TokenStore,
    private readonly publicClient: HttpClient,
  ) {}

  /** Reads the tokens from the keychain. A missing or unreadable entry requires a new sign-in. */
  loadTokens(): Promise<void> {
    return this.keychainQueue.runTask(async () => {
      try {
        const storedValue = await this.tokenStore.readToken('session');
        const tokens = tokensSchema.parse(JSON.parse(storedValue ?? 'null'));
        this.setTokens(tokens.user_id === this.userId ? tokens : null);
      } catch {
        this.setTokens(null);
      }
    });
  }

  saveTokens({ user_id, access, refresh }: SessionTokens): Promise<void> {
    return this.keychainQueue.runTask(async () => {
      if (this.isClosed) {
        throw new SignInRequiredError('saveTokens was called after close');
      }
      const tokens = { user_id, access, refresh };
      await this.tokenStore.writeToken('session', JSON.stringify(tokens));
      this.setTokens(tokens);
    });
  }

  async getTokens(): Promise<SessionTokens | null> {
    await this.keychainQueue.waitUntilIdle();
    return this.tokens;
  }

  async getAccessToken(): Promise<string> {
    return (await this.requireTokens()).access;
  }

  async renewAccessToken(refusedToken: string): Promise<string> {
    const tokens = await this.requireTokens();
    if (tokens.access !== refusedToken) {
      return tokens.access;
    }
    this.renewal ??= this.requestAccessToken(tokens).finally(() => {
      this.renewal = null;
    });
    return this.renewal;
  }

  /** Ends authenticated requests and removes the tokens from the keychain. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.keychainQueue.runTask(() => this.tokenStore.deleteToken('session'));
  }

  private async requireTokens(): Promise<SessionTokens> {
    const tokens = await this.getTokens();
    if (tokens === null || this.isClosed) {
      throw new SignInRequiredError('The session has no tokens');
    }
    return tokens;
  }

  private async requestAccessToken({ refresh }: SessionTokens): Promise<string> {
    try {
      const tokens = await refreshSession(this.publicClient, refresh);
      await this.saveTokens(tokens);
      return tokens.access;
    } catch (error) {
      if (hasStatus(error, 401)) {
        this.setTokens(null);
        throw new SignInRequiredError('The server refused the refresh token');
      }
      throw error;
    }
  }

  private setTokens(tokens: SessionTokens | null): void {
    this.tokens = tokens;
    this.status.setState({ isSignInRequired: tokens === null });
  }
}
