import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ContentResource } from '@/api/content';
import { MedicalHelpRow } from '@/components/medicalHelp/MedicalHelpLink';
import { RowGroup } from '@/components/ui/RowGroup';
import { TabHeader } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

const SECTIONS: ContentResource[] = ['faq', 'videos', 'gems'];

interface LearnHeaderProps {
  section: ContentResource;
  onSectionChange: (section: ContentResource) => void;
}

export const LearnHeader = memo(({ section, onSectionChange }: LearnHeaderProps) => {
  const { t } = useTranslation();
  return (
    <>
      <TabHeader title={t('common.tabs.Learn')} />
      <RowGroup>
        <MedicalHelpRow />
      </RowGroup>
      <SegmentedControl
        segments={SECTIONS.map((value) => ({ value, label: t(`learn.sections.${value}`) }))}
        value={section}
        onChange={onSectionChange}
      />
    </>
  );
});
