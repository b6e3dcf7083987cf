import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionProgress, useLongAction } from '@/app/data/long-action';
import { momentText } from '@/app/data/wording';
import { Button, type ButtonKind } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { TopicCard } from '@/components/ui/topic-card';
import { usePorts } from '@/hooks/use-ports';
import { useSetting, useStores } from '@/hooks/use-stores';
import { shareBackup } from '@/services/backup';
import type { Progress } from '@/services/backup/format';

export function BackupCard({ buttonKind }: { buttonKind?: ButtonKind }): ReactNode {
  const { t } = useTranslation();
  const { documents } = usePorts();
  const { data } = useStores();
  const lastBackupAt = useSetting('lastBackupAt');
  const action = useLongAction();
  const [made, setMade] = useState<{ unreadableCount: number } | null>(null);

  async function make(onProgress: Progress): Promise<void> {
    setMade(null);
    setMade({ unreadableCount: await shareBackup(data, documents, onProgress) });
  }

  return (
    <TopicCard
      detail={
        lastBackupAt
          ? t('profile.lastBackup', { date: momentText(lastBackupAt) })
          : t('profile.noBackup')
      }
      icon="save-alt"
      title={t('backup.title')}
      text={t('backup.text')}>
      <Button
        isBusy={action.isBusy}
        kind={buttonKind}
        label={t('backup.action')}
        onPress={() => action.run(make)}
      />
      <ActionProgress label={t('backup.working')} percent={action.percent} />
      {action.hasFailed ? <Notice text={t('backup.failed')} tone="danger" /> : null}
      {made ? <Notice text={t('backup.doneText')} title={t('backup.done')} tone="success" /> : null}
      {made?.unreadableCount ? (
        <Notice text={t('backup.unreadable', { count: made.unreadableCount })} />
      ) : null}
    </TopicCard>
  );
}
