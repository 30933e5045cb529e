import type { Clock } from '@/platform/clock';
import type { Connectivity } from '@/platform/connectivity';
import type { DeviceLocale } from '@/platform/deviceLocale';

import { readSettings } from './settings';

export const browserClock: Clock = {
  getNow: () => Date.now(),
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
};

export function isBrowserOnline(): boolean {
  return navigator.onLine && readSettings().connection === 'online';
}

export const browserConnectivity: Connectivity = {
  subscribe(listener) {
    const eventNames = ['online', 'offline', 'storage'];
    const notifyListener = () => listener(isBrowserOnline());
    eventNames.forEach((name) => window.addEventListener(name, notifyListener));
    notifyListener();
    return () => eventNames.forEach((name) => window.removeEventListener(name, notifyListener));
  },
};

export function getBrowserLocale(): DeviceLocale {
  const { languageTag } = readSettings();
  const languageTags = languageTag === 'browser' ? navigator.languages : [languageTag];
  return { languageTags, uses24HourClock: !languageTags[0]?.startsWith('en-US') };
}
