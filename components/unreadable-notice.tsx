import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';

/** Goes beside any total that had to leave out damaged records. */
export function UnreadableNotice({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  return count > 0 ? <Notice text={t('diary.unreadable', { count })} tone="danger" /> : null;
}
