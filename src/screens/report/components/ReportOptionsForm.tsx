import { mdiLockOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DateField } from '@/components/DateTimeField';
import { Caption } from '@/components/ui/Caption';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { SwitchRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Column, Row } from '@/components/ui/Stack';
import { findRangeError, RANGE_PRESETS } from '@/domain/reportRange';

import type { ReportDraft } from '../useReportDraft';

function RangeChips({ range, rangeSelection, setRangeSelection }: ReportDraft) {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={t('report.options.range')} gap="sm" wrap>
      {RANGE_PRESETS.map((preset) => (
        <Chip
          key={preset}
          label={t(`report.options.${preset}`)}
          isSelected={rangeSelection === preset}
          onPress={() => setRangeSelection(preset)}
        />
      ))}
      {typeof rangeSelection !== 'string' && (
        <Chip
          label={t('report.options.custom')}
          isSelected
          onPress={() => setRangeSelection(range)}
        />
      )}
    </Row>
  );
}

function RangeFields({ range, diaryRange, setRangeSelection }: ReportDraft) {
  const { t } = useTranslation();
  const error = findRangeError(range, diaryRange);
  return (
    <Row gap="sm" wrap style={styles.fields}>
      {(['startDate', 'endDate'] as const).map((field) => (
        <Column key={field} style={styles.field}>
          <DateField
            label={t(`report.options.${field}`)}
            value={range[field]}
            dateStyle="medium"
            limits={diaryRange}
            error={error?.field === field ? t(`report.options.${error.kind}`) : undefined}
            onChange={(date) => setRangeSelection({ ...range, [field]: date })}
          />
        </Column>
      ))}
    </Row>
  );
}

export function ReportOptionsForm({ draft }: { draft: ReportDraft }) {
  const { t } = useTranslation();
  return (
    <>
      <RangeChips {...draft} />
      <RangeFields {...draft} />
      <RowGroup>
        <SwitchRow
          title={t('report.options.prediction')}
          caption={draft.hasPrediction ? undefined : t('report.options.noPrediction')}
          value={draft.includesPrediction}
          isDisabled={!draft.hasPrediction}
          onChange={draft.setIncludesPrediction}
        />
        <SwitchRow
          title={t('report.options.notes')}
          caption={t('report.options.notesCaption')}
          value={draft.includesNotes}
          onChange={draft.setIncludesNotes}
        />
      </RowGroup>
      <Row gap="sm">
        <Icon path={mdiLockOutline} size={16} color="textMuted" />
        <Caption>{t('report.options.privacy')}</Caption>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  field: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});
