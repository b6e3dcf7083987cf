import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RestoreSection } from '@/app/data/restore-section';
import { Page } from '@/components/ui/page';

export default function SetupRestoreScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page subtitle={t('restore.setupSubtitle')} title={t('restore.setupTitle')}>
      <RestoreSection />
    </Page>
  );
}
