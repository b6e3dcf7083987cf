import { useNavigation } from '@react-navigation/native';
import type { FormikValues } from 'formik';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { DosePreview } from '@/app/entries/dose-preview';
import { PlacementFields } from '@/app/entries/placement-fields';
import { useLogging } from '@/app/entries/use-logging';
import type { Destination, Navigation } from '@/app/routes';
import { Page } from '@/components/ui/page';
import { SubmitButton } from '@/components/ui/submit-button';
import type { Serving } from '@/domain/entry';
import { type Form, useForm } from '@/hooks/use-form';
import { useStores } from '@/hooks/use-stores';
import { servingName } from '@/services/format';

/**
 * A form that yields one serving, with its slot, time and live dose. While foods are ticked on
 * Add food it joins them instead of being saved alone, so that none of them is left out.
 */
export function ServingPage<Input extends FormikValues>({
  children,
  corner,
  destination,
  initialValues,
  plateId,
  renderFields,
  schema,
  subtitle,
  title,
}: {
  children?: ReactNode;
  corner?: ReactNode;
  destination: Destination;
  initialValues: NoInfer<Input>;
  plateId: string;
  renderFields: (form: Form<Input, Serving>) => ReactNode;
  schema: z.ZodType<Serving, Input>;
  subtitle?: string;
  title: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const { plate } = useStores();
  const [ticked] = useState(() => plate.store.getState().items);
  const logging = useLogging(destination);
  const isJoining = ticked.length > 0;

  const form = useForm({
    initialValues,
    schema,
    async onSubmit(serving) {
      if (!isJoining) return logging.save(logging.draftsOf([serving]));
      plate.put({ id: plateId, name: servingName(serving), servings: [serving] });
      navigation.popTo('AddFood', destination);
    },
  });
  const others = ticked.flatMap((item) => (item.id === plateId ? [] : item.servings));
  const isRefused = form.isRefused || (logging.isTimeMissing && !isJoining);

  return (
    <Page
      action={
        <SubmitButton
          form={{ ...form, isRefused }}
          label={t(isJoining ? 'plate.join' : 'common.add')}
        />
      }
      corner={corner}
      subtitle={subtitle}
      summary={
        <DosePreview
          drafts={logging.draftsOf(form.parsed ? [form.parsed] : [])}
          logging={logging}
          ticked={logging.draftsOf(others)}
        />
      }
      title={title}>
      {renderFields(form)}
      {isJoining ? null : <PlacementFields placing={logging} />}
      {children}
      {logging.question}
    </Page>
  );
}
