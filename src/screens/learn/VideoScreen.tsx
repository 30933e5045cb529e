import { mdiVideoOffOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';

import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { MessageState } from '@/components/ui/MessageState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useContentItems } from '@/hooks/useContent';
import type { ScreenProps } from '@/navigation/routes';

import { ArticleText } from './components/ArticleText';
import { VideoPlayer } from './components/VideoPlayer';

export function VideoScreen({ navigation, route }: ScreenProps<'Video'>) {
  const { t } = useTranslation();
  const video = useContentItems('videos').find(({ id }) => id === route.params.videoId);
  return (
    <Screen title={t('learn.videos.screenTitle')}>
      {video ? (
        <>
          <VideoPlayer video={video} />
          <Text role="heading" variant="headlineSmall">
            {video.title}
          </Text>
          <Card>
            <Text role="heading" variant="labelMedium" color="textMuted">
              {t('learn.videos.transcript')}
            </Text>
            <ArticleText text={video.transcript} />
          </Card>
          <Caption align="center">{t('common.disclaimer')}</Caption>
        </>
      ) : (
        <MessageState
          icon={mdiVideoOffOutline}
          tone="neutral"
          title={t('learn.videos.removed')}
          action={{ label: t('learn.videos.showAll'), onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  );
}
