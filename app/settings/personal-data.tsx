import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { ScreenProps } from '@/app/routes';
import { BodyFields, EnergyFields, profileInputOf } from '@/components/profile-fields';
import { Card } from '@/components/ui/card';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { TextField } from '@/components/ui/field';
import { Page } from '@/components/ui/page';
import { SubmitButton } from '@/components/ui/submit-button';
import { profileForm } from '@/domain/profile';
import { useForm } from '@/hooks/use-form';
import { useSetUp, useStores, useToday } from '@/hooks/use-stores';

export default function PersonalDataScreen({ navigation }: ScreenProps<'PersonalData'>): ReactNode {
  const { t } = useTranslation();
  const { data } = useStores();
  const today = useToday();
  const form = useForm({
    initialValues: { profile: profileInputOf(useSetUp('profile')) },
    schema: useMemo(() => z.object({ profile: profileForm(today) }), [today]),
    async onSubmit(settings) {
      await data.saveSettings(settings);
      navigation.popTo('Tabs', { screen: 'Profile' });
    },
  });
  return (
    <Page
      action={<SubmitButton form={form} label={t('common.save')} />}
      title={t('profile.personalData')}>
      <BodyFields form={form} today={today} />
      <EnergyFields form={form} hasTargets today={today} />
      <Card>
        <TextField
          {...form.text('profile.name')}
          hint={t('profile.nameHint')}
          label={t('profile.name')}
        />
      </Card>
      <DiscardGuard form={form} />
    </Page>
  );
}
