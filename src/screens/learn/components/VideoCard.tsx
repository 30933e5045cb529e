import { mdiPlay } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Video } from '@/api/content';
import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/theme/metrics';

import { VideoFrame, VideoPoster } from './VideoFrame';

function formatDuration(durationSeconds: number): string {
  const seconds = String(durationSeconds % 60).padStart(2, '0');
  return `${Math.floor(durationSeconds / 60)}:${seconds}`;
}

export function VideoCard({ video }: { video: Video }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const duration = formatDuration(video.duration_s);
  return (
    <Touchable
      aria-label={t('learn.videos.play', { title: video.title, duration })}
      onPress={() => navigation.navigate('Video', { videoId: video.id })}
      style={styles.card}
    >
      <VideoFrame>
        <VideoPoster video={video}>
          <IconTile path={mdiPlay} size={56} isRound />
          <View style={styles.duration}>
            <Badge label={duration} tone="neutral" />
          </View>
        </VideoPoster>
      </VideoFrame>
      <Text variant="titleMedium" style={styles.title}>
        {video.title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.md, borderRadius: radii.media },
  duration: { position: 'absolute', right: spacing.md, bottom: spacing.md },
  title: { marginHorizontal: spacing.xs, marginVertical: spacing.sm },
});
