import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { SaveFailure } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { CONTENT_WIDTH, GUTTER } from '@/constants/layout';
import { useAction } from '@/hooks/use-action';
import { useAnnounce } from '@/hooks/use-announce';
import { useData, useStores } from '@/hooks/use-stores';
import { useTheme } from '@/hooks/use-theme';
import type { DataState } from '@/services/stores/data';

const OFFER_MS = 60_000;

export function UndoBar(): ReactNode {
  const undo = useData((state) => state.undo);
  const { data } = useStores();
  useEffect(() => {
    if (!undo) return undefined;
    const timer = setTimeout(data.dismissUndo, OFFER_MS);
    return () => clearTimeout(timer);
  }, [data, undo]);
  return useIsFocused() && undo ? <Offer undo={undo} /> : null;
}

function Offer({ undo }: { undo: NonNullable<DataState['undo']> }): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const { data } = useStores();
  const action = useAction();

  useAnnounce(undo.message);

  return (
    <View aria-live="polite" role="status" style={{ backgroundColor: theme.successWash }}>
      <SaveFailure hasFailed={action.hasFailed} />
      <Row gap={0} style={styles.row}>
        <Text
          colour="heading"
          ellipsizeMode="middle"
          numberOfLines={1}
          style={styles.message}
          variant="label">
          {undo.message}
        </Text>
        <Button
          isCompact
          kind="plain"
          label={t('undo.action')}
          onPress={() => action.run(undo.run)}
        />
        <IconButton icon="close" label={t('undo.dismiss')} onPress={data.dismissUndo} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1 },
  row: {
    alignSelf: 'center',
    maxWidth: CONTENT_WIDTH,
    paddingLeft: GUTTER,
    paddingRight: 8,
    width: '100%',
  },
});
