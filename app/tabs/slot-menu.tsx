import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Destination, Navigation } from '@/app/routes';
import { MealNameForm } from '@/components/meal-name-form';
import { Button } from '@/components/ui/button';
import { Pills } from '@/components/ui/pills';
import { Sheet } from '@/components/ui/sheet';
import { type Entry, servingOf } from '@/domain/entry';
import { groupByTime } from '@/domain/sittings';
import { useStores } from '@/hooks/use-stores';
import { formatTime } from '@/services/format';

export function SlotMenu({
  entries,
  onClose,
  source,
}: {
  entries: Entry[];
  onClose: () => void;
  source: Destination;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const [isNaming, setIsNaming] = useState(false);

  const copy = (): void => {
    onClose();
    navigation.navigate('CopySlot', source);
  };
  return (
    <Sheet onClose={onClose} title={isNaming ? t('meals.saveAs') : t(`slots.${source.slot}`)}>
      {isNaming ? (
        <NewMeal entries={entries} onDone={onClose} />
      ) : (
        <>
          <Button icon="content-copy" kind="tinted" label={t('copy.open')} onPress={copy} />
          <Button
            icon="bookmark-border"
            kind="tinted"
            label={t('meals.saveAs')}
            onPress={() => setIsNaming(true)}
          />
        </>
      )}
    </Sheet>
  );
}

function NewMeal({ entries, onDone }: { entries: Entry[]; onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const { pantry } = useStores();
  const sittings = groupByTime(entries);
  const times = sittings.map(([first]) => first.time);
  const [time, setTime] = useState(times[times.length - 1]);
  const servings = (sittings.find(([first]) => first.time === time) ?? []).map(servingOf);
  return (
    <>
      {times.length > 1 ? (
        <Pills
          label={t('meals.sitting')}
          labelOf={formatTime}
          onChange={setTime}
          options={times}
          value={time}
        />
      ) : null}
      <MealNameForm
        name=""
        onSave={(name) => pantry.addMeal(name, servings).then(onDone)}
        servings={servings}
      />
    </>
  );
}
