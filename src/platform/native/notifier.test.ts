import {
  notifeeNativeModule,
  resetSystemState,
  systemState,
} from '@test/fakes/notifeeNativeModule';

import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
} from '@notifee/react-native';
import { Linking } from 'react-native';

import { FakeStorage } from '@test/fakes/storage';
import { describePlatform, setAndroidApiLevel } from '@test/platform';

import { createNativeNotifier } from './notifier';

const NOW = Date.parse('2027-03-10T11:00Z');
const INSTANT = Date.parse('2027-09-10T07:00Z');
const TARGET = { kind: 'reminder', reminderId: 'reminder-1' };
const NOTIFICATION = { id: 'first', title: 'Q&A <b>', body: '1 < 2', target: TARGET };
const NATIVE_NOTIFICATION = { id: 'first', data: TARGET };
const PRESS_EVENT = { type: EventType.PRESS, detail: { notification: NATIVE_NOTIFICATION } };

const onForegroundEvent = jest.spyOn(notifee, 'onForegroundEvent');
const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
const emitForegroundEvent = (event) => onForegroundEvent.mock.lastCall[0](event);
const emitBackgroundEvent = (event) => onBackgroundEvent.mock.lastCall[0](event);

let storage;
let notifier;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  jest.clearAllMocks();
  resetSystemState();
  storage = new FakeStorage();
  notifier = createNativeNotifier(storage);
  await notifier.createChannels({ reminder: 'Reminders', diary: 'Daily reminder', gem: 'Gems' });
});

async function scheduleTrigger() {
  await notifier.scheduleNotification(NOTIFICATION, INSTANT);
  return systemState.triggers.get(NOTIFICATION.id);
}

function recordPresses() {
  const targets = [];
  notifier.subscribeToPresses((target) => targets.push(target));
  return targets;
}

async function launchFromPress() {
  notifeeNativeModule.getInitialNotification.mockResolvedValueOnce({
    notification: NATIVE_NOTIFICATION,
  });
  notifier = createNativeNotifier(storage);
  await jest.advanceTimersByTimeAsync(0);
}

test('schedules a trigger that does not repeat', async () => {
  const { trigger } = await scheduleTrigger();

  expect(trigger).toMatchObject({ timestamp: INSTANT, repeatFrequency: RepeatFrequency.NONE });
});

test('rejects an instant that is not in the future', async () => {
  await expect(notifier.scheduleNotification(NOTIFICATION, NOW)).rejects.toThrow(
    'must be in the future',
  );
});

test('cancels one notification', async () => {
  await scheduleTrigger();
  await notifier.scheduleNotification(
    { ...NOTIFICATION, id: 'second', target: { kind: 'gem' } },
    INSTANT,
  );

  await notifier.cancelNotification('first');

  expect(await notifier.listPendingIds()).toEqual(['second']);
});

test('cancels all notifications', async () => {
  await scheduleTrigger();

  await notifier.cancelAllNotifications();

  expect(await notifier.listPendingIds()).toEqual([]);
});

test('reports a granted permission', async () => {
  expect(await notifier.getPermissionState()).toEqual({ status: 'granted', blockedKinds: [] });
});

describe('presses', () => {
  test.each([
    ['foreground', emitForegroundEvent],
    ['background', emitBackgroundEvent],
  ])('a %s press yields the scheduled target', async (_name, emitEvent) => {
    const { notification } = await scheduleTrigger();
    const targets = recordPresses();

    await emitEvent({ type: EventType.PRESS, detail: { notification } });

    expect(targets).toEqual([TARGET]);
  });

  test('the press that launched the app waits for a listener', async () => {
    await launchFromPress();

    expect(recordPresses()).toEqual([TARGET]);
  });

  test('a press that arrives from two sources is passed on once', async () => {
    await launchFromPress();
    const targets = recordPresses();

    emitForegroundEvent(PRESS_EVENT);

    expect(targets).toEqual([TARGET]);
  });

  test('a handled press does not reach a later listener', async () => {
    await launchFromPress();
    recordPresses();

    expect(recordPresses()).toEqual([]);
  });

  test.each(['DELIVERED', 'DISMISSED', 'TRIGGER_NOTIFICATION_CREATED'])(
    '%s is not a press',
    (typeName) => {
      emitForegroundEvent({ ...PRESS_EVENT, type: EventType[typeName] });

      expect(recordPresses()).toEqual([]);
    },
  );
});

describePlatform('ios', () => {
  test('passes the text unchanged', async () => {
    const { notification } = await scheduleTrigger();

    expect(notification).toMatchObject({ title: 'Q&A <b>', body: '1 < 2' });
  });

  test('plays the default sound', async () => {
    const { notification } = await scheduleTrigger();

    expect(notification.ios.sound).toBe('default');
  });

  test.each([
    ['NOT_DETERMINED', 'undetermined'],
    ['DENIED', 'denied'],
    ['PROVISIONAL', 'granted'],
  ])('reports %s as %s', async (statusName, status) => {
    systemState.authorizationStatus = AuthorizationStatus[statusName];

    expect(await notifier.getPermissionState()).toMatchObject({ status });
  });

  test('opens the settings of the app', async () => {
    await notifier.openSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describePlatform('android', () => {
  test('escapes the text as HTML', async () => {
    const { notification } = await scheduleTrigger();

    expect(notification).toMatchObject({ title: 'Q&amp;A &lt;b&gt;', body: '1 &lt; 2' });
  });

  test('uses the monochrome icon', async () => {
    const { notification } = await scheduleTrigger();

    expect(notification.android.smallIcon).toBe('ic_notification');
  });

  test('launches the app on a press', async () => {
    const { notification } = await scheduleTrigger();

    expect(notification.android.pressAction.launchActivity).toBe('default');
  });

  test('gives reminders an audible channel of high importance', () => {
    expect(systemState.channels.get('reminder')).toMatchObject({
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
  });

  test.each([
    [true, 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    [false, 'SET_AND_ALLOW_WHILE_IDLE'],
  ])('with allowsExactAlarms %s, the alarm type is %s', async (allowsExactAlarms, typeName) => {
    systemState.allowsExactAlarms = allowsExactAlarms;

    const { trigger } = await scheduleTrigger();

    expect(trigger.alarmManager.type).toBe(AlarmType[typeName]);
  });

  test('reports a blocked channel', async () => {
    systemState.blockedChannelIds = ['gem'];

    expect(await notifier.getPermissionState()).toMatchObject({ blockedKinds: ['gem'] });
  });

  test('opens the settings of a channel', async () => {
    await notifier.openSettings('reminder');

    expect(notifeeNativeModule.openNotificationSettings).toHaveBeenCalledWith('reminder');
  });

  describe('the status DENIED', () => {
    beforeEach(() => {
      systemState.authorizationStatus = AuthorizationStatus.DENIED;
      setAndroidApiLevel(33);
    });

    test('is undetermined before the first request', async () => {
      expect(await notifier.getPermissionState()).toMatchObject({ status: 'undetermined' });
    });

    test('is denied after a request, also in the next process', async () => {
      await notifier.requestPermission();

      expect(await createNativeNotifier(storage).getPermissionState()).toMatchObject({
        status: 'denied',
      });
    });

    test('is denied before Android 13, which has no dialog', async () => {
      setAndroidApiLevel(32);

      expect(await notifier.getPermissionState()).toMatchObject({ status: 'denied' });
    });
  });
});
