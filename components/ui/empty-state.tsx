import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconDisc, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

export function EmptyState({
  children,
  icon,
  text,
  title,
}: {
  children?: ReactNode;
  icon: IconName;
  text: string;
  title?: string;
}): ReactNode {
  return (
    <Card style={styles.card}>
      <IconDisc name={icon} />
      {title ? (
        <Text isCentred variant="section">
          {title}
        </Text>
      ) : null}
      <Text colour="label" isCentred>
        {text}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 8, paddingVertical: 24 },
});
