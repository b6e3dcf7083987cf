import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, Stack } from '@/components/ui/layout';
import { Meter } from '@/components/ui/meter';
import { Text } from '@/components/ui/text';
import { type Action, useAction } from '@/hooks/use-action';
import type { Progress } from '@/services/backup/format';

/** An action long enough to show how far it has got. */
export type LongAction = Omit<Action, 'run'> & {
  run: (work: (onProgress: Progress) => Promise<unknown>) => Promise<void>;
  /** Null until the work first reports. */
  percent: number | null;
};

export function useLongAction(): LongAction {
  const action = useAction();
  const [percent, setPercent] = useState<number | null>(null);
  return {
    ...action,
    percent,
    run: (work) =>
      action.run(() =>
        work((share) => setPercent(Math.floor(share * 100))).finally(() => setPercent(null)),
      ),
  };
}

export function ActionProgress({
  label,
  percent,
}: {
  label: string;
  percent: number | null;
}): ReactNode {
  const { t } = useTranslation();
  return percent === null ? null : (
    <Stack gap={6}>
      <Row isSpread>
        <Text variant="label">{label}</Text>
        <Text isFigure variant="label">
          {t('amounts.percent', { value: percent })}
        </Text>
      </Row>
      <Meter label={label} share={percent / 100} />
    </Stack>
  );
}
