import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/components/ui/page';
import { TopicCard } from '@/components/ui/topic-card';

const TABLES = ['fndds', 'sr', 'cofid', 'ciqual'] as const;

export default function CreditsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page subtitle={t('credits.subtitle')} title={t('credits.title')}>
      {TABLES.map((table) => (
        <TopicCard
          icon="table-chart"
          key={table}
          text={t(`origins.${table}.credit`)}
          title={t(`origins.${table}.name`)}
        />
      ))}
      <TopicCard icon="text-fields" text={t('credits.type.text')} title={t('credits.type.title')} />
    </Page>
  );
}
