import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, StyleSheet } from 'react-native';

import { useStoreAction } from '@/app/premium/use-store-action';
import type { Navigation } from '@/app/routes';
import { AppVersion } from '@/components/app-version';
import { BenefitList } from '@/components/benefit-list';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Row, Stack } from '@/components/ui/layout';
import { NotReady } from '@/components/ui/not-ready';
import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { GAP, RADIUS } from '@/constants/layout';
import type { Plan } from '@/domain/entitlement';
import { useLaunchAndResume } from '@/hooks/use-resume';
import { useStores } from '@/hooks/use-stores';
import { useTheme } from '@/hooks/use-theme';
import type { Offer } from '@/services/ports/billing';

const APPLE_TERMS = 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/';

/** The Paywall, on its own route or in place of a locked screen. */
export function PlansPage(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const { entitlement } = useStores();
  const action = useStoreAction();
  const { offers, retry, status } = useOffers();
  const [plan, setPlan] = useState<Plan>('monthly');
  const chosen = offers.find((offer) => offer.plan === plan) ?? offers.at(0);
  const priceOf = (offer: Offer): string =>
    t(`paywall.prices.${offer.plan}`, { price: offer.price });

  return (
    <Page
      action={
        <>
          {action.notice}
          {chosen ? (
            <Button
              isBusy={action.isBusy}
              label={t('paywall.buy', { price: priceOf(chosen) })}
              onPress={() => action.run(() => entitlement.purchase(chosen.plan))}
            />
          ) : null}
          {action.restoreButton}
        </>
      }
      subtitle={t('paywall.subtitle')}
      title={t('premium.name')}>
      <BenefitList />
      {status === 'loading' ? <NotReady state={{ status }} /> : null}
      {status === 'failed' ? (
        <Notice text={t('premium.outcomes.unavailable')} tone="danger">
          <Button isCompact label={t('common.retry')} onPress={retry} />
        </Notice>
      ) : null}
      {status === 'ready' ? (
        <>
          <Stack aria-label={t('paywall.plan')} gap={6} role="radiogroup">
            {offers.map((offer) => (
              <OfferRow
                isChosen={offer === chosen}
                key={offer.plan}
                name={t(`premium.plans.${offer.plan}`)}
                onPress={() => setPlan(offer.plan)}
                price={priceOf(offer)}
              />
            ))}
          </Stack>
          <Text variant="caption">{t('paywall.renewal')}</Text>
        </>
      ) : null}
      <Row isWrapping style={styles.links}>
        <Button
          isCompact
          kind="plain"
          label={t('links.Privacy')}
          onPress={() => navigation.navigate('Privacy')}
        />
        {Platform.OS === 'ios' ? (
          <Button
            isCompact
            kind="plain"
            label={t('paywall.terms')}
            onPress={() => Linking.openURL(APPLE_TERMS)}
          />
        ) : null}
        <AppVersion />
      </Row>
    </Page>
  );
}

type Offers = { status: 'loading' | 'failed' | 'ready'; offers: Offer[] };

function useOffers(): Offers & { retry: () => void } {
  const { entitlement } = useStores();
  const [state, setState] = useState<Offers>({ status: 'loading', offers: [] });

  const load = useCallback(() => {
    entitlement.getOffers().then(
      (offers) => setState({ status: 'ready', offers }),
      () =>
        setState((known) => (known.status === 'ready' ? known : { status: 'failed', offers: [] })),
    );
  }, [entitlement]);
  useLaunchAndResume(load);

  return {
    ...state,
    retry() {
      setState({ status: 'loading', offers: [] });
      load();
    },
  };
}

function OfferRow({
  isChosen,
  name,
  onPress,
  price,
}: {
  isChosen: boolean;
  name: string;
  onPress: () => void;
  price: string;
}): ReactNode {
  const theme = useTheme();
  const colours = isChosen
    ? { backgroundColor: theme.accentWash, borderColor: theme.accent }
    : { backgroundColor: theme.card, borderColor: theme.card };
  return (
    <Tap
      aria-checked={isChosen}
      aria-label={`${name}, ${price}`}
      onPress={onPress}
      role="radio"
      style={[styles.offer, colours]}>
      <Icon
        colour={isChosen ? 'accent' : 'outline'}
        name={isChosen ? 'radio-button-checked' : 'radio-button-unchecked'}
        size={20}
      />
      <Row isSpread style={styles.offerText}>
        <Text variant="strong">{name}</Text>
        <Text colour="body" variant="label">
          {price}
        </Text>
      </Row>
    </Tap>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center' },
  offer: {
    alignItems: 'center',
    borderRadius: RADIUS,
    borderWidth: 2,
    flexDirection: 'row',
    gap: GAP,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  offerText: { flex: 1 },
});
