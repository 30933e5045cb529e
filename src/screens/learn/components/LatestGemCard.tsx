import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useGemArchive } from '@/hooks/useContent';

import { GemCard } from './GemCard';

export function LatestGemCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [latestGem] = useGemArchive().publishedGems;
  if (latestGem === undefined) {
    return null;
  }
  const openArchive = () =>
    navigation.navigate('Tabs', { screen: 'Learn', params: { section: 'gems' } });
  return (
    <GemCard
      gem={latestGem}
      isLatest
      action={{ label: t('learn.gems.showAll'), onPress: openArchive }}
    />
  );
}
