import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RatioExample } from '@/components/ratio-field';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { ratioIfInverted } from '@/domain/ratios';
import type { Form } from '@/hooks/use-form';
import { fieldText, formatGrams, formatRatio, spellUnits } from '@/services/format';

export type TypedRatio = { path: string; value: number; name?: string };

type RatioQuestion = {
  /** Opens the question if one of the ratios calls for it. The save then has to wait. */
  isRaisedBy: (ratios: TypedRatio[]) => boolean;
  renderSheet: (form: Pick<Form<unknown, unknown>, 'set' | 'submit'>) => ReactNode;
};

/** Asks, once for each, whether a very small ratio was typed the wrong way round. */
export function useRatioQuestion(): RatioQuestion {
  const { t } = useTranslation();
  const answered = useRef(new Map<string, number>());
  const [doubt, setDoubt] = useState<(TypedRatio & { meant: number }) | null>(null);

  return {
    isRaisedBy(ratios) {
      const [first = null] = ratios.flatMap((ratio) => {
        const meant = ratioIfInverted(ratio.value);
        return meant === null || answered.current.get(ratio.path) === ratio.value
          ? []
          : [{ ...ratio, meant }];
      });
      setDoubt(first);
      return first !== null;
    },

    renderSheet(form) {
      if (!doubt) return null;
      const { meant, name, path, value } = doubt;
      const answer = (ratio: number): void => {
        answered.current.set(path, ratio);
        setDoubt(null);
        // A converted ratio goes back to the form, to be seen with its effects before it is saved.
        if (ratio === value) form.submit();
        else form.set(path, fieldText(ratio));
      };
      return (
        <Sheet onClose={() => setDoubt(null)} title={t('inverted.title')}>
          <Notice text={t('inverted.text', { grams: formatGrams(value, 3) })} title={name} />
          <RatioExample label={t('inverted.asTyped')} ratio={value} />
          <RatioExample label={t('inverted.asMeant', { units: spellUnits(value) })} ratio={meant} />
          <Button
            label={t('inverted.convert', { ratio: formatRatio(meant) })}
            onPress={() => answer(meant)}
          />
          <Button
            kind="caution"
            label={t('inverted.keep', { ratio: formatRatio(value) })}
            onPress={() => answer(value)}
          />
          <Button kind="quiet" label={t('common.cancel')} onPress={() => setDoubt(null)} />
        </Sheet>
      );
    },
  };
}
