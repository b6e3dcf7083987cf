import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionProgress, useLongAction } from '@/app/data/long-action';
import { RestoreSheet } from '@/app/data/restore-sheet';
import { momentText } from '@/app/data/wording';
import { Button, type ButtonKind } from '@/components/ui/button';
import { LinkRow } from '@/components/ui/link-row';
import { NotReady } from '@/components/ui/not-ready';
import { Notice } from '@/components/ui/notice';
import { Reveal } from '@/components/ui/page-scroll';
import { TopicCard } from '@/components/ui/topic-card';
import { usePorts } from '@/hooks/use-ports';
import { useStored } from '@/hooks/use-stored';
import { useStores } from '@/hooks/use-stores';
import { planFromFile, planUndo } from '@/services/backup';
import { BackupError } from '@/services/backup/check-backup';
import { MAX_MEGABYTES, type Progress } from '@/services/backup/format';
import { readReplacement } from '@/services/backup/replace-diary';
import type { RestorePlan } from '@/services/backup/restore-plan';

type Stage =
  | { name: 'idle' | 'checking' }
  | { name: 'refused'; error: BackupError }
  | { name: 'review'; plan: RestorePlan; source: 'file' | 'kept' }
  | { name: 'done'; cause: RestorePlan['cause'] };

/** Restores from a file, or goes back to the diary that the last restore replaced. */
export function RestoreSection({ buttonKind }: { buttonKind?: ButtonKind }): ReactNode {
  const { t } = useTranslation();
  const { documents } = usePorts();
  const { data } = useStores();
  const kept = useStored(readReplacement);
  const action = useLongAction();
  const [stage, setStage] = useState<Stage>({ name: 'idle' });

  async function review(source: 'file' | 'kept', onProgress: Progress): Promise<void> {
    const file = source === 'file' ? await documents.pickFile() : undefined;
    if (file === null) return;
    setStage({ name: 'checking' });
    onProgress(0);
    try {
      const plan = await (file ? planFromFile(data, file, onProgress) : planUndo(data, onProgress));
      setStage({ name: 'review', plan, source });
    } catch (error) {
      if (!(error instanceof BackupError)) throw error;
      setStage({ name: 'refused', error });
    }
  }

  return (
    <>
      <TopicCard icon="settings-backup-restore" title={t('restore.title')} text={t('restore.text')}>
        <Button
          isBusy={action.isBusy}
          kind={buttonKind}
          label={t('restore.choose')}
          onPress={() => action.run((onProgress) => review('file', onProgress))}
        />
        {action.hasFailed ? <Notice text={t('common.readFailed')} tone="danger" /> : null}
        {stage.name === 'idle' ? null : (
          <Reveal cue={stage}>
            <Status percent={action.percent} stage={stage} />
          </Reveal>
        )}
      </TopicCard>
      {kept.status === 'failed' ? <NotReady state={kept} /> : null}
      {kept.value ? (
        <LinkRow
          detail={t(`restore.back.${kept.value.cause}.detail`, {
            date: momentText(kept.value.replacedAt),
          })}
          icon={kept.value.cause === 'undo' ? 'redo' : 'undo'}
          label={t(`restore.back.${kept.value.cause}.label`)}
          onPress={() => action.run((onProgress) => review('kept', onProgress))}
        />
      ) : null}
      {stage.name === 'review' ? (
        <RestoreSheet
          isDroppingKept={stage.source === 'file' && kept.value !== null}
          onClose={() => setStage({ name: 'idle' })}
          onDone={() => setStage({ name: 'done', cause: stage.plan.cause })}
          plan={stage.plan}
        />
      ) : null}
    </>
  );
}

function Status({ percent, stage }: { percent: number | null; stage: Stage }): ReactNode {
  const { t } = useTranslation();
  if (stage.name === 'refused') {
    const { place, reason } = stage.error;
    const text = t(`restore.problems.${reason}`, { limit: MAX_MEGABYTES, place });
    return <Notice text={text} title={t('restore.refused')} tone="danger" />;
  }
  return stage.name === 'done' ? (
    <Notice text={t('restore.doneText')} title={t(`restore.done.${stage.cause}`)} tone="success" />
  ) : (
    <ActionProgress label={t('restore.checking')} percent={percent} />
  );
}
