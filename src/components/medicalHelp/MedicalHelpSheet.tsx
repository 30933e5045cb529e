import { mdiAmbulance, mdiCalendarClockOutline, mdiPhoneInTalkOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DocumentSheet } from '@/components/DocumentSheet';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/hooks/useLayout';
import { spacing } from '@/theme/metrics';
import { TONES } from '@/theme/tones';

/** Most urgent first. */
const URGENCY_TIERS = [
  { urgency: 'emergency', icon: mdiAmbulance, tone: 'error' },
  { urgency: 'urgent', icon: mdiPhoneInTalkOutline, tone: 'warning' },
  { urgency: 'soon', icon: mdiCalendarClockOutline, tone: 'primary' },
] as const;

function UrgencySection({ urgency, icon, tone }: (typeof URGENCY_TIERS)[number]) {
  const { t } = useTranslation();
  const { hasLargeText } = useLayout();
  const contentColor = TONES[tone].content;
  return (
    <Column gap="md">
      <Card tone={tone} style={styles.header}>
        {!hasLargeText && <Icon path={icon} size={28} color={contentColor} />}
        <Column fill>
          <Text role="heading" variant="titleMedium" color={contentColor}>
            {t(`medicalHelp.${urgency}.title`)}
          </Text>
          <Text color={contentColor}>{t(`medicalHelp.${urgency}.advice`)}</Text>
        </Column>
      </Card>
      <Column role="list" gap="md" style={styles.signs}>
        {t(`medicalHelp.${urgency}.signs`, { returnObjects: true }).map((sign) => (
          <Row key={sign} role="listitem" gap="md" style={styles.sign}>
            <Text aria-hidden variant="bodyLarge" color={contentColor} style={styles.bullet}>
              •
            </Text>
            <Text variant="bodyLarge">{sign}</Text>
          </Row>
        ))}
      </Column>
    </Column>
  );
}

/** Uses no session, navigation or network, so it opens anywhere, inside another sheet too. */
export function MedicalHelpSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <DocumentSheet title={t('medicalHelp.title')} onClose={onClose}>
      <Text color="onSurfaceVariant">{t('medicalHelp.introduction')}</Text>
      {URGENCY_TIERS.map((tier) => (
        <UrgencySection key={tier.urgency} {...tier} />
      ))}
      <Text color="onSurfaceVariant">{t('medicalHelp.closing')}</Text>
    </DocumentSheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  signs: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  sign: { alignItems: 'flex-start' },
  bullet: { flexShrink: 0 },
});
