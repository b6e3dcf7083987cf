import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionProgress, useLongAction } from '@/app/data/long-action';
import { useFreshView } from '@/app/data/use-fresh-view';
import { momentText, ratiosText, tallyText } from '@/app/data/wording';
import { Button } from '@/components/ui/button';
import { Well } from '@/components/ui/card';
import { Notice, SaveFailure } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Heading, Text } from '@/components/ui/text';
import { isSameRatios, ratiosWanted } from '@/domain/ratios';
import { useIsPremium, useSetting, useStores } from '@/hooks/use-stores';
import { restore } from '@/services/backup';
import { type Progress, rowCount } from '@/services/backup/format';
import type { RestorePlan } from '@/services/backup/restore-plan';
import { periodText } from '@/services/report/wording';

/** Says what a restore brings and what it replaces, and carries it out once confirmed. */
export function RestoreSheet({
  isDroppingKept,
  onClose,
  onDone,
  plan,
}: {
  /** The diary kept from an earlier restore has to make way. */
  isDroppingKept: boolean;
  onClose: () => void;
  onDone: () => void;
  plan: RestorePlan;
}): ReactNode {
  const { t } = useTranslation();
  const { data } = useStores();
  const action = useLongAction();
  const freshenView = useFreshView();
  const isPremium = useIsPremium();
  const profile = useSetting('profile');
  const { backup, cause, current, incoming, leaving, period } = plan;
  const [before, after] = [useSetting('ratios'), backup.settings.ratios].map(
    (settings) => settings && ratiosWanted(settings, isPremium),
  );
  const unreadableCount = rowCount(backup, 'unreadable');

  async function confirm(onProgress: Progress): Promise<void> {
    onProgress(0);
    await restore(data, plan, onProgress);
    freshenView();
    onDone();
  }

  return (
    <Sheet
      onClose={action.isBusy ? () => undefined : onClose}
      title={t(`restore.review.${cause}.title`)}>
      <Contents
        lines={[
          backup.settings.profile?.name,
          tallyText(incoming),
          period && periodText(period),
          after && ratiosText(after),
        ]}
        title={t(`restore.review.${cause}.incoming`, { date: momentText(backup.createdAt) })}
      />
      {unreadableCount > 0 ? (
        <Notice text={t('backup.unreadable', { count: unreadableCount })} />
      ) : null}
      {current ? (
        <Contents
          lines={[profile?.name, tallyText(current), before && ratiosText(before)]}
          title={t('restore.current')}
        />
      ) : null}
      {leaving.length > 0 ? (
        <Notice
          text={t('restore.leaving', { records: tallyText(leaving) })}
          title={t('restore.leavingTitle')}
        />
      ) : null}
      {after && !(before && isSameRatios(before, after)) ? (
        <Notice
          text={t('restore.ratioText')}
          title={before ? t('restore.ratioTitle') : undefined}
        />
      ) : null}
      {current ? (
        <Text colour="label">{t(isDroppingKept ? 'restore.dropsKept' : 'restore.canUndo')}</Text>
      ) : null}
      <SaveFailure hasFailed={action.hasFailed} />
      {action.isBusy ? (
        <ActionProgress label={t('restore.working')} percent={action.percent} />
      ) : (
        <>
          <Button label={t(`restore.review.${cause}.action`)} onPress={() => action.run(confirm)} />
          <Button kind="quiet" label={t('common.cancel')} onPress={onClose} />
        </>
      )}
    </Sheet>
  );
}

function Contents({
  lines,
  title,
}: {
  lines: (string | null | undefined)[];
  title: string;
}): ReactNode {
  return (
    <Well aria-label={title} role="group">
      <Heading level={3} variant="strong">
        {title}
      </Heading>
      <Text>{lines.filter(Boolean).join('\n')}</Text>
    </Well>
  );
}
