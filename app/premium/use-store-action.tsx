import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice, SaveFailure } from '@/components/ui/notice';
import { useAction } from '@/hooks/use-action';
import { useStores } from '@/hooks/use-stores';
import type { StoreOutcome } from '@/services/stores/entitlement';

const TONES = {
  nothingToRestore: 'accent',
  pending: 'accent',
  restored: 'success',
  unavailable: 'danger',
} as const;

type Request = () => Promise<StoreOutcome | null>;

type StoreAction = {
  run: (request: Request) => void;
  /** For a request given to `run`. The restore button shows its own progress. */
  isBusy: boolean;
  /** How the last request ended, if that needs saying. */
  notice: ReactNode;
  restoreButton: ReactNode;
};

/** One request to the store at a time. */
export function useStoreAction(): StoreAction {
  const { t } = useTranslation();
  const { restore } = useStores().entitlement;
  const action = useAction();
  const [last, setLast] = useState<{ request: Request; outcome: StoreOutcome | null } | null>(null);
  const isRestoring = action.isBusy && last?.request === restore;
  const outcome = last?.outcome;

  const run = (request: Request): void =>
    void action.run(async () => {
      setLast({ request, outcome: null });
      setLast({ request, outcome: await request() });
    });

  return {
    run,
    isBusy: action.isBusy && !isRestoring,
    notice:
      outcome && outcome !== 'cancelled' && outcome !== 'purchased' ? (
        <Notice text={t(`premium.outcomes.${outcome}`)} tone={TONES[outcome]} />
      ) : (
        <SaveFailure hasFailed={action.hasFailed} />
      ),
    restoreButton: (
      <Button
        isBusy={isRestoring}
        isCompact
        kind="plain"
        label={t('premium.restore')}
        onPress={() => run(restore)}
      />
    ),
  };
}
