import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlacementFields } from '@/app/entries/placement-fields';
import { useLogging } from '@/app/entries/use-logging';
import { AmountFields, amountInputOf } from '@/components/amount-fields';
import { Page } from '@/components/ui/page';
import { PendingPage } from '@/components/ui/pending-page';
import { SubmitButton } from '@/components/ui/submit-button';
import { servingForm } from '@/domain/amount-input';
import { carbsOf, carbsOnlyServing } from '@/domain/entry';
import { FIRST_LOW_CARBS } from '@/domain/thresholds';
import { useForm } from '@/hooks/use-form';
import { useStored } from '@/hooks/use-stored';
import { formatGrams } from '@/services/format';
import { readLastLow } from '@/services/storage/diary-reads';

// The slot matters only if the entry is later unmarked.
const LOW = { slot: 'snack', isLow: true } as const;

export default function TreatLowScreen(): ReactNode {
  const { t } = useTranslation();
  const last = useStored(readLastLow, { isLive: false });
  if (last.status !== 'ready') return <PendingPage state={last} title={t('low.title')} />;
  return <LowForm carbs={last.value ? carbsOf([last.value]) : FIRST_LOW_CARBS} />;
}

function LowForm({ carbs }: { carbs: number }): ReactNode {
  const { t } = useTranslation();
  const logging = useLogging(LOW);
  const usual = carbsOnlyServing('', carbs);
  const form = useForm({
    initialValues: amountInputOf(usual),
    schema: servingForm(usual, []),
    onSubmit: (serving) => logging.save(logging.draftsOf([serving])),
  });
  return (
    <Page
      action={
        <SubmitButton
          form={form}
          label={
            form.parsed ? t('low.add', { grams: formatGrams(form.parsed.grams) }) : t('common.add')
          }
        />
      }
      subtitle={t('low.subtitle')}
      title={t('low.title')}>
      <AmountFields form={form} gramsLabel={t('low.field')} portions={[]} />
      <PlacementFields hasDate placing={logging} />
    </Page>
  );
}
