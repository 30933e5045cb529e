import { v4 as createUuid } from 'uuid';

import { type Account, fetchAccount } from '@/api/account';
import { ApiError, isTransientError } from '@/api/errors';
import { queryKeys } from '@/api/queryKeys';
import { type Feedback, FEEDBACK_CONSENT_VERSION } from '@/domain/feedback';
import type { Placement } from '@/domain/profile';
import {
  type ConsentKind,
  type DiscardableUpload,
  findNextUpload,
  type Upload,
  type UploadMetadata,
} from '@/domain/upload';
import { getTimestamp } from '@/platform/clock';
import { SerialQueue } from '@/storage/serialQueue';
import type { UserData } from '@/storage/userData';
import type { UserDataUpdate } from '@/store/userDataStore';

import type { UserContext } from '../context';
import { RetryingTask } from '../retryingTask';
import { queueFeedback, queueWithdrawal, removeUpload, setUploadFailed } from './queueUpdates';
import { applyServerParticipation, queueStudyChanges, queueStudyJoin } from './studyUpdates';
import { sendUpload } from './uploadRequests';

function isPermanentError(error: unknown): boolean {
  return error instanceof ApiError && error.status !== 401 && !isTransientError(error);
}

/** Sends the feedback, study changes and withdrawals of one user, in order and across restarts. */
export class UploadQueue {
  private readonly requestQueue = new SerialQueue();
  private readonly delivery: RetryingTask;
  private readonly subscriptions: (() => void)[] = [];

  constructor(private readonly context: UserContext) {
    this.delivery = new RetryingTask(context.deviceStore, () => this.sendWaitingUploads());
  }

  /** Sends uploads in the background until `close` is called. */
  start(): void {
    const { dataStore, tokenManager } = this.context;
    this.subscriptions.push(
      dataStore.saved.subscribe((data, previous) => this.handleDataChange(data, previous)),
      tokenManager.status.subscribe(({ isSignInRequired }, previous) => {
        if (previous.isSignInRequired && !isSignInRequired) {
          void this.delivery.runImmediately();
        }
      }),
    );
    this.delivery.start();
  }

  close(): void {
    this.subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    this.delivery.stop();
  }

  /** Calls with the same `id` result in one record on the server. */
  submitFeedback(id: string, { rating, text }: Feedback): Promise<void> {
    const metadata = { ...this.createMetadata(), id, textVersion: FEEDBACK_CONSENT_VERSION };
    return this.updateQueueAndSend((data) =>
      queueFeedback(data, { ...metadata, kind: 'feedback', rating, text }),
    );
  }

  joinStudy(placement: Placement): Promise<void> {
    const metadata = this.createMetadata();
    return this.updateQueueAndSend((data) => queueStudyJoin(data, placement, metadata));
  }

  /** Takes effect on the phone at once. `textVersion` is that of the granted consent. */
  withdrawConsent(consentKind: ConsentKind, textVersion: string): Promise<void> {
    const metadata = this.createMetadata();
    return this.updateQueueAndSend((data) =>
      queueWithdrawal(data, { ...metadata, kind: 'withdrawal', consentKind, textVersion }),
    );
  }

  /** Resolves after the attempt, whatever its result. */
  async retryUpload(uploadId: string): Promise<void> {
    await this.context.dataStore.updateData((data) => setUploadFailed(data, uploadId, false));
    await this.delivery.runImmediately();
  }

  /** Discarding a join withdraws it, because the server may have received it. */
  discardUpload(upload: DiscardableUpload): Promise<void> {
    return upload.kind === 'studyJoin'
      ? this.withdrawConsent('study', upload.textVersion)
      : this.updateQueueAndSend((data) => removeUpload(data, upload, data.diary));
  }

  /** Rejects unless every queued withdrawal has reached the server. */
  async sendWithdrawals(): Promise<void> {
    if (this.listWithdrawals().length > 0) {
      await this.requestQueue.runTask(async () => {
        for (const withdrawal of this.listWithdrawals()) {
          await this.deliverUpload(withdrawal);
        }
      });
    }
  }

  /** Fetches the account between uploads, so that it never predates a delivered one. */
  refreshAccount(): Promise<Account> {
    return this.requestQueue.runTask(async () => {
      const account = await fetchAccount(this.context.httpClient);
      await this.updateDataIfChanged((data) => applyServerParticipation(data, account));
      return account;
    });
  }

  private handleDataChange({ profile, diary, study }: UserData, previous: UserData): void {
    const hasChanged =
      diary !== previous.diary || profile !== previous.profile || study !== previous.study;
    if (study !== null && hasChanged) {
      // Changes are queued during a backoff too. The delivery repeats a write that fails here.
      this.trackStudyChanges().catch(() => undefined);
      void this.delivery.requestRun();
    }
    if (study === null && profile !== previous.profile) {
      // The new profile can match a participation that began on another phone.
      this.invalidateAccount();
    }
  }

  private async trackStudyChanges(): Promise<void> {
    const { dataStore, deviceStore } = this.context;
    if (dataStore.saved.getState().study !== null) {
      const { today } = deviceStore.getState();
      const metadata = this.createMetadata();
      await this.updateDataIfChanged((data) => queueStudyChanges(data, today, metadata));
    }
  }

  private async sendWaitingUploads(): Promise<void> {
    do {
      await this.trackStudyChanges();
    } while (await this.requestQueue.runTask(() => this.sendNextUpload()));
  }

  /** Returns `false` if there is nothing to send, and rejects if the upload has to be repeated. */
  private async sendNextUpload(): Promise<boolean> {
    const { dataStore, tokenManager } = this.context;
    const upload = findNextUpload(dataStore.saved.getState().uploads);
    if (upload === undefined || tokenManager.status.getState().isSignInRequired) {
      return false;
    }
    try {
      await this.deliverUpload(upload);
    } catch (error) {
      if (!isPermanentError(error)) {
        throw error;
      }
      await dataStore.updateData((data) => setUploadFailed(data, upload.id, true));
      this.invalidateAccount();
    }
    return true;
  }

  private async deliverUpload(upload: Upload): Promise<void> {
    const { dataStore } = this.context;
    const { diary } = dataStore.saved.getState();
    await sendUpload(this.context, upload, diary);
    await dataStore.updateData((data) => removeUpload(data, upload, diary));
    this.invalidateAccount();
  }

  private async updateQueueAndSend(update: UserDataUpdate): Promise<void> {
    await this.context.dataStore.updateData(update);
    void this.delivery.runImmediately();
  }

  private async updateDataIfChanged(update: UserDataUpdate): Promise<void> {
    const { dataStore } = this.context;
    if (Object.keys(update(dataStore.saved.getState())).length > 0) {
      await dataStore.updateData(update);
    }
  }

  private listWithdrawals(): Upload[] {
    return this.context.dataStore.saved
      .getState()
      .uploads.filter(({ kind }) => kind === 'withdrawal');
  }

  private invalidateAccount(): void {
    void this.context.queryClient.invalidateQueries({ queryKey: queryKeys.account });
  }

  private createMetadata(): UploadMetadata {
    const createdAt = getTimestamp(this.context.dependencies.clock);
    return { id: createUuid(), createdAt, hasFailed: false };
  }
}
