import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { AppState, Dimensions } from 'react-native';

import { App } from '@/App';
import { TAB_ROLE } from '@/components/ui/tabRole';

import { createPhone, parseWallClock, type Phone, type PhoneOptions } from './phone';

const appStateListeners = new Set<(state: string) => void>();

export function setWindowSize({ width = 390, height = 844, fontScale = 1 } = {}) {
  Dimensions.set({ window: { width, height, fontScale, scale: 3 } });
}

beforeEach(() => {
  setWindowSize();
  appStateListeners.clear();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets promises, effects and the timers that they start settle. */
export async function flushUpdates() {
  await advanceTime(0);
  await advanceTime(50);
}

export async function launchApp(phone: Phone) {
  render(<App dependencies={phone} />);
  await flushUpdates();
}

export async function renderApp(options?: PhoneOptions) {
  const phone = await createPhone(options);
  await launchApp(phone);
  return phone;
}

export async function restartApp(phone: Phone) {
  screen.unmount();
  jest.clearAllTimers();
  await launchApp(phone);
}

/** Moves the app to the background and back, at the wall-clock time `now` if it is given. */
export async function resumeApp(phone: Phone, now?: string) {
  act(() => appStateListeners.forEach((listener) => listener('background')));
  if (now) {
    jest.setSystemTime(parseWallClock(now, phone.clock.timeZone));
  }
  await act(async () => appStateListeners.forEach((listener) => listener('active')));
  await flushUpdates();
}

export async function setOnline(phone: Phone, isOnline: boolean) {
  phone.apiTransport.mode = isOnline ? 'normal' : 'unreachable';
  await act(async () => phone.connectivity.setOnline(isOnline));
  await flushUpdates();
}

export async function pressElement(element: Parameters<typeof userEvent.press>[0]) {
  await act(async () => fireEvent.press(element));
  await flushUpdates();
}

export async function pressControl(role: string, name: string | RegExp) {
  await pressElement(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function openTab(name: string) {
  return pressControl(TAB_ROLE, name);
}

export async function enterText(label: string, text: string) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function setSwitch(label: string, value: boolean) {
  await act(async () => fireEvent(screen.getByLabelText(label), 'valueChange', value));
  await flushUpdates();
}

/** Opens the date or time field `label` and confirms `value`, as `yyyy-MM-dd` or `HH:mm`. */
export async function pickValue(label: string, value: string) {
  await pressButton(new RegExp(`^${label},`));
  const { props } = screen.getByTestId('date-time-picker');
  await act(async () => props.onConfirm({ ...props.value, [props.mode]: value }));
}
