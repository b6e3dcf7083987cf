import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RatioPage } from '@/app/settings/ratio-page';
import { RatioExample } from '@/components/ratio-field';
import { Card } from '@/components/ui/card';
import { Row, Stack } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { CoveredContext } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { isSameRatios, ratiosOn, ratiosWanted, type SlotRatios } from '@/domain/ratios';
import { SLOTS } from '@/domain/slots';
import { useData, useIsPremium, useIsSetUp, useSetting, useToday } from '@/hooks/use-stores';
import { formatRatio } from '@/services/format';

/**
 * Billing never writes a ratio. When the ratios that it calls for differ from those in force, this
 * hides every screen until the person has seen both and accepted or edited the new ones.
 */
export function RatioGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const isPremium = useIsPremium();
  const settings = useSetting('ratios');
  const history = useData((state) => state.history);
  const isCovered =
    useIsSetUp() &&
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
          <Stack gap={4} key={slot} testID={`change-${slot}`}>
            <Row isSpread>
              <Text variant={isChanged ? 'strong' : 'label'}>{t(`slots.${slot}`)}</Text>
              <Text isFigure variant={isChanged ? 'strong' : 'label'}>
                {isChanged
                  ? t('dose.change', { before: formatRatio(before[slot]), after: ratio })
                  : t('ratioGate.unchanged', { ratio })}
              </Text>
            </Row>
            {isChanged ? (
              <RatioExample
                label={t('ratio.example')}
                ratio={after[slot]}
                ratioBefore={before[slot]}
              />
            ) : null}
          </Stack>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  shown: { flex: 1 },
});
