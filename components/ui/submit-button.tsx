import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Problem } from '@/components/ui/field';
import { SaveFailure } from '@/components/ui/notice';

/** A form's button. It says why nothing was saved, since the field at fault may be out of sight. */
export function SubmitButton({
  form,
  label,
}: {
  form: { hasFailed: boolean; isBusy: boolean; isRefused: boolean; submit: () => void };
  label: string;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SaveFailure hasFailed={form.hasFailed} />
      {form.isRefused ? <Problem text={t('common.checkFields')} /> : null}
      <Button isBusy={form.isBusy} label={label} onPress={form.submit} />
    </>
  );
}
