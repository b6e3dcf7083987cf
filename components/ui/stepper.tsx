import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import {
  Input,
  type InputProps,
  Labelled,
  type LabelProps,
  NumberField,
} from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Row, Stack } from '@/components/ui/layout';
import { Tap } from '@/components/ui/tap';
import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

const LEAST_WIDTH = 200;

export function Stepper({
  hint,
  onStep,
  ...input
}: InputProps & LabelProps & { onStep: (direction: 1 | -1) => void }): ReactNode {
  const { t } = useTranslation();
  // With large text the buttons would leave too little room to read the number.
  const { fontScale, width } = useWindowDimensions();
  const step = [styles.step, { backgroundColor: useTheme().accentWash }];
  if (width / fontScale < LEAST_WIDTH) return <NumberField hint={hint} {...input} />;
  return (
    <Labelled error={input.error} hint={hint} label={input.label}>
      <Row gap={8}>
        <Tap aria-label={t('common.less')} onPress={() => onStep(-1)} style={step}>
          <Icon name="remove" />
        </Tap>
        <Stack isGrowing>
          <Input inputMode="decimal" selectTextOnFocus {...input} />
        </Stack>
        <Tap aria-label={t('common.more')} onPress={() => onStep(1)} style={step}>
          <Icon name="add" />
        </Tap>
      </Row>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'center', borderRadius: RADIUS, height: 48, width: 48 },
});
