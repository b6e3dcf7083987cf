import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MealNameForm } from '@/components/meal-name-form';
import { Button } from '@/components/ui/button';
import { SaveFailure } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import type { SavedMeal } from '@/domain/entry';
import { useAction } from '@/hooks/use-action';
import { useStores } from '@/hooks/use-stores';

export function MealSheet({ meal, onClose }: { meal: SavedMeal; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { pantry } = useStores();
  const removal = useAction();

  async function remove(): Promise<void> {
    await pantry.removeMeal(meal.id);
    onClose();
  }

  return (
    <Sheet onClose={onClose} title={t('meals.saved')}>
      <MealNameForm
        name={meal.name}
        onSave={(name) => pantry.renameMeal(meal, name).then(onClose)}
        servings={meal.servings}
      />
      <SaveFailure hasFailed={removal.hasFailed} />
      <Button kind="danger" label={t('meals.delete')} onPress={() => removal.run(remove)} />
    </Sheet>
  );
}
