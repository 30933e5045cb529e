import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { createPhone } from '@test/phone';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppServicesContext } from '@/hooks/useServices';
import { createAppServices } from '@/services/appServices';

import { NativeDateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'SystemPicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Android opens a dialog, and iOS renders a view that the app's own buttons confirm or close. */
const systemPicker = Platform.select({
  android: {
    getOptions: () => DateTimePickerAndroid.open.mock.lastCall[0],
    selectInstant: (instant) => systemPicker.getOptions().onValueChange({}, new Date(instant)),
    dismissPicker: () => systemPicker.getOptions().onDismiss(),
  },
  ios: {
    getOptions: () => screen.UNSAFE_getByType('SystemPicker').props,
    selectInstant(instant) {
      fireEvent(screen.UNSAFE_getByType('SystemPicker'), 'valueChange', {}, new Date(instant));
      fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    },
    dismissPicker: () => fireEvent.press(screen.getByRole('button', { name: 'Close' })),
  },
});

async function openPicker() {
  const phone = await createPhone({ timeZone: 'Pacific/Auckland' });
  const services = createAppServices(phone);
  const callbacks = { onConfirm: jest.fn(), onDismiss: jest.fn() };
  render(
    <AppServicesContext value={services}>
      <I18nextProvider i18n={services.localization.i18n}>
        <SafeAreaProvider initialMetrics={phone.initialWindowMetrics}>
          <NativeDateTimePicker
            mode="date"
            title="Date"
            value={{ date: '2027-02-10', time: '12:00' }}
            limits={{ startDate: '2027-02-01', endDate: '2027-02-10' }}
            {...callbacks}
          />
        </SafeAreaProvider>
      </I18nextProvider>
    </AppServicesContext>,
  );
  return callbacks;
}

test('confirms the wall-clock date of the phone, not the UTC date', async () => {
  const { onConfirm } = await openPicker();

  systemPicker.selectInstant('2027-02-04T23:00:00Z');

  expect(onConfirm).toHaveBeenCalledWith({ date: '2027-02-05', time: '12:00' });
});

test('allows the whole first and last day of the limits', async () => {
  await openPicker();

  expect(systemPicker.getOptions()).toMatchObject({
    minimumDate: new Date('2027-02-01T00:00+13:00'),
    maximumDate: new Date('2027-02-10T23:59+13:00'),
  });
});

test('reports a dismissal', async () => {
  const { onDismiss } = await openPicker();

  systemPicker.dismissPicker();

  expect(onDismiss).toHaveBeenCalledTimes(1);
});
