import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DosePreview } from '@/app/entries/dose-preview';
import { PlacementFields } from '@/app/entries/placement-fields';
import { useLogging } from '@/app/entries/use-logging';
import type { Navigation, ScreenProps } from '@/app/routes';
import { AmountFields, amountInputOf } from '@/components/amount-fields';
import { FoodFacts } from '@/components/food-facts';
import { IconButton } from '@/components/ui/button';
import { Page } from '@/components/ui/page';
import { PendingPage } from '@/components/ui/pending-page';
import { ConfirmSheet } from '@/components/ui/sheet';
import { SubmitButton } from '@/components/ui/submit-button';
import { Switch } from '@/components/ui/switch';
import { portionsFor, servingForm } from '@/domain/amount-input';
import { type Entry, isBareCarbs, type Log } from '@/domain/entry';
import type { Portion } from '@/domain/food';
import { useForm } from '@/hooks/use-form';
import { useStored } from '@/hooks/use-stored';
import { useStores } from '@/hooks/use-stores';
import { servingName } from '@/services/format';
import type { Sql } from '@/services/ports/storage';
import { readWithDoses } from '@/services/storage/entry-writes';
import { readUsualFoods } from '@/services/storage/food-reads';

type Editable = { entry: Entry; portions: Portion[]; source: Log };

async function readEditable(sql: Sql, id: string): Promise<Editable | null> {
  const source = await readWithDoses(sql, [id]);
  const entry = source.entries.find((candidate) => candidate.id === id);
  if (!entry) return null;
  const usual = await readUsualFoods(sql, entry.foodId ? [entry.foodId] : []);
  return { entry, portions: portionsFor(entry, usual.at(0)?.food ?? null), source };
}

export default function EntryEditScreen({
  route: { params },
}: ScreenProps<'EntryEdit'>): ReactNode {
  const { t } = useTranslation();
  const found = useStored(
    useCallback((sql: Sql) => readEditable(sql, params.id), [params.id]),
    { isLive: false },
  );
  return found.value ? (
    <EntryForm {...found.value} />
  ) : (
    <PendingPage missing={t('entry.missing')} state={found} title={t('entry.editing')} />
  );
}

function EntryForm({ entry, portions, source }: Editable): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const { diary } = useStores();
  const logging = useLogging(entry);
  const [isDeleting, setIsDeleting] = useState(false);
  const form = useForm({
    initialValues: amountInputOf(entry),
    schema: servingForm(entry, portions),
    onSubmit: (serving) => logging.save(logging.draftsOf([serving])),
  });
  const name = servingName(entry);

  async function remove(): Promise<void> {
    await diary.removeEntry(entry.id);
    setIsDeleting(false);
    navigation.popTo('Tabs', { screen: 'Diary' });
  }

  return (
    <Page
      action={<SubmitButton form={form} label={t('common.save')} />}
      corner={
        <IconButton
          icon="delete-outline"
          kind="danger"
          label={t('entry.delete')}
          onPress={() => setIsDeleting(true)}
        />
      }
      subtitle={t('entry.editing')}
      summary={
        <DosePreview
          drafts={logging.draftsOf(form.parsed ? [form.parsed] : [])}
          logging={logging}
          source={source}
        />
      }
      title={name}>
      <AmountFields
        form={form}
        gramsLabel={isBareCarbs(entry) ? t('nutrients.carbs') : undefined}
        portions={portions}
      />
      <PlacementFields hasDate placing={logging}>
        <Switch
          hint={t('low.markHint')}
          isOn={logging.isLow}
          label={t('low.mark')}
          onChange={(isLow) => logging.change({ isLow })}
        />
      </PlacementFields>
      {isBareCarbs(entry) ? null : (
        <FoodFacts nutrients={entry.nutrientsSnapshot} portions={portions} />
      )}
      {logging.question}
      {isDeleting ? (
        <ConfirmSheet
          confirmLabel={t('common.delete')}
          onClose={() => setIsDeleting(false)}
          onConfirm={remove}
          text={t('entry.deleteText', { name })}
          title={t('entry.deleteTitle')}
        />
      ) : null}
    </Page>
  );
}
