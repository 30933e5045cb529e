import { createStore } from 'zustand/vanilla';

import { toInstant } from '@/domain/timeZone';
import type { Notifier, PermissionState } from '@/platform/notifier';
import { SerialQueue } from '@/storage/serialQueue';
import { subscribeToResume } from '@/store/deviceStore';

import type { UserContext } from '../context';
import { getCachedGems, subscribeToGems } from '../gemCache';
import { type PlannedNotification, planNotifications } from './notificationPlan';

const PLAN_DATA_KEYS = ['diary', 'profile', 'reminders', 'settings'] as const;

export interface SchedulerState {
  /** `null` until the first reconciliation has read it. */
  permission: PermissionState | null;
  isRequestingPermission: boolean;
  /** Whether the last reconciliation left part of the plan unapplied. */
  hasFailed: boolean;
}

/** Keeps the system's pending notifications equal to the plan for one user. */
export class NotificationScheduler {
  readonly state = createStore<SchedulerState>(() => ({
    permission: null,
    isRequestingPermission: false,
    hasFailed: false,
  }));
  private readonly notifier: Notifier;
  private readonly queue = new SerialQueue();
  /** Ids scheduled since the last `rescheduleAll`. A data change does not schedule them again. */
  private readonly scheduledIds = new Set<string>();
  private isClosed = false;

  constructor(private readonly context: UserContext) {
    this.notifier = context.dependencies.notifier;
  }

  /** Reconciles now, on resume and after each change, until the returned function is called. */
  startScheduling(): () => void {
    const { dataStore, deviceStore } = this.context;
    const unsubscribeFunctions = [
      subscribeToResume(() => void this.rescheduleAll()),
      subscribeToGems(this.context, () => void this.scheduleChanges()),
      dataStore.saved.subscribe((data, previousData) => {
        if (PLAN_DATA_KEYS.some((key) => data[key] !== previousData[key])) {
          void this.scheduleChanges();
        }
      }),
      deviceStore.subscribe((device, previousDevice) => {
        if (device.timeZone !== previousDevice.timeZone) {
          void this.rescheduleAll();
        }
      }),
    ];
    void this.rescheduleAll();
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }

  /** Schedules pending notifications too, since Android discards alarms without unlisting them. */
  rescheduleAll(): Promise<void> {
    return this.queue.runTask(() => {
      this.scheduledIds.clear();
      return this.reconcileNotifications();
    });
  }

  /** Shows the system dialog unless the user has answered it before. Call it from a user action. */
  async requestPermission(): Promise<void> {
    const { permission, isRequestingPermission } = this.state.getState();
    const isAnswered = permission !== null && permission.status !== 'undetermined';
    if (isAnswered || isRequestingPermission) {
      return;
    }
    this.state.setState({ isRequestingPermission: true });
    // The reconciliation reads the resulting permission, also after a rejected request.
    await this.notifier.requestPermission().catch(() => undefined);
    await this.rescheduleAll();
    this.state.setState({ isRequestingPermission: false });
  }

  /** Stops scheduling and cancels every notification. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.queue.runTask(() => this.notifier.cancelAllNotifications());
  }

  private scheduleChanges(): Promise<void> {
    return this.queue.runTask(() => this.reconcileNotifications());
  }

  /** Never rejects: `state.hasFailed` reports the outcome. */
  private async reconcileNotifications(): Promise<void> {
    if (!this.isClosed) {
      const isApplied = await this.applyPlan().catch(() => false);
      this.state.setState({ hasFailed: !isApplied });
    }
  }

  /** Returns whether every operation succeeded. One that fails does not prevent the others. */
  private async applyPlan(): Promise<boolean> {
    const { dataStore, deviceStore, localization } = this.context;
    const { t } = localization;
    const permission = await this.notifier.getPermissionState();
    this.state.setState({ permission });

    // Android's list can lag behind a call to `scheduleNotification`.
    const pendingIds = new Set([...(await this.notifier.listPendingIds()), ...this.scheduledIds]);
    const plan = planNotifications({
      data: dataStore.saved.getState(),
      gems: getCachedGems(this.context),
      pendingIds,
      currentTime: deviceStore.getState(),
      t,
    });
    const plannedIds = new Set(plan.map(({ id }) => id));
    const obsoleteIds = [...pendingIds].filter((id) => !plannedIds.has(id));
    const missingNotifications = plan.filter(
      ({ id, target }) =>
        permission.status === 'granted' &&
        !permission.blockedKinds.includes(target.kind) &&
        !this.scheduledIds.has(id),
    );

    // Cancelling first keeps the pending count within the system's limit.
    const cancelResults = await Promise.allSettled(
      obsoleteIds.map((id) => this.cancelNotification(id)),
    );
    if (missingNotifications.length > 0) {
      await this.notifier.createChannels(t('reminders.channels', { returnObjects: true }));
    }
    const scheduleResults = await Promise.allSettled(
      missingNotifications.map((notification) => this.scheduleNotification(notification)),
    );
    return [...cancelResults, ...scheduleResults].every(({ status }) => status === 'fulfilled');
  }

  private async cancelNotification(id: string): Promise<void> {
    this.scheduledIds.delete(id);
    await this.notifier.cancelNotification(id);
  }

  private async scheduleNotification({
    date,
    time,
    ...notification
  }: PlannedNotification): Promise<void> {
    const { clock } = this.context.dependencies;
    const instant = toInstant({ date, time }, clock.getTimeZone());
    if (!this.isClosed && instant > clock.getNow()) {
      await this.notifier.scheduleNotification(notification, instant);
      this.scheduledIds.add(notification.id);
    }
  }
}
