export const SETTINGS_KEY = 'preview/settings';

export const SETTING_OPTIONS = {
  connection: { online: 'Online', offline: 'Offline' },
  notificationPermission: { undetermined: 'Not asked yet', granted: 'Granted', denied: 'Denied' },
  api: {
    real: 'Real server',
    normal: 'Fake API',
    delay: 'Fake API: delay',
    timeout: 'Fake API: timeout',
    refuse: 'Fake API: refuse',
  },
  languageTag: {
    browser: 'As the browser',
    'en-GB': 'English (UK)',
    'en-US': 'English (US)',
    'de-DE': 'Deutsch',
  },
  fontScale: { '1.0': '100%', '1.3': '130%', '1.5': '150%', '2.0': '200%' },
};

/** The panel writes these settings and the stand-ins in the app's frame read them. */
export type PreviewSettings = {
  [Name in keyof typeof SETTING_OPTIONS]: keyof (typeof SETTING_OPTIONS)[Name];
};

const DEFAULT_SETTINGS: PreviewSettings = {
  connection: 'online',
  notificationPermission: 'undetermined',
  api: 'real',
  languageTag: 'browser',
  fontScale: '1.0',
};

export function readSettings(): PreviewSettings {
  const settings = JSON.parse(
    localStorage.getItem(SETTINGS_KEY) ?? '{}',
  ) as Partial<PreviewSettings>;
  return { ...DEFAULT_SETTINGS, ...settings };
}

export function writeSettings(changes: Partial<PreviewSettings>): void {
  localStorage.setItem(SETTINGS_KEY, JSON.stringify({ ...readSettings(), ...changes }));
}
