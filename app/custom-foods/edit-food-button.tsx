import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Navigation } from '@/app/routes';
import { Button } from '@/components/ui/button';

export function EditFoodButton({ foodId }: { foodId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  return (
    <Button
      icon="edit"
      kind="tinted"
      label={t('food.edit')}
      onPress={() => navigation.navigate('CustomFood', { id: foodId })}
    />
  );
}
