import type { Dependencies } from '@/platform/dependencies';

import { createPreviewTransport } from './apiTransport';
import { BrowserDateTimePicker } from './DateTimePicker';
import { browserClock, browserConnectivity, getBrowserLocale } from './device';
import { browserDocumentPicker, browserFileSharer, browserTemporaryFileStore } from './files';
import { createBrowserNotifier } from './notifier';
import { browserPdfRenderer } from './pdfRenderer';
import { browserStorage, browserTokenStore } from './storage';
import { BrowserVideoView } from './VideoView';

export function createPreviewDependencies(): Dependencies {
  return {
    apiTransport: createPreviewTransport(),
    clock: browserClock,
    connectivity: browserConnectivity,
    deviceLocale: getBrowserLocale(),
    documentPicker: browserDocumentPicker,
    fileSharer: browserFileSharer,
    initialWindowMetrics: null,
    notifier: createBrowserNotifier(),
    pdfRenderer: browserPdfRenderer,
    storage: browserStorage,
    temporaryFileStore: browserTemporaryFileStore,
    tokenStore: browserTokenStore,
    DateTimePicker: BrowserDateTimePicker,
    VideoView: BrowserVideoView,
  };
}
