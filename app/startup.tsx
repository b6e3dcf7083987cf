import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { usePorts } from '@/hooks/use-ports';
import { StoresContext } from '@/hooks/use-stores';
import { StorageError } from '@/services/storage/storage-error';
import { openStores, type Stores } from '@/services/stores';

void preventAutoHideAsync();

type Outcome = { stores: Stores } | { reason: StorageError['reason'] | 'failed' };

/** Opens the stores behind the splash screen. No screen that can write is shown until they open. */
export function Startup({
  canDraw,
  children,
}: {
  canDraw: boolean;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const ports = usePorts();
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const isReady = canDraw && outcome !== null;

  useEffect(() => {
    openStores(ports).then(
      (stores) => setOutcome({ stores }),
      (error: unknown) =>
        setOutcome({ reason: error instanceof StorageError ? error.reason : 'failed' }),
    );
  }, [attempt, ports]);

  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);

  if (!isReady) return null;
  if ('stores' in outcome) return <StoresContext value={outcome.stores}>{children}</StoresContext>;

  const retry = (): void => {
    setOutcome(null);
    setAttempt(attempt + 1);
  };
  return (
    <Page
      action={<Button label={t('common.retry')} onPress={retry} />}
      kind="alone"
      title={t(`startup.${outcome.reason}.title`)}>
      <Notice text={t(`startup.${outcome.reason}.text`)} tone="danger" />
    </Page>
  );
}
