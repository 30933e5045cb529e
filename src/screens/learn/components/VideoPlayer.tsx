import { mdiAlertCircleOutline, mdiCloudOffOutline } from '@mdi/js';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { Video } from '@/api/content';
import { Card } from '@/components/ui/Card';
import { MessageState } from '@/components/ui/MessageState';
import { useDependencies } from '@/hooks/useServices';
import { createVideoPage } from '@/services/videoPage';
import { lightColors } from '@/theme/colors';
import { radii } from '@/theme/metrics';

import { usePlayerStatus } from '../usePlayerStatus';
import { VideoFrame, VideoPoster } from './VideoFrame';

export function VideoPlayer({ video }: { video: Video }) {
  const { t } = useTranslation();
  const { apiTransport, VideoView } = useDependencies();
  const isFocused = useIsFocused();
  const { status, handleMessage, handleError, retryLoading } = usePlayerStatus();

  if (status === 'offline') {
    return (
      <Card style={styles.message}>
        <MessageState
          icon={mdiCloudOffOutline}
          tone="neutral"
          title={t('common.needsConnection')}
          message={t('learn.videos.offlineMessage')}
        />
      </Card>
    );
  }
  if (status === 'failed') {
    return (
      <Card role="alert" style={styles.message}>
        <MessageState
          icon={mdiAlertCircleOutline}
          tone="error"
          title={t('learn.videos.failed')}
          action={{ label: t('common.actions.retry'), onPress: retryLoading }}
        />
      </Card>
    );
  }
  return (
    <VideoFrame>
      <VideoView
        html={createVideoPage(video)}
        baseUrl={`${apiTransport.baseUrl}/`}
        isFocused={isFocused}
        onMessage={handleMessage}
        onError={handleError}
      />
      {status === 'loading' && (
        <VideoPoster video={video}>
          <ActivityIndicator
            aria-label={t('common.loading')}
            size="large"
            color={lightColors.onPrimary}
          />
        </VideoPoster>
      )}
    </VideoFrame>
  );
}

const styles = StyleSheet.create({
  message: { paddingVertical: 0, borderRadius: radii.media },
});
