import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsGate } from '@/app/data/settings-gate';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { usePorts } from '@/hooks/use-ports';
import { StoresContext } from '@/hooks/use-stores';
import type { Ports } from '@/services/ports';
import type { Sql } from '@/services/ports/storage';
import { StorageError } from '@/services/storage/storage-error';
import { openStores, type Stores } from '@/services/stores';

void preventAutoHideAsync();

type Outcome = { stores: Stores } | { reason: StorageError['reason'] | 'failed' };

const connections = new WeakMap<Ports, Sql>();

/** A second handle would share the native connection, but not the queue that keeps writes apart. */
function withOneConnection(ports: Ports): Ports {
  return {
    ...ports,
    async openSql(fileName) {
      const sql = connections.get(ports) ?? (await ports.openSql(fileName));
      connections.set(ports, sql);
      return sql;
    },
  };
}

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
    openStores(withOneConnection(ports)).then(
      (stores) => setOutcome({ stores }),
      (error: unknown) =>
        setOutcome({ reason: error instanceof StorageError ? error.reason : 'failed' }),
    );
  }, [attempt, ports]);

  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);

  if (!isReady) return null;

  const retry = (): void => {
    setOutcome(null);
    setAttempt(attempt + 1);
  };
  if ('stores' in outcome) {
    return (
      <StoresContext value={outcome.stores}>
        <SettingsGate onRetry={retry}>{children}</SettingsGate>
      </StoresContext>
    );
  }
  return (
    <Page
      action={<Button label={t('common.retry')} onPress={retry} />}
      kind="alone"
      title={t(`startup.${outcome.reason}.title`)}>
      <Notice text={t(`startup.${outcome.reason}.text`)} tone="danger" />
    </Page>
  );
}
