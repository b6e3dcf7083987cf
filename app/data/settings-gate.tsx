import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice, SaveFailure } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { useData, useStores } from '@/hooks/use-stores';

/** Reports unreadable settings, and holds back all that could overwrite them until they are kept. */
export function SettingsGate({
  children,
  onRetry,
}: {
  children: ReactNode;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { data } = useStores();
  const unreadable = useData((state) => state.unreadableSettings);
  const action = useAction();
  if (unreadable.length === 0) return children;

  return (
    <Page
      action={
        <>
          <SaveFailure hasFailed={action.hasFailed} />
          <Button isDisabled={action.isBusy} label={t('common.retry')} onPress={onRetry} />
          <Button
            isBusy={action.isBusy}
            kind="tinted"
            label={t('startup.unreadable.proceed')}
            onPress={() => action.run(data.setAsideUnreadable)}
          />
        </>
      }
      kind="alone"
      title={t('startup.unreadable.title')}>
      {unreadable.map(({ key }) => (
        <Notice key={key} text={t(`startup.unreadable.${key}`)} tone="danger" />
      ))}
      <Text>{t('startup.unreadable.text')}</Text>
    </Page>
  );
}
