import {
  mdiAutorenew,
  mdiCalendarCheckOutline,
  mdiCalendarHeartOutline,
  mdiPlus,
  mdiStethoscope,
} from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { SuggestionKind } from '@/domain/reminder';
import { listUnusedSuggestions } from '@/domain/reminderSuggestions';
import { useCurrentTime } from '@/hooks/useDeviceState';
import { useReminders } from '@/hooks/useReminders';
import { useDateFormatter } from '@/hooks/useServices';
import { useProfile } from '@/hooks/useUserData';

const SUGGESTION_ICONS: Record<SuggestionKind, string> = {
  fitting: mdiCalendarHeartOutline,
  firstCheckUp: mdiStethoscope,
  yearlyCheckUp: mdiCalendarCheckOutline,
  replacement: mdiAutorenew,
};

export function SuggestionList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useDateFormatter();
  const suggestions = listUnusedSuggestions(useProfile(), useReminders(), useCurrentTime());
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <RowGroup label={t('reminders.suggested')}>
      {suggestions.map(({ kind, schedule }) => (
        <ListRow
          key={kind}
          icon={SUGGESTION_ICONS[kind]}
          title={t(`reminders.suggestions.${kind}.title`)}
          caption={
            kind === 'fitting'
              ? t('reminders.fittingCaption')
              : formatDate(schedule.firstDueDate, 'long')
          }
          trailing={<Icon path={mdiPlus} color="primary" />}
          onPress={() => navigation.navigate('ReminderForm', { suggestion: kind })}
        />
      ))}
    </RowGroup>
  );
}
