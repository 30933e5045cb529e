import * as v from '@badrap/valita';
import { createStore } from 'zustand/vanilla';

import { requestDeletion } from '@/api/account';
import type { SessionTokens } from '@/api/auth';
import { isTransientError } from '@/api/errors';
import { SerialQueue } from '@/storage/serialQueue';

import type { AppContext } from '../context';
import { RetryingTask } from '../retryingTask';

type DeletionRequestStatus = 'none' | 'waiting' | 'confirmed' | 'refused';

const credentialsSchema = v.array(v.object({ userId: v.string(), refresh: v.string() }));

type Credential = v.Infer<typeof credentialsSchema>[number];

/** Sends deletion requests. Their credentials stay in the keychain until the server answers. */
export class DeletionRequests {
  readonly status = createStore<DeletionRequestStatus>(() => 'none');
  readonly delivery: RetryingTask;
  private readonly keychainQueue = new SerialQueue();
  /** These stay in the keychain until `dismissOutcome`, so that a restart hides no refusal. */
  private readonly refusedTokens = new Set<string>();

  constructor(private readonly context: AppContext) {
    this.delivery = new RetryingTask(context.deviceStore, () => this.sendRequests());
  }

  /** Without `tokens` the server cannot identify the account, which counts as a refusal. */
  async queueRequest(tokens: SessionTokens | null): Promise<void> {
    if (tokens === null) {
      this.status.setState('refused');
      return;
    }
    await this.updateCredentials((credentials) => [
      ...credentials.filter(({ userId }) => userId !== tokens.user_id),
      { userId: tokens.user_id, refresh: tokens.refresh },
    ]);
    this.status.setState('waiting');
    void this.delivery.runImmediately();
  }

  /** Hides a confirmation or refusal. If the keychain write fails, the refusal reappears. */
  dismissOutcome(): void {
    if (this.status.getState() !== 'waiting') {
      this.status.setState('none');
    }
    if (this.refusedTokens.size > 0) {
      this.deleteCredentials([...this.refusedTokens]).catch(() => undefined);
      this.refusedTokens.clear();
    }
  }

  private async sendRequests(): Promise<void> {
    for (const { refresh } of await this.keychainQueue.runTask(() => this.readCredentials())) {
      this.status.setState('waiting');
      this.status.setState(await this.sendRequest(refresh));
    }
  }

  private async sendRequest(refresh: string): Promise<'confirmed' | 'refused'> {
    try {
      await requestDeletion(this.context.publicClient, refresh);
    } catch (error) {
      if (isTransientError(error)) {
        throw error;
      }
      this.refusedTokens.add(refresh);
      return 'refused';
    }
    await this.deleteCredentials([refresh]);
    return 'confirmed';
  }

  private async readCredentials(): Promise<Credential[]> {
    const storedValue = await this.context.dependencies.tokenStore.readToken('deletion');
    return credentialsSchema.parse(JSON.parse(storedValue ?? '[]'));
  }

  private deleteCredentials(refreshTokens: string[]): Promise<void> {
    return this.updateCredentials((credentials) =>
      credentials.filter(({ refresh }) => !refreshTokens.includes(refresh)),
    );
  }

  private updateCredentials(update: (credentials: Credential[]) => Credential[]): Promise<void> {
    const { tokenStore } = this.context.dependencies;
    return this.keychainQueue.runTask(async () => {
      // An entry whose Keystore key is lost stays unreadable, and must not block a new request.
      const credentials = update(await this.readCredentials().catch(() => []));
      await (credentials.length > 0
        ? tokenStore.writeToken('deletion', JSON.stringify(credentials))
        : tokenStore.deleteToken('deletion'));
    });
  }
}
