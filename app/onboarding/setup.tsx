import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { ScreenProps } from '@/app/routes';
import { useRatioQuestion } from '@/app/settings/use-ratio-question';
import { BodyFields, EnergyFields, profileInputOf } from '@/components/profile-fields';
import { RatioField } from '@/components/ratio-field';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Page } from '@/components/ui/page';
import { SubmitButton } from '@/components/ui/submit-button';
import { Heading, Text } from '@/components/ui/text';
import { ratioField } from '@/domain/fields';
import { profileForm } from '@/domain/profile';
import { useForm } from '@/hooks/use-form';
import { useSetting, useStores, useToday } from '@/hooks/use-stores';
import { finishSetup } from '@/services/stores/ratios';

export default function SetupScreen({ navigation }: ScreenProps<'Setup'>): ReactNode {
  const { t } = useTranslation();
  const { data } = useStores();
  const today = useToday();
  const question = useRatioQuestion();
  const form = useForm({
    initialValues: { profile: profileInputOf(useSetting('profile')), ratioSingle: '' },
    schema: useMemo(
      () => z.object({ profile: profileForm(today), ratioSingle: ratioField }),
      [today],
    ),
    async onSubmit({ profile, ratioSingle }) {
      if (question.isRaisedBy([{ path: 'ratioSingle', value: ratioSingle }])) return;
      await finishSetup(data, profile, ratioSingle);
    },
  });

  return (
    <Page
      action={<SubmitButton form={form} label={t('common.save')} />}
      corner={
        <Text colour="accent" variant="label">
          {t('setup.step', { step: 2 })}
        </Text>
      }
      kind="alone"
      subtitle={t('setup.subtitle')}
      title={t('setup.title')}>
      <Button
        icon="settings-backup-restore"
        isCompact
        kind="tinted"
        label={t('setup.restore')}
        onPress={() => navigation.navigate('SetupRestore')}
      />
      <BodyFields form={form} today={today} />
      <Card>
        <Heading variant="strong">{t('ratio.title')}</Heading>
        <RatioField
          {...form.text('ratioSingle', { isEager: true })}
          hint={t('ratio.hint')}
          label={t('ratio.field')}
        />
      </Card>
      <EnergyFields form={form} today={today} />
      {question.renderSheet(form)}
    </Page>
  );
}
