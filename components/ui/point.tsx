import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { IconDisc, type IconName } from '@/components/ui/icon';
import { Row, Stack } from '@/components/ui/layout';
import { Heading, Text } from '@/components/ui/text';

/** A card that makes one point. */
export function Point({
  icon,
  text,
  title,
}: {
  icon: IconName;
  text: string;
  title: string;
}): ReactNode {
  return (
    <Card>
      <Stack gap={8}>
        <Row>
          <IconDisc name={icon} />
          <Heading variant="strong">{title}</Heading>
        </Row>
        <Text>{text}</Text>
      </Stack>
    </Card>
  );
}
