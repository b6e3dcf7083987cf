import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Navigation, Routes } from '@/app/routes';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { Page } from '@/components/ui/page';
import { ConfirmSheet } from '@/components/ui/sheet';
import { SubmitButton } from '@/components/ui/submit-button';
import { Switch } from '@/components/ui/switch';
import { fullName } from '@/domain/amount-input';
import { type CustomFood, customFoodOf, type FoodDraft } from '@/domain/custom-food';
import type { Form } from '@/hooks/use-form';
import { useStores } from '@/hooks/use-stores';
import { newId } from '@/services/ids';

export type EditorKind = CustomFood['definition']['kind'];
/** `food` is null while one is being created. */
export type EditorProps = { food: CustomFood | null; params: NonNullable<Routes['CustomFood']> };

/** Saves and leaves the editor, once: a screen can be tapped while it slides away. */
export function useSaveFood({ food, params }: EditorProps): (draft: FoodDraft) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const { data, pantry } = useStores();
  const isSaved = useRef(false);

  return async (draft) => {
    if (isSaved.current) return;
    const identity = food ?? { id: `custom:${newId()}`, createdAt: Date.now() };
    const saved = customFoodOf(draft, identity, t('label.servingWord'));
    await pantry.saveFood(saved);
    isSaved.current = true;

    // Reads run in order, so after this one no screen underneath still offers the old figures.
    await data.read(async () => undefined);

    const { date, slot } = params;
    if (slot) navigation.replace('FoodCard', { foodId: saved.id, slot, ...(date && { date }) });
    else navigation.goBack();
  };
}

/** What the editors of a food and of a recipe share. */
export function EditorPage({
  children,
  corner,
  food,
  form,
  kind,
}: {
  children: ReactNode;
  corner?: ReactNode;
  food: CustomFood | null;
  form: Omit<Form<{ isAlcohol: boolean }, FoodDraft>, 'setAll'>;
  kind: EditorKind;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const { pantry } = useStores();
  const [deletion, setDeletion] = useState<'asked' | 'confirmed' | null>(null);

  async function remove(id: string): Promise<void> {
    setDeletion('confirmed');
    await pantry.removeFood(id);
    // A Food card leads only to the editor of its own food.
    const isOverCard = navigation.getState().routes.at(-2)?.name === 'FoodCard';
    navigation.pop(isOverCard ? 2 : 1);
    setDeletion(null);
  }

  return (
    <Page
      action={<SubmitButton form={form} label={t('common.save')} />}
      corner={corner}
      subtitle={food ? t('ownFood.editing') : undefined}
      title={t(`ownFood.${kind}.${food ? 'edit' : 'create'}`)}>
      {children}
      <Card>
        <Switch
          hint={t('ownFood.alcoholHint')}
          isOn={form.values.isAlcohol}
          label={t('ownFood.alcohol')}
          onChange={(isOn) => form.set('isAlcohol', isOn)}
        />
      </Card>
      {food ? (
        <Button
          icon="delete-outline"
          kind="danger"
          label={t(`ownFood.${kind}.delete`)}
          onPress={() => setDeletion('asked')}
        />
      ) : null}
      {food && deletion ? (
        <ConfirmSheet
          confirmLabel={t('common.delete')}
          onClose={() => setDeletion(null)}
          onConfirm={() => remove(food.id)}
          text={t('ownFood.deleteText', { name: fullName(food) })}
          title={t(`ownFood.${kind}.deleteTitle`)}
        />
      ) : null}
      <DiscardGuard form={{ ...form, isBusy: form.isBusy || deletion === 'confirmed' }} />
    </Page>
  );
}
