import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { EntryRow } from '@/components/entry-row';
import { TextField } from '@/components/ui/field';
import { Stack } from '@/components/ui/layout';
import { SubmitButton } from '@/components/ui/submit-button';
import type { Serving } from '@/domain/entry';
import { nameField } from '@/domain/fields';
import { useForm } from '@/hooks/use-form';

const schema = z.object({ name: nameField });

export function MealNameForm({
  name,
  onSave,
  servings,
}: {
  name: string;
  onSave: (name: string) => Promise<void>;
  servings: Serving[];
}): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ initialValues: { name }, schema, onSubmit: (meal) => onSave(meal.name) });
  return (
    <>
      <Stack gap={6}>
        {servings.map((serving, index) => (
          <EntryRow key={index} serving={serving} />
        ))}
      </Stack>
      <TextField {...form.text('name')} label={t('meals.name')} onSubmitEditing={form.submit} />
      <SubmitButton form={form} label={t('common.save')} />
    </>
  );
}
