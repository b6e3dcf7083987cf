import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type TypedRatio, useRatioQuestion } from '@/app/settings/use-ratio-question';
import { InsulinFigure } from '@/components/insulin-figure';
import { RatioField } from '@/components/ratio-field';
import { Card } from '@/components/ui/card';
import { NotReady } from '@/components/ui/not-ready';
import { Page } from '@/components/ui/page';
import { SubmitButton } from '@/components/ui/submit-button';
import { Heading, Text } from '@/components/ui/text';
import { ratioEffects, ratioForm, type RatioInput } from '@/domain/ratio-input';
import { type RatioSettings, ratiosWanted } from '@/domain/ratios';
import { bySlot, SLOTS } from '@/domain/slots';
import { type Form, useForm } from '@/hooks/use-form';
import { useDay } from '@/hooks/use-stored';
import { useIsPremium, useSetUp, useStores, useToday } from '@/hooks/use-stores';
import { fieldText, formatTime } from '@/services/format';
import { applyRatios } from '@/services/stores/ratios';

/** The ratio form, with what it would do to today's meals. */
export function RatioPage({
  onSaved,
  renderIntro,
  submitLabel,
  ...page
}: {
  corner?: ReactNode;
  kind?: 'alone';
  onSaved?: () => void;
  renderIntro: (form: Form<RatioInput, RatioSettings>) => ReactNode;
  submitLabel: string;
  subtitle?: string;
  title: string;
}): ReactNode {
  const { t } = useTranslation();
  const { data } = useStores();
  const saved = useSetUp('ratios');
  const isPremium = useIsPremium();
  const today = useDay(useToday());
  const question = useRatioQuestion();

  function changedIn({ ratioSingle, slotRatios }: RatioSettings): TypedRatio[] {
    const slots = SLOTS.flatMap((slot) =>
      slotRatios && slotRatios[slot] !== (saved.slotRatios?.[slot] ?? saved.ratioSingle)
        ? [{ name: t(`slots.${slot}`), path: `slotRatios.${slot}`, value: slotRatios[slot] }]
        : [],
    );
    return ratioSingle === saved.ratioSingle
      ? slots
      : [...slots, { path: 'ratioSingle', value: ratioSingle }];
  }

  const form = useForm({
    initialValues: {
      ratioMode: saved.ratioMode,
      ratioSingle: fieldText(saved.ratioSingle),
      slotRatios: bySlot((slot) => fieldText(saved.slotRatios?.[slot] ?? saved.ratioSingle)),
    },
    schema: ratioForm(saved, isPremium),
    async onSubmit(ratios) {
      if (question.isRaisedBy(changedIn(ratios))) return;
      await applyRatios(data, ratios);
      onSaved?.();
    },
  });
  const isPerSlot = isPremium && form.values.ratioMode === 'perSlot';
  const effects =
    form.parsed && today.value
      ? ratioEffects(today.value, ratiosWanted(form.parsed, isPremium))
      : [];

  // On a page of its own the old and new ratios come first, and need the room.
  const isPinned = page.kind !== 'alone';
  const summary =
    effects.length > 0 ? (
      <>
        <Heading variant="label">{t('ratio.effects')}</Heading>
        {effects.map(({ sitting, units }) => (
          <InsulinFigure
            carbs={sitting.dose.carbs}
            key={sitting.key}
            label={t('ratio.effect', {
              slot: t(`slots.${sitting.slot}`),
              time: formatTime(sitting.time),
            })}
            note={sitting.record ? t('ratio.recordStays') : undefined}
            units={units}
            unitsBefore={sitting.dose.units}
            weight="minor"
          />
        ))}
      </>
    ) : null;

  return (
    <Page
      {...page}
      action={<SubmitButton form={form} label={submitLabel} />}
      summary={isPinned ? summary : null}>
      {renderIntro(form)}
      {isPerSlot ? (
        <Card>
          {SLOTS.map((slot) => (
            <RatioField
              {...form.text(`slotRatios.${slot}`, { isEager: true })}
              key={slot}
              label={t('ratio.slotField', { slot: t(`slots.${slot}`) })}
            />
          ))}
        </Card>
      ) : null}
      <Card>
        <RatioField
          {...form.text('ratioSingle', { isEager: true })}
          hint={isPerSlot ? t('ratio.fallbackHint') : undefined}
          label={t(isPerSlot ? 'ratio.fallbackField' : 'ratio.field')}
        />
      </Card>
      {summary && !isPinned ? <Card>{summary}</Card> : null}
      <NotReady state={today} />
      <Text variant="caption">{t('ratio.history')}</Text>
      {question.renderSheet(form)}
    </Page>
  );
}
