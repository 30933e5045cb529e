import { createStore } from 'zustand/vanilla';

import { revokeSession, type SessionTokens } from '@/api/auth';
import { NewerFormatError } from '@/storage/document';
import { SerialQueue } from '@/storage/serialQueue';
import { readSessionRecord, type SessionRecord, writeSessionRecord } from '@/storage/sessionRecord';
import { StorageReadError } from '@/storage/userStorage';
import { throwWriteError } from '@/store/userDataStore';

import type { AppContext } from './context';
import type { AccountDeletion } from './deletion/accountDeletion';
import {
  closeUserSession,
  openUserSession,
  stopUserSession,
  type UserSession,
} from './userSession';

type SessionState =
  | { status: 'loading' }
  | { status: 'unreadable'; isAppOutdated: boolean }
  | { status: 'signedOut' }
  | { status: 'signedIn'; userSession: UserSession };

/** Opens and closes the `UserSession`, one transition at a time. */
export class SessionManager {
  readonly state = createStore<SessionState>(() => ({ status: 'loading' }));
  private readonly transitionQueue = new SerialQueue();

  constructor(
    private readonly context: AppContext,
    private readonly accountDeletion: AccountDeletion,
  ) {}

  /** Opens the diary of the last user without waiting for the keychain or the network. */
  restoreSession(): Promise<void> {
    return this.transitionQueue.runTask(async () => {
      if (this.findUserSession() !== null) {
        return;
      }
      try {
        this.setState(await this.readStoredState());
      } catch (error) {
        this.setState({ status: 'unreadable', isAppOutdated: error instanceof NewerFormatError });
      }
    });
  }

  /**
   * Ends all writes without signing out. Android remounts the app in the same process, where a late
   * response to this session would overwrite what the next one has stored.
   */
  releaseSession(): Promise<void> {
    return this.transitionQueue.runTask(async () => {
      const userSession = this.findUserSession();
      this.setState({ status: 'loading' });
      await userSession?.dataStore.close();
    });
  }

  /**
   * Opens the diary of the user to whom the server issued `tokens`. If that diary is unreadable, it
   * rejects with `StorageReadError` and the current session continues.
   */
  startSession(tokens: SessionTokens): Promise<void> {
    return this.transitionQueue.runTask(async () => {
      const currentSession = this.findUserSession();
      if (currentSession?.userId === tokens.user_id) {
        await currentSession.tokenManager.saveTokens(tokens);
        void currentSession.queryClient.invalidateQueries();
        return;
      }
      // The new session replaces the record and the tokens from which a wipe resumes.
      await this.accountDeletion.completeWipe();
      const userSession = await openUserSession(this.context, tokens.user_id).catch(
        (error: unknown) => {
          throw new StorageReadError(error);
        },
      );
      await this.closeCurrentSession();
      await userSession.tokenManager.saveTokens(tokens);
      await this.writeRecord({ userId: tokens.user_id });
      this.setState({ status: 'signedIn', userSession });
      this.accountDeletion.requests.dismissOutcome();
    });
  }

  /** Signs out, offline too. The data of the user stays on the phone. */
  endSession(): Promise<void> {
    return this.transitionQueue.runTask(async () => {
      const tokens = await this.findUserSession()?.tokenManager.getTokens();
      await this.closeCurrentSession();
      if (tokens) {
        // The phone held the only copy of the token, so a failed revocation leaves nothing usable.
        revokeSession(this.context.publicClient, tokens.refresh).catch(() => undefined);
      }
    });
  }

  /**
   * Signs out, wipes the user's data from the phone and requests its deletion on the server,
   * offline too. It rejects only if nothing has changed; `AccountDeletion` reports the rest.
   */
  deleteUserData(): Promise<void> {
    return this.transitionQueue.runTask(async () => {
      const userSession = this.findUserSession();
      if (userSession === null) {
        return;
      }
      await this.writeRecord({ userId: null, deletedUserId: userSession.userId });
      this.setState({ status: 'signedOut' });
      await stopUserSession(userSession);
      await this.accountDeletion.startWipe(userSession.userId, userSession.tokenManager);
    });
  }

  private async readStoredState(): Promise<SessionState> {
    const { dependencies } = this.context;
    const record = await readSessionRecord(dependencies.storage);
    if (record?.userId) {
      const userSession = await openUserSession(this.context, record.userId);
      void userSession.tokenManager.loadTokens();
      return { status: 'signedIn', userSession };
    }
    // The iOS keychain survives an uninstall, and a sign-out or deletion can be interrupted.
    await Promise.allSettled([
      record?.deletedUserId
        ? this.accountDeletion.resumeWipe(record.deletedUserId)
        : dependencies.tokenStore.deleteToken('session'),
      dependencies.notifier.cancelAllNotifications(),
      dependencies.temporaryFileStore.deleteAllFiles(),
    ]);
    return { status: 'signedOut' };
  }

  private async closeCurrentSession(): Promise<void> {
    const userSession = this.findUserSession();
    if (userSession !== null) {
      await this.writeRecord({ userId: null });
      this.setState({ status: 'signedOut' });
      await closeUserSession(userSession);
    }
  }

  private writeRecord(record: SessionRecord): Promise<void> {
    return writeSessionRecord(this.context.dependencies.storage, record).catch(throwWriteError);
  }

  private findUserSession(): UserSession | null {
    const state = this.state.getState();
    return state.status === 'signedIn' ? state.userSession : null;
  }

  private setState(state: SessionState): void {
    this.state.setState(state, true);
  }
}
