import { createContext, type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, IconButton } from '@/components/ui/button';
import { Row, Stack } from '@/components/ui/layout';
import { SaveFailure } from '@/components/ui/notice';
import { Heading, Text } from '@/components/ui/text';
import { CONTENT_WIDTH, GAP, GUTTER, RADIUS } from '@/constants/layout';
import { useAction } from '@/hooks/use-action';
import { ScrollerContext } from '@/hooks/use-scroller';
import { useTheme } from '@/hooks/use-theme';

/** True while something must be read before any screen: open sheets then step aside too. */
export const CoveredContext = createContext(false);

/** Open while it is rendered. iOS cannot open one as another closes, so steps share one sheet. */
export function Sheet({
  children,
  onClose,
  title,
}: {
  children: ReactNode;
  onClose: () => void;
  title: string;
}): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  if (useContext(CoveredContext)) return null;
  return (
    <Modal
      aria-label={title}
      navigationBarTranslucent
      onRequestClose={onClose}
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      transparent>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: theme.scrim, paddingTop: insets.top + GUTTER }]}>
        <View
          onResponderRelease={onClose}
          onStartShouldSetResponder={() => true}
          style={styles.scrim}
        />
        <ScrollView
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + GUTTER }]}
          keyboardShouldPersistTaps="handled"
          style={[styles.panel, { backgroundColor: theme.card }]}>
          <Row>
            <Stack isGrowing>
              <Heading>{title}</Heading>
            </Stack>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollerContext value={null}>{children}</ScrollerContext>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

type ConfirmationProps = {
  cancelLabel?: string;
  confirmLabel: string;
  onClose: () => void;
  onConfirm: () => Promise<unknown>;
  text: string;
};

export function Confirmation({
  cancelLabel,
  confirmLabel,
  onClose,
  onConfirm,
  text,
}: ConfirmationProps): ReactNode {
  const { t } = useTranslation();
  const action = useAction();
  return (
    <>
      <Text>{text}</Text>
      <SaveFailure hasFailed={action.hasFailed} />
      <Button
        isBusy={action.isBusy}
        kind="destructive"
        label={confirmLabel}
        onPress={() => action.run(onConfirm)}
      />
      <Button kind="quiet" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
    </>
  );
}

export function ConfirmSheet({
  title,
  ...confirmation
}: ConfirmationProps & { title: string }): ReactNode {
  return (
    <Sheet onClose={confirmation.onClose} title={title}>
      <Confirmation {...confirmation} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: GAP, paddingHorizontal: GUTTER, paddingTop: GAP },
  panel: {
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
    flexGrow: 0,
    maxWidth: CONTENT_WIDTH,
    width: '100%',
  },
  scrim: { flex: 1 },
});
