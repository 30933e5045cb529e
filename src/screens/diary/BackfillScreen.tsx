import { mdiCalendarCheckOutline } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { ErrorBanner } from '@/components/ErrorBanner';
import { Button } from '@/components/ui/Button';
import { MessageState } from '@/components/ui/MessageState';
import { pageStyles, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { getBackfillRange, listMissedRuns } from '@/domain/missedDays';
import { useToday } from '@/hooks/useDeviceState';
import { useDiaryMutation } from '@/hooks/useDiaryMutation';
import { useDiary, useProfile } from '@/hooks/useUserData';
import type { ScreenProps } from '@/navigation/routes';

import { MissedRunCard } from './components/MissedRunCard';

export function BackfillScreen({ navigation, route }: ScreenProps<'Backfill'>) {
  const { t } = useTranslation();
  const { updateDiary, error } = useDiaryMutation();
  const diary = useDiary();
  const today = useToday();
  const placementDate = useProfile().placementDate ?? today;
  // The runs are fixed when the screen opens, so that a row stays in position once it is filled.
  const [runs] = useState(() =>
    listMissedRuns(diary, getBackfillRange(route.params.scope, placementDate, today)),
  );

  return (
    <Screen
      title={t('diary.backfill.title')}
      isScrollable={runs.length === 0}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button label={t('common.actions.done')} onPress={() => navigation.goBack()} />
        </>
      }
    >
      {runs.length === 0 ? (
        <MessageState
          icon={mdiCalendarCheckOutline}
          title={t('diary.backfill.completeTitle')}
          message={t('diary.backfill.completeMessage')}
        />
      ) : (
        <FlatList
          data={runs}
          keyExtractor={(run) => run[0]}
          initialNumToRender={2}
          windowSize={5}
          contentContainerStyle={pageStyles.content}
          ListHeaderComponent={
            <Text color="onSurfaceVariant">{t('diary.backfill.introduction')}</Text>
          }
          renderItem={({ item }) => (
            <MissedRunCard
              run={item}
              diary={diary}
              placementDate={placementDate}
              onUpdate={(update) => void updateDiary(update)}
            />
          )}
        />
      )}
    </Screen>
  );
}
