import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/routes';
import { RatioPage } from '@/app/settings/ratio-page';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { ViewSwitch } from '@/components/ui/view-switch';
import { ratioSettingsSchema } from '@/domain/ratios';
import { useIsPremium, useSetUp } from '@/hooks/use-stores';

export default function RatiosScreen({ navigation }: ScreenProps<'Ratios'>): ReactNode {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const { ratioSingle } = useSetUp('ratios');
  return (
    <RatioPage
      onSaved={() => navigation.popTo('Tabs', { screen: 'Profile' })}
      renderIntro={(form) => (
        <>
          <ViewSwitch
            label={t('ratio.mode')}
            labelOf={(mode) => t(`ratio.modes.${mode}`)}
            onChange={(mode) => {
              // Without premium the choice waits in the form, and shows as soon as it is bought.
              form.set('ratioMode', mode);
              if (mode === 'perSlot' && !isPremium) navigation.navigate('Paywall');
            }}
            options={ratioSettingsSchema.shape.ratioMode.options}
            value={isPremium ? form.values.ratioMode : 'single'}
          />
          {isPremium ? null : (
            <Row gap={6}>
              <Icon colour="muted" name="lock-outline" size={16} />
              <Text variant="caption">{t('ratio.perSlotLocked')}</Text>
            </Row>
          )}
          <DiscardGuard
            form={{
              ...form,
              isDirty: isPremium ? form.isDirty : form.parsed?.ratioSingle !== ratioSingle,
            }}
          />
        </>
      )}
      submitLabel={t('common.save')}
      subtitle={t('ratio.subtitle')}
      title={t('ratio.title')}
    />
  );
}
