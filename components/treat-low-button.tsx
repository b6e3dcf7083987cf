import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { LOW_ICON } from '@/constants/slot-icons';

export function TreatLowButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button icon={LOW_ICON} isCompact kind="caution" label={t('low.title')} onPress={onPress} />
  );
}
