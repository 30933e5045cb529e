import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { CardTitle } from '@/components/ui/CardTitle';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { getCheckAdviceDayCount, type Prediction } from '@/domain/prediction';
import { useFormatTimestamp } from '@/hooks/useDeviceState';
import { useDiary } from '@/hooks/useUserData';

import { ForecastCard } from './ForecastCard';

export function UnlockedView({ prediction }: { prediction: Prediction }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatTimestamp = useFormatTimestamp();
  const adviceDayCount = getCheckAdviceDayCount(useDiary(), prediction.placementDate);
  return (
    <>
      {adviceDayCount !== null && (
        <Banner
          tone="warning"
          title={t('prediction.unlocked.checkAdviceTitle')}
          message={t('prediction.unlocked.checkAdvice', { dayCount: adviceDayCount })}
        />
      )}
      <Card tone="primary">
        <Column gap="xs">
          <Text variant="labelMedium" color="onPrimaryContainer">
            {t('prediction.unlocked.profileLabel')}
          </Text>
          <Text
            role="heading"
            variant="headlineMedium"
            color="onPrimaryContainer"
            maxFontSizeMultiplier={1.3}
          >
            {t(`prediction.profiles.${prediction.bleedingProfile}.name`)}
          </Text>
        </Column>
        <Text variant="bodyLarge" color="onPrimaryContainer">
          {t(`prediction.profiles.${prediction.bleedingProfile}.description`)}
        </Text>
      </Card>
      <ForecastCard prediction={prediction} />
      <Card>
        <CardTitle title={t('prediction.unlocked.methodTitle')} />
        <Text color="onSurfaceVariant">{t('prediction.unlocked.method')}</Text>
        <Caption>
          {t('prediction.unlocked.unlockDate', { date: formatTimestamp(prediction.requestedAt) })}
        </Caption>
      </Card>
      <Button
        label={t('prediction.unlocked.createReport')}
        onPress={() => navigation.navigate('Report')}
      />
    </>
  );
}
