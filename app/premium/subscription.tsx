import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStoreAction } from '@/app/premium/use-store-action';
import type { ScreenProps } from '@/app/routes';
import { AppVersion } from '@/components/app-version';
import { BenefitList } from '@/components/benefit-list';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { Row, Stack } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { Heading, Text } from '@/components/ui/text';
import { dayOf } from '@/domain/dates';
import { OFFLINE_DAYS } from '@/domain/entitlement';
import { usePorts } from '@/hooks/use-ports';
import { useIsPremium, useSetting } from '@/hooks/use-stores';
import { formatDate } from '@/services/format';
import type { StoreOutcome } from '@/services/stores/entitlement';

export default function SubscriptionScreen({ navigation }: ScreenProps<'Subscription'>): ReactNode {
  const { t } = useTranslation();
  const { billing } = usePorts();
  const isPremium = useIsPremium();
  const action = useStoreAction();
  const manage = (): Promise<StoreOutcome | null> =>
    billing.manage().then(
      () => null,
      () => 'unavailable',
    );

  return (
    <Page
      action={
        <>
          {action.notice}
          {isPremium ? (
            <Button
              icon="open-in-new"
              kind="tinted"
              label={t('subscription.manage')}
              onPress={() => action.run(manage)}
            />
          ) : (
            <Button
              label={t('subscription.seePlans')}
              onPress={() => navigation.navigate('Paywall')}
            />
          )}
          {action.restoreButton}
        </>
      }
      title={t('subscription.title')}>
      <CurrentPlan isPremium={isPremium} />
      <Heading>{t('subscription.included')}</Heading>
      <BenefitList />
      <Text variant="caption">{t('subscription.afterwards')}</Text>
      <AppVersion />
    </Page>
  );
}

function CurrentPlan({ isPremium }: { isPremium: boolean }): ReactNode {
  const { t } = useTranslation();
  const cache = useSetting('entitlement');
  return (
    <Card>
      <Row>
        <IconDisc name="workspace-premium" />
        <Stack gap={2} isGrowing>
          <Text variant="tag">{t('subscription.current')}</Text>
          <Text variant="section">
            {isPremium && cache?.plan
              ? t('subscription.paid', { plan: t(`premium.plans.${cache.plan}`) })
              : t('subscription.free')}
          </Text>
        </Stack>
      </Row>
      {cache && isPremium ? (
        <Text colour="label">
          {t('subscription.confirmed', {
            date: formatDate(dayOf(new Date(cache.checkedAt))),
            days: OFFLINE_DAYS,
          })}
        </Text>
      ) : null}
      {cache?.premium && !isPremium ? <Notice text={t('subscription.unconfirmed')} /> : null}
    </Card>
  );
}
