import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { Stack } from '@/components/ui/layout';
import { Heading, Text } from '@/components/ui/text';

/** One part of a long form. */
export function TitledCard({
  children,
  hint,
  title,
}: {
  children: ReactNode;
  hint: string;
  title: string;
}): ReactNode {
  return (
    <Card>
      <Stack gap={2}>
        <Heading variant="strong">{title}</Heading>
        <Text variant="caption">{hint}</Text>
      </Stack>
      {children}
    </Card>
  );
}
