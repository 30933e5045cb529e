import { useState } from 'react';
import { createRoot } from 'react-dom/client';

import { signIn } from '@/api/auth';
import { createPublicClient } from '@/api/client';
import { toLocalDateTime } from '@/domain/timeZone';

import samples from '../sample-accounts.json';
import { createSampleUserData, installUser } from '../sampleUser';
import { createPreviewTransport } from '../standIns/apiTransport';
import { browserClock } from '../standIns/device';
import {
  type PreviewSettings,
  readSettings,
  SETTING_OPTIONS,
  writeSettings,
} from '../standIns/settings';
import { browserStorage, browserTokenStore } from '../standIns/storage';

type SampleAccount = (typeof samples.accounts)[number];

const regionNames = new Intl.DisplayNames('en', { type: 'region' });

function restartApp(): void {
  document.querySelector('iframe')?.contentWindow?.location.reload();
}

/** Replaces everything on the previewed phone, with `account` signed in if it is given. */
async function reinstallApp(account?: SampleAccount): Promise<void> {
  const settings = readSettings();
  localStorage.clear();
  writeSettings(settings);
  if (account) {
    const client = createPublicClient(createPreviewTransport(), 'en');
    const credentials = { email: account.email, password: samples.password };
    const tokens = await signIn(client, credentials);
    const today = toLocalDateTime(browserClock.getNow(), browserClock.getTimeZone()).date;
    await installUser(
      { storage: browserStorage, tokenStore: browserTokenStore },
      tokens,
      createSampleUserData({ ...account, today }),
    );
  }
}

interface SettingSelectProps {
  name: keyof PreviewSettings;
  label: string;
  onChange?: () => void;
}

function SettingSelect({ name, label, onChange }: SettingSelectProps) {
  return (
    <label>
      {label}
      <select
        key={readSettings()[name]}
        defaultValue={readSettings()[name]}
        onChange={(event) => {
          writeSettings({ [name]: event.target.value });
          onChange?.();
        }}
      >
        {Object.entries(SETTING_OPTIONS[name]).map(([value, text]) => (
          <option key={value} value={value}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}

function Panel() {
  const [errorMessage, setErrorMessage] = useState('');

  function selectSample(account?: SampleAccount): void {
    setErrorMessage('');
    reinstallApp(account)
      .catch((error: unknown) => setErrorMessage(String(error)))
      .finally(restartApp);
  }

  return (
    <>
      <h1>Ebba preview</h1>
      <div id="samples">
        <button type="button" onClick={() => selectSample()}>
          New install
        </button>
        {samples.accounts.map((account) => (
          <button key={account.id} type="button" onClick={() => selectSample(account)}>
            Day {account.dayNumber}, {account.entryCount} entries
          </button>
        ))}
        <output>{errorMessage}</output>
      </div>
      <span>
        Access code <code>{samples.accessCode.code}</code>, country:{' '}
        {regionNames.of(samples.accessCode.country)}
      </span>
      <SettingSelect name="connection" label="Connection" />
      <SettingSelect name="notificationPermission" label="Notification permission" />
      <SettingSelect name="api" label="API" />
      <SettingSelect name="languageTag" label="Language" onChange={restartApp} />
      <SettingSelect name="fontScale" label="Text size" onChange={restartApp} />
    </>
  );
}

const root = createRoot(document.getElementById('panel') as HTMLElement);
root.render(<Panel />);
// The app's frame changes a setting when the user answers the permission request.
window.addEventListener('storage', () => root.render(<Panel />));
