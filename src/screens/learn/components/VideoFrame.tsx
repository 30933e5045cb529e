import type { ReactNode } from 'react';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';

import type { Video } from '@/api/content';
import { useIsOnline } from '@/hooks/useDeviceState';
import { lightColors } from '@/theme/colors';
import { radii } from '@/theme/metrics';

const MAX_THUMBNAIL_PIXEL_RATIO = 2;

export function VideoFrame({ children }: { children: ReactNode }) {
  return <View style={styles.frame}>{children}</View>;
}

/** Covers a `VideoFrame` with the poster of `video`, and centres `children` on it. */
export function VideoPoster({ video, children }: { video: Video; children: ReactNode }) {
  const isOnline = useIsOnline();
  const uri = PixelRatio.get() > MAX_THUMBNAIL_PIXEL_RATIO ? video.poster_url : video.thumbnail_url;
  return (
    <View style={[StyleSheet.absoluteFill, styles.poster]}>
      {/* `Image` never retries, so the key reloads it when the connection returns. */}
      <Image key={String(isOnline)} aria-hidden source={{ uri }} style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 16 / 9, overflow: 'hidden', borderRadius: radii.media },
  // The posters are teal in both colour schemes.
  poster: { alignItems: 'center', justifyContent: 'center', backgroundColor: lightColors.primary },
});
