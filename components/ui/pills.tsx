import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Labelled, type LabelProps } from '@/components/ui/field';
import { Row } from '@/components/ui/layout';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { TOUCH } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

export type Choice<Value extends string> = {
  labelOf: (value: Value) => string;
  onChange: (value: Value) => void;
  options: readonly Value[];
  value: NoInfer<Value> | null;
};

export function Pills<Value extends string>({
  labelOf,
  onChange,
  options,
  value,
  ...labels
}: Choice<Value> & LabelProps): ReactNode {
  const theme = useTheme();
  return (
    <Labelled {...labels}>
      <Row aria-label={labels.label} gap={6} isWrapping role="radiogroup">
        {options.map((option) => {
          const isChosen = option === value;
          return (
            <Tap
              aria-checked={isChosen}
              key={option}
              onPress={() => onChange(option)}
              role="radio"
              style={[
                styles.pill,
                {
                  backgroundColor: isChosen ? theme.accentWash : theme.card,
                  borderColor: isChosen ? theme.accent : theme.outline,
                },
                isChosen && styles.chosen,
              ]}>
              <Text colour={isChosen ? 'accent' : 'label'} isCentred variant="label">
                {labelOf(option)}
              </Text>
            </Tap>
          );
        })}
      </Row>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  chosen: { borderWidth: 2, paddingHorizontal: 10, paddingVertical: 3 },
  pill: { borderRadius: TOUCH / 2, borderWidth: 1, paddingHorizontal: 11, paddingVertical: 4 },
});
