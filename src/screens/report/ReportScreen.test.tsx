import { screen } from '@testing-library/react-native';

import { upsertEntries } from '@/domain/diary';
import type { UserData } from '@/storage/userData';
import { UserStorage } from '@/storage/userStorage';
import {
  advanceTime,
  openTab,
  pickValue,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  setOnline,
  setSwitch,
} from '@test/app';
import { createEntry, createPrediction, createProfile } from '@test/factories';
import { type Phone, readStoredData, USER } from '@test/phone';
import { extractText } from '@test/reports';

const NOTE = 'pain <b 3/10 & pad #2, 50%';
const DIARY = upsertEntries({}, [
  createEntry('2027-01-01', 'bleeding'),
  createEntry('2027-04-05', 'spotting', NOTE),
]);

async function openReport() {
  await openTab('Diary');
  await pressButton('Report');
}

async function renderReport({ now = '2027-04-05 08:00', ...data } = {}) {
  const phone = await renderApp({ now, data: { profile: createProfile(), diary: DIARY, ...data } });
  await openReport();
  return phone;
}

/** Presses Share and returns the text of the attachment. */
async function shareReport(phone: Phone) {
  await pressButton('Share');
  const [file] = phone.fileSharer.shareFile.mock.lastCall;
  return extractText(phone.temporaryFiles.get(file.uri));
}

describe('availability', () => {
  test('opens on day 90 just after the clocks went forward', async () => {
    await renderReport({ now: '2027-03-31 00:30' });

    expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
  });

  test('gives the opening date at the end of day 89, a day of 25 hours', async () => {
    const profile = createProfile({ placementDate: '2027-08-04' });
    await renderReport({ now: '2027-10-31 23:30', profile });

    expect(screen.getByText('Your report opens on 1 November 2027')).toBeVisible();
  });

  test('is locked before placement', async () => {
    await renderReport({ profile: createProfile({ placementDate: null }) });

    expect(screen.getByText('Your report opens on day 90')).toBeVisible();
  });
});

describe('options', () => {
  test('previews the totals of all days', async () => {
    await renderReport();

    for (const total of [
      'Bleeding, 1 day',
      'Spotting, 1 day',
      'None, 0 days',
      'Not recorded, 93 days',
    ]) {
      expect(screen.getByLabelText(total)).toBeVisible();
    }
  });

  test('leaves notes out by default', async () => {
    const phone = await renderReport();

    expect(await shareReport(phone)).not.toContain('3/10');
  });

  test('previews a note literally once notes are on', async () => {
    await renderReport();

    await setSwitch('Include notes', true);

    expect(screen.getByText(NOTE)).toBeVisible();
  });

  test.each([true, false])('shares the prediction only if its switch is on (%s)', async (isOn) => {
    const phone = await renderReport({ prediction: createPrediction() });

    await setSwitch('Include prediction', isOn);

    expect((await shareReport(phone)).includes('Settling down')).toBe(isOn);
  });

  test('omits a prediction that was made for another placement date', async () => {
    const phone = await renderReport({
      prediction: createPrediction({ placementDate: '2026-12-01' }),
    });

    expect(await shareReport(phone)).not.toContain('Settling down');
  });

  test.each([
    ['First 90 days', '1–90 (90 days)'],
    ['Last 90 days', '6–95 (90 days)'],
  ])('the preset "%s" covers days %s', async (preset, expectedDays) => {
    await renderReport();

    await pressControl('radio', preset);

    expect(screen.getByText(expectedDays)).toBeVisible();
  });

  test('shares a custom range', async () => {
    const phone = await renderReport();

    await pickValue('From', '2027-02-01');

    expect(await shareReport(phone)).toContain('32–95 (64 days)');
  });

  test.each([
    ['2027-01-31', 'Choose a date on or after the start.'],
    ['2027-04-06', 'Choose a date from your placement to today.'],
  ])('refuses a range from 1 February to %s', async (endDate, expectedMessage) => {
    await renderReport();
    await pickValue('From', '2027-02-01');

    await pickValue('To', endDate);

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  });
});

describe('sharing', () => {
  test('attaches a PDF with a neutral name and subject, offline too', async () => {
    const phone = await renderReport();
    await setOnline(phone, false);

    await pressButton('Share');

    expect(phone.fileSharer.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({
        fileName: 'ebba-report-2027-01-01-to-2027-04-05.pdf',
        mimeType: 'application/pdf',
      }),
      'Ebba report, 1 Jan – 5 Apr 2027',
    );
  });

  test('shows progress while the PDF is rendered', async () => {
    const phone = await renderReport();
    phone.pdfRenderer.renderPdf.mockReturnValueOnce(new Promise(() => undefined));

    await pressButton('Share');

    expect(screen.getByText('Creating your PDF…')).toBeVisible();
  });

  test('opens no share sheet after the user has left the screen', async () => {
    const phone = await renderReport();
    phone.pdfRenderer.renderPdf.mockReturnValueOnce(
      new Promise((resolve) => setTimeout(resolve, 5000)),
    );
    await pressButton('Share');

    await pressButton('Back');
    await advanceTime(5000);

    expect(phone.fileSharer.shareFile).not.toHaveBeenCalled();
  });

  test('shows a failure of the renderer', async () => {
    const phone = await renderReport();
    phone.pdfRenderer.renderPdf.mockRejectedValueOnce(new Error('PDF_WRITE_FAILED'));

    await pressButton('Share');

    expect(screen.getByText('That did not work. Please try again.')).toBeVisible();
  });
});

describe('saved reports', () => {
  async function openSavedReport() {
    await pressButton(/^Earlier reports/);
    await pressButton(/^1 Jan – 5 Apr 2027/);
  }

  async function restartWithChanges(phone: Phone, changes: Partial<UserData>) {
    const data = await readStoredData(phone);
    await new UserStorage(phone.storage, USER.id).writeChanges(data, { ...data, ...changes });
    phone.temporaryFiles.clear();
    await restartApp(phone);
  }

  test('reopens as saved after the diary, the profile and the cache have changed', async () => {
    const phone = await renderReport({ prediction: createPrediction() });
    await setSwitch('Include notes', true);
    const expectedText = await shareReport(phone);
    await pressButton('Save');
    const profile = createProfile({ nickname: 'Livia', placementDate: '2027-04-01' });

    await restartWithChanges(phone, { profile, diary: {}, prediction: null });
    await openReport();
    await openSavedReport();

    expect(await shareReport(phone)).toBe(expectedText);
  });

  test('opens offline', async () => {
    const phone = await renderReport();
    await setOnline(phone, false);
    await pressButton('Save');

    await openSavedReport();

    expect(screen.getByRole('button', { name: 'Save as file' })).toBeEnabled();
  });

  test('offers Save again only after an option has changed', async () => {
    await renderReport();
    await pressButton('Save');
    await pressButton('Share');
    expect(screen.getByRole('button', { name: 'Saved' })).toBeDisabled();

    await pressControl('radio', 'First 90 days');
    await pressButton('Save');

    expect(screen.getByText('2 reports, private on this phone')).toBeVisible();
  });

  test('shows a failed save', async () => {
    const phone = await renderReport();
    jest.spyOn(phone.storage, 'setMany').mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await pressButton('Save');

    expect(screen.getByText(/could not save this on your phone/)).toBeVisible();
  });

  test.each([
    ['saved', 1],
    ['cancelled', 0],
  ])('confirms "Save as file" only if it completes (%s)', async (result, expectedCount) => {
    const phone = await renderReport();
    phone.documentPicker.saveFile.mockResolvedValueOnce(result);
    await pressButton('Save');
    await openSavedReport();

    await pressButton('Save as file');

    expect(screen.queryAllByText('PDF saved')).toHaveLength(expectedCount);
  });

  test('removes a deleted report from the list', async () => {
    await renderReport();
    await pressButton('Save');
    await openSavedReport();

    await pressButton('Delete report');
    await pressButton('Delete');

    expect(screen.getByText('No saved reports')).toBeVisible();
  });
});
