import { MINUTE_MS } from '@/domain/timeZone';
import { SerialQueue } from '@/storage/serialQueue';
import { type DeviceStore, subscribeToResume } from '@/store/deviceStore';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

/** Runs `task` one call at a time, and repeats it with exponential backoff while it rejects. */
export class RetryingTask {
  private readonly runQueue = new SerialQueue();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;
  private subscriptions: (() => void)[] = [];
  private isStarted = false;

  constructor(
    private readonly deviceStore: DeviceStore,
    private readonly task: () => Promise<void>,
  ) {}

  /** Runs the task now, and whenever the app resumes or the connection returns. */
  start(): void {
    this.isStarted = true;
    this.subscriptions.push(
      subscribeToResume(() => void this.runImmediately()),
      this.deviceStore.subscribe(({ isOnline }, previous) => {
        if (isOnline && !previous.isOnline) {
          void this.runImmediately();
        }
      }),
    );
    void this.runImmediately();
  }

  stop(): void {
    this.isStarted = false;
    this.subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    this.resetBackoff();
  }

  /** Runs the task unless a retry is scheduled. Never rejects. */
  requestRun(): Promise<void> {
    return this.runQueue.runTask(async () => {
      if (this.isStarted && this.retryTimer === undefined) {
        await this.task().then(
          () => this.resetBackoff(),
          () => this.scheduleRetry(),
        );
      }
    });
  }

  /** Runs the task without waiting for a scheduled retry. Never rejects. */
  runImmediately(): Promise<void> {
    this.resetBackoff();
    return this.requestRun();
  }

  private scheduleRetry(): void {
    if (this.isStarted) {
      this.retryTimer = setTimeout(() => {
        this.retryTimer = undefined;
        void this.requestRun();
      }, this.retryDelayMs);
      this.retryDelayMs = Math.min(2 * this.retryDelayMs, MAX_RETRY_DELAY_MS);
    }
  }

  private resetBackoff(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
    this.retryDelayMs = FIRST_RETRY_DELAY_MS;
  }
}
