import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';

const BENEFITS = [
  { icon: 'tune', key: 'ratios' },
  { icon: 'picture-as-pdf', key: 'report' },
  { icon: 'restaurant-menu', key: 'foods' },
  { icon: 'notifications-none', key: 'reminders' },
  { icon: 'block', key: 'ads' },
] as const;

export function BenefitList(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Stack gap={8} role="list">
        {BENEFITS.map(({ icon, key }) => (
          <Row key={key} role="listitem">
            <Icon name={icon} size={20} />
            <Text colour="body" variant="label">
              {t(`premium.benefits.${key}`)}
            </Text>
          </Row>
        ))}
      </Stack>
    </Card>
  );
}
