import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { LabelEditor } from '@/app/custom-foods/label-editor';
import { RecipeEditor } from '@/app/custom-foods/recipe-editor';
import type { ScreenProps } from '@/app/routes';
import { PendingPage } from '@/components/ui/pending-page';
import { useStored } from '@/hooks/use-stored';
import type { Sql } from '@/services/ports/storage';
import { customFoodTable } from '@/services/storage/tables';

/** A new food is of the route's kind. A saved one opens in the editor that made it. */
export default function FoodEditorScreen({
  route: { name, params = {} },
}: Pick<ScreenProps<'CustomFood' | 'Recipe'>, 'route'>): ReactNode {
  if (params.id) return <SavedFood id={params.id} />;
  const Editor = name === 'Recipe' ? RecipeEditor : LabelEditor;
  return <Editor food={null} params={params} />;
}

function SavedFood({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const found = useStored(
    useCallback((sql: Sql) => customFoodTable.find(sql, id), [id]),
    { isLive: false },
  );
  if (!found.value)
    return (
      <PendingPage missing={t('food.missing')} state={found} title={t('ownFood.label.edit')} />
    );
  const Editor = found.value.definition.kind === 'recipe' ? RecipeEditor : LabelEditor;
  return <Editor food={found.value} params={{}} />;
}
