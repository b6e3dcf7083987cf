import { type ReactNode, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { navigationRef } from '@/app/navigator';
import { RatioPage } from '@/app/settings/ratio-page';
import { TreatLowButton } from '@/components/treat-low-button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { CoveredContext } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { isSameRatios, ratiosOn, ratiosWanted, type SlotRatios } from '@/domain/ratios';
import { SLOTS } from '@/domain/slots';
import { useData, useIsPremium, useIsSetUp, useSetting, useToday } from '@/hooks/use-stores';
import { formatRatio } from '@/services/format';

const onNavigation = (listener: () => void): (() => void) =>
  navigationRef.addListener('state', listener);
const isOnTreatLow = (): boolean =>
  navigationRef.isReady() && navigationRef.getCurrentRoute()?.name === 'TreatLow';

/**
 * Billing never writes a ratio. When the ratios that it calls for differ from those in force, this
 * hides every screen until the person has seen both and accepted or edited the new ones. Only
 * treating a low goes ahead, since it shows no dose.
 */
export function RatioGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const isPremium = useIsPremium();
  const settings = useSetting('ratios');
  const history = useData((state) => state.history);
  const isTreatingLow = useSyncExternalStore(onNavigation, isOnTreatLow);
  const isCovered =
    useIsSetUp() &&
    !isTreatingLow &&
    settings !== null &&
    !isSameRatios(ratiosOn(history, today), ratiosWanted(settings, isPremium));
  const billingCause = isPremium ? 'renewal' : 'lapse';

  return (
    <>
      <View style={isCovered ? styles.hidden : styles.shown}>
        <CoveredContext value={isCovered}>{children}</CoveredContext>
      </View>
      {isCovered ? (
        <RatioPage
          corner={<TreatLowButton onPress={() => navigationRef.navigate('TreatLow')} />}
          kind="alone"
          renderIntro={(form) => (
            <>
              <Notice
                text={t(`ratioGate.${settings.ratioMode === 'perSlot' ? billingCause : 'other'}`)}
                title={t('ratioGate.check')}
              />
              <Comparison
                after={ratiosWanted(form.parsed ?? settings, isPremium)}
                before={ratiosOn(history, today)}
              />
            </>
          )}
          submitLabel={t('ratioGate.accept')}
          title={t('ratioGate.title')}
        />
      ) : null}
    </>
  );
}

function Comparison({ after, before }: { after: SlotRatios; before: SlotRatios }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      {SLOTS.map((slot) => {
        const isChanged = before[slot] !== after[slot];
        const ratio = formatRatio(after[slot]);
        return (
          <Row accessible isSpread key={slot} testID={`change-${slot}`}>
            <Text variant={isChanged ? 'strong' : 'label'}>{t(`slots.${slot}`)}</Text>
            <Text isFigure variant={isChanged ? 'strong' : 'label'}>
              {isChanged
                ? t('dose.change', { before: formatRatio(before[slot]), after: ratio })
                : t('ratioGate.unchanged', { ratio })}
            </Text>
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  shown: { flex: 1 },
});
