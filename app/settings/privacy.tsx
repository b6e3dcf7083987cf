import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/components/ui/page';
import { TopicCard } from '@/components/ui/topic-card';

const POINTS = [
  { icon: 'phonelink-lock', name: 'device' },
  { icon: 'ios-share', name: 'files' },
  { icon: 'cloud-off', name: 'systemBackup' },
  { icon: 'storefront', name: 'store' },
  { icon: 'bug-report', name: 'crashes' },
] as const;

export default function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page subtitle={t('privacy.subtitle')} title={t('privacy.title')}>
      {POINTS.map(({ icon, name }) => (
        <TopicCard
          icon={icon}
          key={name}
          text={t(`privacy.${name}.text`)}
          title={t(`privacy.${name}.title`)}
        />
      ))}
    </Page>
  );
}
