import type { ComponentType } from 'react';
import type { Metrics } from 'react-native-safe-area-context';

import type { ApiTransport } from './apiTransport';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { DateTimePickerProps } from './dateTimePicker';
import type { DeviceLocale } from './deviceLocale';
import type { DocumentPicker, FileSharer, PdfRenderer, TemporaryFileStore } from './files';
import type { KeyValueStorage } from './keyValueStorage';
import type { Notifier } from './notifier';
import type { TokenStore } from './tokenStore';
import type { VideoViewProps } from './videoView';

/**
 * Everything that the app needs from the device. Reading a property can load its library, so code
 * that runs before Home appears reads only the properties that it uses.
 */
export interface Dependencies {
  readonly apiTransport: ApiTransport;
  readonly clock: Clock;
  readonly connectivity: Connectivity;
  readonly deviceLocale: DeviceLocale;
  readonly documentPicker: DocumentPicker;
  readonly fileSharer: FileSharer;
  readonly initialWindowMetrics: Metrics | null;
  readonly notifier: Notifier;
  readonly pdfRenderer: PdfRenderer;
  readonly storage: KeyValueStorage;
  readonly temporaryFileStore: TemporaryFileStore;
  readonly tokenStore: TokenStore;
  readonly DateTimePicker: ComponentType<DateTimePickerProps>;
  readonly VideoView: ComponentType<VideoViewProps>;
}
