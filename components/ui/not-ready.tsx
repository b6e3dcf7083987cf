import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import type { Loading } from '@/hooks/loading';
import { useTheme } from '@/hooks/use-theme';

/** A spinner while a read runs, Retry if it failed, and nothing once it is ready. */
export function NotReady({ state }: { state: Loading<unknown> }): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  if (state.status === 'ready') return null;
  return state.status === 'loading' ? (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={theme.accent}
      style={styles.spinner}
    />
  ) : (
    <Notice text={t('common.readFailed')} tone="danger">
      <Button isCompact label={t('common.retry')} onPress={state.retry} />
    </Notice>
  );
}

const styles = StyleSheet.create({
  spinner: { padding: 24 },
});
