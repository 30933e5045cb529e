import { createStore, type StoreApi } from 'zustand/vanilla';

import { SerialQueue } from '@/storage/serialQueue';
import type { UserData } from '@/storage/userData';
import type { UserStorage } from '@/storage/userStorage';

/** Returns the properties to replace. It must be pure, because it runs more than once. */
export type UserDataUpdate = (data: UserData) => Partial<UserData>;

export class StorageWriteError extends Error {}

export function throwWriteError(error: unknown): never {
  throw new StorageWriteError(`Storage rejected the write: ${String(error)}`);
}

function applyUpdate(data: UserData, update: UserDataUpdate): UserData {
  return { ...data, ...update(data) };
}

/** Holds the data of one user in memory and serialises every write to storage. */
export class UserDataStore {
  /** The data that storage has accepted. Services read this. */
  readonly saved: StoreApi<UserData>;
  /** The saved data with the pending updates applied. Screens read this. */
  readonly optimistic: StoreApi<UserData>;
  private readonly pendingUpdates: UserDataUpdate[] = [];
  private readonly writeQueue = new SerialQueue();
  private isClosed = false;

  constructor(
    private readonly userStorage: UserStorage,
    data: UserData,
  ) {
    this.saved = createStore(() => data);
    this.optimistic = createStore(() => data);
  }

  /**
   * Shows `update` at once and resolves when storage has accepted all of it. Otherwise the update
   * is rolled back and the promise rejects with `StorageWriteError`.
   */
  async updateData(update: UserDataUpdate): Promise<void> {
    this.assertOpen();
    this.optimistic.setState(update);
    this.pendingUpdates.push(update);
    await this.writeQueue.runTask(() => this.writeUpdate(update));
  }

  /** Runs a write outside `UserData` in the same queue. A failure becomes `StorageWriteError`. */
  async runWriteTask(task: () => Promise<void>): Promise<void> {
    this.assertOpen();
    await this.writeQueue.runTask(task).catch(throwWriteError);
  }

  /** Does nothing after `close`, so that a delayed cache write cannot follow a deletion. */
  async writeCacheEntry(name: string, value: string): Promise<void> {
    if (!this.isClosed) {
      await this.writeQueue.runTask(() => this.userStorage.writeCacheEntry(name, value));
    }
  }

  /** Refuses further writes and resolves when the accepted ones have finished. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.writeQueue.waitUntilIdle();
  }

  private assertOpen(): void {
    if (this.isClosed) {
      throw new StorageWriteError('The store is closed');
    }
  }

  private async writeUpdate(update: UserDataUpdate): Promise<void> {
    try {
      const previous = this.saved.getState();
      const next = applyUpdate(previous, update);
      await this.userStorage.writeChanges(previous, next).catch(throwWriteError);
      this.saved.setState(next, true);
    } finally {
      this.pendingUpdates.shift();
      this.optimistic.setState(
        this.pendingUpdates.reduce(applyUpdate, this.saved.getState()),
        true,
      );
    }
  }
}
