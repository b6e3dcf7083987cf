import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/sheet';

/** Asks before a long form is left with unsaved typing. Leaving from inside a save passes. */
export function DiscardGuard({ form }: { form: { isBusy: boolean; isDirty: boolean } }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(form.isDirty && !form.isBusy, ({ data }) => setLeaving(data.action));

  return leaving ? (
    <ConfirmSheet
      cancelLabel={t('common.keepEditing')}
      confirmLabel={t('common.discard')}
      onClose={() => setLeaving(null)}
      onConfirm={async () => navigation.dispatch(leaving)}
      text={t('common.discardText')}
      title={t('common.discardTitle')}
    />
  ) : null;
}
