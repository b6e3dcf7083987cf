import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Placing } from '@/app/entries/use-placement';
import { Card } from '@/components/ui/card';
import { DateField } from '@/components/ui/date-field';
import { Columns } from '@/components/ui/layout';
import { Pills } from '@/components/ui/pills';
import { SLOTS } from '@/domain/slots';

export function PlacementFields({
  children,
  hasDate,
  hasTime = true,
  placing,
}: {
  children?: ReactNode;
  hasDate?: boolean;
  hasTime?: boolean;
  placing: Placing;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      {placing.isLow ? null : (
        <Pills
          label={t('entry.slot')}
          labelOf={(slot) => t(`slots.${slot}`)}
          onChange={(slot) => placing.change({ slot })}
          options={SLOTS}
          value={placing.slot}
        />
      )}
      <Columns minWidth={150}>
        {hasDate ? (
          <DateField
            label={t('entry.date')}
            mode="date"
            onChange={(date) => placing.change({ date })}
            value={placing.date}
          />
        ) : null}
        {hasTime ? <TimeField placing={placing} /> : null}
      </Columns>
      {children}
    </Card>
  );
}

export function TimeField({ placing }: { placing: Placing }): ReactNode {
  const { t } = useTranslation();
  return (
    <DateField
      error={placing.isTimeMissing ? t('problems.timeMissing') : undefined}
      label={t('entry.time')}
      mode="time"
      onChange={(time) => placing.change({ time })}
      value={placing.time}
    />
  );
}
