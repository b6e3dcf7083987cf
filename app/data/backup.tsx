import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupCard } from '@/app/data/backup-card';
import { RestoreSection } from '@/app/data/restore-section';
import { useFreshView } from '@/app/data/use-fresh-view';
import { Button } from '@/components/ui/button';
import { LinkRow } from '@/components/ui/link-row';
import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { Confirmation, Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { usePorts } from '@/hooks/use-ports';
import { useStored } from '@/hooks/use-stored';
import { useStores } from '@/hooks/use-stores';
import { eraseAll } from '@/services/backup';
import { countStrays } from '@/services/storage/strays';

export default function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const count = useStored(countStrays).value;
  return (
    <Page subtitle={t('backup.subtitle')} title={t('links.Backup')}>
      {count ? <Notice text={t('backup.strays', { count })} /> : null}
      <BackupCard />
      <RestoreSection buttonKind="tinted" />
      <Erase />
    </Page>
  );
}

function Erase(): ReactNode {
  const { t } = useTranslation();
  const ports = usePorts();
  const { data, entitlement } = useStores();
  const freshenView = useFreshView();
  const [step, setStep] = useState<'first' | 'last' | null>(null);
  const close = (): void => setStep(null);

  async function erase(): Promise<void> {
    await eraseAll(data, ports);
    freshenView();
    void entitlement.check();
  }

  return (
    <>
      <LinkRow
        icon="delete-forever"
        label={t('erase.action')}
        onPress={() => setStep('first')}
        tone="danger"
      />
      {step ? (
        <Sheet onClose={close} title={t(step === 'first' ? 'erase.title' : 'erase.lastTitle')}>
          {step === 'first' ? (
            <>
              <Text>{t('erase.text')}</Text>
              <Button kind="tinted" label={t('erase.keep')} onPress={close} />
              {/* This lies where the next step has Cancel, so a double tap cannot erase. */}
              <Button kind="danger" label={t('erase.proceed')} onPress={() => setStep('last')} />
            </>
          ) : (
            <Confirmation
              confirmLabel={t('erase.confirm')}
              onClose={close}
              onConfirm={erase}
              text={t('erase.lastText')}
            />
          )}
        </Sheet>
      ) : null}
    </>
  );
}
