import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/components/ui/page';
import { Point } from '@/components/ui/point';

const TABLES = ['fndds', 'sr', 'cofid', 'ciqual'] as const;

export default function CreditsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page subtitle={t('credits.subtitle')} title={t('credits.title')}>
      {TABLES.map((table) => (
        <Point
          icon="table-chart"
          key={table}
          text={t(`origins.${table}.credit`)}
          title={t(`origins.${table}.name`)}
        />
      ))}
      <Point icon="text-fields" text={t('credits.type.text')} title={t('credits.type.title')} />
    </Page>
  );
}
