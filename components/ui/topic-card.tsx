import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { IconDisc, type IconName } from '@/components/ui/icon';
import { Row, Stack } from '@/components/ui/layout';
import { Heading, Text } from '@/components/ui/text';

export function TopicCard({
  children,
  detail,
  icon,
  text,
  title,
}: {
  children?: ReactNode;
  detail?: string;
  icon: IconName;
  text: string;
  title: string;
}): ReactNode {
  return (
    <Card>
      <Row>
        <IconDisc name={icon} />
        <Stack gap={2} isGrowing>
          <Heading variant="strong">{title}</Heading>
          {detail ? <Text colour="label">{detail}</Text> : null}
        </Stack>
      </Row>
      <Text>{text}</Text>
      {children}
    </Card>
  );
}
