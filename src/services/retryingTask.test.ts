import { createDeviceStore } from '@/store/deviceStore';
import { FakeClock } from '@test/fakes/device';

import { RetryingTask } from './retryingTask';

/** Starts a task that always rejects, and records the second of each attempt. */
async function startFailingTask() {
  jest.useFakeTimers({ now: 0 });
  const attemptSeconds: number[] = [];
  const deviceStore = createDeviceStore(new FakeClock('UTC'));
  const task = new RetryingTask(deviceStore, async () => {
    attemptSeconds.push(Date.now() / 1000);
    throw new Error('Unreachable');
  });
  task.start();
  await jest.advanceTimersByTimeAsync(0);
  return { task, deviceStore, attemptSeconds };
}

test('doubles the delay from 2 seconds up to 5 minutes', async () => {
  const { attemptSeconds } = await startFailingTask();

  await jest.advanceTimersByTimeAsync(1_200_000);

  expect(attemptSeconds).toEqual([0, 2, 6, 14, 30, 62, 126, 254, 510, 810, 1110]);
});

test('leaves a requested run to the scheduled retry', async () => {
  const { task, attemptSeconds } = await startFailingTask();

  await task.requestRun();

  expect(attemptSeconds).toEqual([0]);
});

test('runs at once when the connection returns', async () => {
  const { deviceStore, attemptSeconds } = await startFailingTask();
  deviceStore.setState({ isOnline: false });

  deviceStore.setState({ isOnline: true });
  await jest.advanceTimersByTimeAsync(0);

  expect(attemptSeconds).toEqual([0, 0]);
});

test('does not run after stop', async () => {
  const { task, attemptSeconds } = await startFailingTask();

  task.stop();
  await task.runImmediately();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(attemptSeconds).toEqual([0]);
});
