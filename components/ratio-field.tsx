import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InsulinFigure } from '@/components/insulin-figure';
import { NumberField } from '@/components/ui/field';
import { Stack } from '@/components/ui/layout';
import { doseForCarbs } from '@/domain/dose';
import { ratioField } from '@/domain/fields';
import type { TextBinding } from '@/hooks/use-form';

const EXAMPLE_CARBS = 60;

export function RatioField(field: TextBinding & { hint?: string; label: string }): ReactNode {
  const { t } = useTranslation();
  const ratio = ratioField.safeParse(field.value).data;
  return (
    <Stack gap={6}>
      <NumberField {...field} unit={t('ratio.unit')} />
      {ratio ? <RatioExample label={t('ratio.example')} ratio={ratio} /> : null}
    </Stack>
  );
}

/** What a ratio makes of an ordinary meal. */
export function RatioExample({
  label,
  ratio,
  ratioBefore,
}: {
  label: string;
  ratio: number;
  ratioBefore?: number;
}): ReactNode {
  return (
    <InsulinFigure
      carbs={EXAMPLE_CARBS}
      label={label}
      units={doseForCarbs(EXAMPLE_CARBS, ratio).units}
      unitsBefore={ratioBefore && doseForCarbs(EXAMPLE_CARBS, ratioBefore).units}
      weight="minor"
    />
  );
}
