import { mdiChartTimelineVariant } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { PlacedProfile } from '@/domain/profile';
import { usePredictionSummary } from '@/hooks/usePrediction';

export function PredictionRow({ profile }: { profile: PlacedProfile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = usePredictionSummary(profile);
  return (
    <RowGroup>
      <ListRow
        icon={mdiChartTimelineVariant}
        title={summary}
        caption={t('prediction.scope')}
        onPress={() => navigation.navigate('Prediction')}
      />
    </RowGroup>
  );
}
