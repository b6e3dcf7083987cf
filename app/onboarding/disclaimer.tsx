import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppVersion } from '@/components/app-version';
import { Button } from '@/components/ui/button';
import { Notice, SaveFailure } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { Text } from '@/components/ui/text';
import { TopicCard } from '@/components/ui/topic-card';
import { useAction } from '@/hooks/use-action';
import { useStores } from '@/hooks/use-stores';

const POINTS = [
  { icon: 'menu-book', name: 'diary' },
  { icon: 'calculate', name: 'suggestions' },
  { icon: 'phonelink-lock', name: 'data' },
] as const;

/** The first screen of a fresh install, and later a page to reread from Profile. */
export default function DisclaimerScreen({ route }: { route: { name: string } }): ReactNode {
  const { t } = useTranslation();
  const { data } = useStores();
  const action = useAction();
  const accept = (): Promise<void> =>
    data.saveSettings({ disclaimerAcceptedAt: new Date().toISOString() });

  const content = (
    <>
      {POINTS.map(({ icon, name }) => (
        <TopicCard
          icon={icon}
          key={name}
          text={t(`disclaimer.${name}.text`)}
          title={t(`disclaimer.${name}.title`)}
        />
      ))}
      <Notice text={t('common.medicalNote')} title={t('disclaimer.medical')} />
      <AppVersion />
    </>
  );
  if (route.name !== 'Welcome') return <Page title={t('disclaimer.title')}>{content}</Page>;

  // The button follows the text, unpinned, so that the medical note is in sight when it is pressed.
  return (
    <Page
      corner={
        <Text colour="accent" variant="label">
          {t('setup.step', { step: 1 })}
        </Text>
      }
      kind="alone"
      subtitle={t('disclaimer.subtitle')}
      title={t('common.appName')}>
      {content}
      <SaveFailure hasFailed={action.hasFailed} />
      <Button
        isBusy={action.isBusy}
        label={t('disclaimer.accept')}
        onPress={() => action.run(accept)}
      />
    </Page>
  );
}
