import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getLocales, getTimeZone, uses24HourClock } from 'react-native-localize';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { resolveBaseUrl } from '@/api/baseUrl';
import { createNetworkTransport } from '@/api/transport';

import type { Dependencies } from '../dependencies';
import { createNativeConnectivity } from './connectivity';
import { NativeDateTimePicker } from './DateTimePicker';
import { nativeDocumentPicker } from './documentPicker';
import { nativeFileSharer } from './fileSharer';
import { createNativeNotifier } from './notifier';
import { nativePdfRenderer } from './pdfRenderer';
import { nativeTemporaryFileStore } from './temporaryFileStore';
import { nativeTokenStore } from './tokenStore';
import { NativeVideoView } from './VideoView';

/** Call this once per process, before registering the root component. */
export function createNativeDependencies(): Dependencies {
  const storage = createAsyncStorage('ebba');
  return {
    apiTransport: createNetworkTransport(resolveBaseUrl(process.env.EBBA_API_URL, __DEV__)),
    clock: { getNow: Date.now, getTimeZone },
    connectivity: createNativeConnectivity(),
    initialWindowMetrics,
    notifier: createNativeNotifier(storage),
    storage,
    tokenStore: nativeTokenStore,
    // Android remounts the app in the same process after a language change.
    get deviceLocale() {
      return {
        languageTags: getLocales().map((locale) => locale.languageTag),
        uses24HourClock: uses24HourClock(),
      };
    },
    // Metro inlines each import at its first use, so these getters load their libraries on demand.
    get documentPicker() {
      return nativeDocumentPicker;
    },
    get fileSharer() {
      return nativeFileSharer;
    },
    get pdfRenderer() {
      return nativePdfRenderer;
    },
    get temporaryFileStore() {
      return nativeTemporaryFileStore;
    },
    get DateTimePicker() {
      return NativeDateTimePicker;
    },
    get VideoView() {
      return NativeVideoView;
    },
  };
}
