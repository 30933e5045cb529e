import { createStore } from 'zustand/vanilla';

import { SerialQueue } from '@/storage/serialQueue';
import { writeSessionRecord } from '@/storage/sessionRecord';
import { UserStorage } from '@/storage/userStorage';
import { StorageWriteError } from '@/store/userDataStore';

import type { AppContext } from '../context';
import { TokenManager } from '../tokenManager';
import { DeletionRequests } from './deletionRequests';

interface Wipe {
  userId: string;
  tokenManager: TokenManager;
}

/** Removes the data of a signed-out user from the phone and queues her deletion request. */
export class AccountDeletion {
  readonly status = createStore(() => ({ hasWipeFailed: false }));
  readonly requests: DeletionRequests;
  private readonly wipeQueue = new SerialQueue();
  private unfinishedWipe: Wipe | null = null;

  constructor(private readonly context: AppContext) {
    this.requests = new DeletionRequests(context);
  }

  /** Never rejects: a failure sets `hasWipeFailed`. */
  async startWipe(userId: string, tokenManager: TokenManager): Promise<void> {
    this.unfinishedWipe = { userId, tokenManager };
    await this.retryWipe();
  }

  /** Continues the wipe of an earlier launch with the tokens that it left in the keychain. */
  async resumeWipe(userId: string): Promise<void> {
    const { dependencies, publicClient } = this.context;
    const tokenManager = new TokenManager(userId, dependencies.tokenStore, publicClient);
    await tokenManager.loadTokens();
    await this.startWipe(userId, tokenManager);
  }

  /** Never rejects: a failure sets `hasWipeFailed`. */
  retryWipe(): Promise<void> {
    return this.completeWipe().catch(() => this.status.setState({ hasWipeFailed: true }));
  }

  /** Resolves when no wipe is unfinished, and otherwise rejects with `StorageWriteError`. */
  completeWipe(): Promise<void> {
    return this.wipeQueue.runTask(async () => {
      if (this.unfinishedWipe !== null) {
        await this.runWipe(this.unfinishedWipe).catch((error: unknown) => {
          throw new StorageWriteError(`The wipe did not finish: ${String(error)}`);
        });
        this.unfinishedWipe = null;
        this.status.setState({ hasWipeFailed: false });
      }
    });
  }

  /** Every step can be repeated. The record and the tokens go last, as `resumeWipe` needs both. */
  private async runWipe({ userId, tokenManager }: Wipe): Promise<void> {
    const { storage } = this.context.dependencies;
    try {
      await new UserStorage(storage, userId).deleteAllData();
    } finally {
      await this.requests.queueRequest(await tokenManager.getTokens());
    }
    await writeSessionRecord(storage, { userId: null });
    await tokenManager.close();
  }
}
