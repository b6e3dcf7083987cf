import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { BackupCard } from '@/app/data/backup-card';
import { useFreshView } from '@/app/data/use-fresh-view';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { usePorts } from '@/hooks/use-ports';

/** After a screen throws, offers the way back to today, and a backup in case it throws again. */
export function CrashBoundary({ children }: { children: ReactNode }): ReactNode {
  const { reportCrash } = usePorts();
  const freshenView = useFreshView();

  function reset(): void {
    freshenView();
    // In a browser the navigator starts from the address, which still names the failed screen.
    globalThis.history?.replaceState(null, '', '/');
  }

  return (
    <ErrorBoundary
      FallbackComponent={CrashPage}
      onError={(error) => reportCrash(error)}
      onReset={reset}>
      {children}
    </ErrorBoundary>
  );
}

function CrashPage({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Page
      action={<Button label={t('crash.back')} onPress={() => resetErrorBoundary()} />}
      kind="alone"
      title={t('crash.title')}>
      <Notice text={t('crash.text')} tone="danger" />
      <BackupCard buttonKind="tinted" />
    </Page>
  );
}
