import { View } from 'react-native';

import type { DateTimePickerProps } from '@/platform/dateTimePicker';
import type { VideoViewProps } from '@/platform/videoView';

// Both views expose their props, so that a test can read them and call them with `fireEvent`.

export function FakeDateTimePicker(props: DateTimePickerProps) {
  return <View testID="date-time-picker" {...props} />;
}

export function FakeVideoView(props: VideoViewProps) {
  return <View testID="video-view" {...props} />;
}
