import { mdiChevronLeft, mdiChevronRight, mdiMenuDown } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { type MonthLimits, shiftMonth } from '@/domain/calendar';
import type { MonthKey } from '@/domain/localDate';
import { useDateFormatter } from '@/hooks/useServices';
import { radii, TOUCH_TARGET_SIZE } from '@/theme/metrics';

import { MonthSheet } from './MonthSheet';

interface MonthHeaderProps {
  monthKey: MonthKey;
  limits: MonthLimits;
  onChange: (monthKey: MonthKey) => void;
}

export function MonthHeader({ monthKey, limits, onChange }: MonthHeaderProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = formatDate(`${monthKey}-01`, 'monthYear');
  return (
    <Row>
      <IconButton
        icon={mdiChevronLeft}
        label={t('diary.calendar.previousMonth')}
        isDisabled={monthKey <= limits.firstMonthKey}
        onPress={() => onChange(shiftMonth(monthKey, -1))}
      />
      <Touchable
        aria-label={`${title}, ${t('diary.calendar.chooseMonth')}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.title}
      >
        <Text variant="titleMedium" align="center" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        <Icon path={mdiMenuDown} />
      </Touchable>
      <IconButton
        icon={mdiChevronRight}
        label={t('diary.calendar.nextMonth')}
        isDisabled={monthKey >= limits.lastMonthKey}
        onPress={() => onChange(shiftMonth(monthKey, 1))}
      />
      {isSheetOpen && (
        <MonthSheet
          selectedMonthKey={monthKey}
          limits={limits}
          onClose={() => setIsSheetOpen(false)}
          onSelect={(selectedKey) => {
            setIsSheetOpen(false);
            onChange(selectedKey);
          }}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    borderRadius: radii.control,
  },
});
