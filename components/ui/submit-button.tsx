import { type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Problem } from '@/components/ui/field';
import { SaveFailure } from '@/components/ui/notice';
import { ScrollerContext } from '@/hooks/use-scroller';

/** A form's button. When nothing was saved it says why, and shows the first field at fault. */
export function SubmitButton({
  form,
  label,
}: {
  form: { hasFailed: boolean; isBusy: boolean; isRefused: boolean; submit: () => void };
  label: string;
}): ReactNode {
  const { t } = useTranslation();
  const scroller = useContext(ScrollerContext);

  function submit(): void {
    form.submit();
    requestAnimationFrame(() => scroller?.showFirstProblem());
  }

  return (
    <>
      <SaveFailure hasFailed={form.hasFailed} />
      {form.isRefused ? <Problem text={t('common.checkFields')} /> : null}
      <Button isBusy={form.isBusy} label={label} onPress={submit} />
    </>
  );
}
