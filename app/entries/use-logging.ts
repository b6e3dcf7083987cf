import { useNavigation } from '@react-navigation/native';

import { type GuardedSave, useGuardedSave } from '@/app/entries/use-guarded-save';
import { type Placing, usePlacement } from '@/app/entries/use-placement';
import type { Destination, Navigation } from '@/app/routes';
import { type Entry, type EntryDraft, type Serving, servingOf } from '@/domain/entry';

export type Logging = Placing &
  GuardedSave & {
    /** None while there is no placement. */
    draftsOf: (servings: readonly Serving[]) => EntryDraft[];
  };

/** The state of a screen that adds food to `target`, or changes it if it is an entry. */
export function useLogging(target: Destination | Entry): Logging {
  const navigation = useNavigation<Navigation>();
  const placing = usePlacement(target);
  const guarded = useGuardedSave(() => navigation.popTo('Tabs', { screen: 'Diary' }));
  const { placement } = placing;
  const id = 'ratioUsed' in target ? target.id : undefined;
  return {
    ...placing,
    ...guarded,
    draftsOf: (servings) =>
      placement ? servings.map((serving) => ({ ...servingOf(serving), ...placement, id })) : [],
  };
}
