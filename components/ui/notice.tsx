import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { GAP, RADIUS } from '@/constants/layout';
import { useAnnounce } from '@/hooks/use-announce';
import { useTheme } from '@/hooks/use-theme';

const ICONS = {
  accent: 'info-outline',
  caution: 'warning-amber',
  danger: 'error-outline',
  success: 'check-circle-outline',
} satisfies Record<string, IconName>;

export function Notice({
  children,
  text,
  title,
  tone = 'caution',
}: {
  children?: ReactNode;
  text: string;
  title?: string;
  tone?: keyof typeof ICONS;
}): ReactNode {
  useAnnounce(tone === 'danger' ? text : null);
  return (
    <View
      aria-live="polite"
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.box, { backgroundColor: useTheme()[`${tone}Wash`] }]}>
      <View style={styles.message}>
        <Icon colour={tone} name={ICONS[tone]} size={20} />
        <Stack gap={2} isGrowing>
          {title ? (
            <Text colour={tone} variant="label">
              {title}
            </Text>
          ) : null}
          <Text colour={tone === 'accent' ? 'body' : tone}>{text}</Text>
        </Stack>
      </View>
      {children}
    </View>
  );
}

export function SaveFailure({ hasFailed }: { hasFailed: boolean }): ReactNode {
  const { t } = useTranslation();
  return hasFailed ? <Notice text={t('common.saveFailed')} tone="danger" /> : null;
}

const styles = StyleSheet.create({
  box: { borderRadius: RADIUS, gap: 8, padding: GAP },
  message: { flexDirection: 'row', gap: 8 },
});
