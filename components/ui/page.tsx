import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, useContext, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { Row, Stack } from '@/components/ui/layout';
import { ScrollContext } from '@/components/ui/reveal';
import { Heading, Text } from '@/components/ui/text';
import { CONTENT_WIDTH, GAP, GUTTER } from '@/constants/layout';
import { useIsKeyboardOpen } from '@/hooks/use-keyboard';
import { useTheme } from '@/hooks/use-theme';

const LONG_TITLE = 20;

/** The frame of every screen: clear of the system bars and the keyboard, and scrolling. */
export function Page({
  action,
  banner,
  children,
  corner,
  isList,
  kind = 'pushed',
  sticky,
  subtitle,
  summary,
  title,
}: {
  /** Pinned at the foot, above the keyboard. */
  action?: ReactNode;
  /** Runs edge to edge under the content. */
  banner?: ReactNode;
  children: ReactNode;
  /** A control at the top right. */
  corner?: ReactNode;
  /** The children do their own scrolling. */
  isList?: boolean;
  /** Only a pushed page has a back link. A tab leaves the foot of the screen to the tab bar. */
  kind?: 'pushed' | 'tab' | 'alone';
  /** Follows the title, and stays in sight while the rest scrolls. */
  sticky?: ReactNode;
  subtitle?: string;
  /** Pinned above `action`, and scrolling if it runs out of room. */
  summary?: ReactNode;
  title: string;
}): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const content = useRef<View>(null);
  const scroll = useRef<ScrollView>(null);
  const scrolling = useMemo(() => ({ content, scroll }), []);
  const isPushed = kind === 'pushed';
  // Above a keyboard there is room for search results or for the foot, but not for both.
  const isSearching = useIsKeyboardOpen() && isList;
  const hasFoot = Boolean(action || summary) && !isSearching;

  const heading = (
    <Stack gap={2}>
      <Row isSpread>
        <Heading level={1} variant={isList || title.length > LONG_TITLE ? 'figure' : 'title'}>
          {title}
        </Heading>
        {isPushed ? null : corner}
      </Row>
      {subtitle ? <Text colour="muted">{subtitle}</Text> : null}
    </Stack>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      role="main"
      style={[
        styles.fill,
        {
          backgroundColor: theme.page,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingTop: insets.top,
        },
      ]}>
      {isPushed ? (
        <Row isSpread style={[styles.column, styles.bar]}>
          <Button
            icon="arrow-back"
            isCompact
            kind="quiet"
            label={t('common.back')}
            onPress={() => navigation?.goBack()}
          />
          {corner}
        </Row>
      ) : null}
      {isList ? (
        <Stack style={[styles.fill, styles.column]}>
          {heading}
          {children}
        </Stack>
      ) : (
        <ScrollView
          contentContainerStyle={[styles.column, styles.content, !isPushed && styles.contentAtTop]}
          keyboardShouldPersistTaps="handled"
          ref={scroll}
          stickyHeaderIndices={sticky ? [1] : undefined}
          style={styles.fill}
          tabIndex={0}>
          {heading}
          {sticky ? (
            <View style={[styles.sticky, { backgroundColor: theme.page }]}>{sticky}</View>
          ) : null}
          <ScrollContext value={scrolling}>
            <View collapsable={false} ref={content} style={styles.body}>
              {children}
            </View>
          </ScrollContext>
        </ScrollView>
      )}
      {banner}
      {hasFoot ? (
        <View style={[styles.foot, { backgroundColor: theme.card, borderColor: theme.track }]}>
          {summary ? (
            <ScrollView
              contentContainerStyle={[styles.column, styles.footPart]}
              keyboardShouldPersistTaps="handled"
              style={styles.summary}
              tabIndex={0}>
              {summary}
            </ScrollView>
          ) : null}
          {action ? <View style={[styles.column, styles.footPart]}>{action}</View> : null}
        </View>
      ) : null}
      {kind === 'tab' ? null : (
        <View
          style={{ backgroundColor: hasFoot ? theme.card : theme.page, height: insets.bottom }}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: GUTTER - GAP, paddingRight: GUTTER, paddingVertical: 4 },
  body: { gap: GAP },
  column: {
    alignSelf: 'center',
    maxWidth: CONTENT_WIDTH,
    paddingHorizontal: GUTTER,
    width: '100%',
  },
  content: { gap: GAP, paddingBottom: GUTTER },
  contentAtTop: { paddingTop: GAP },
  fill: { flex: 1 },
  foot: { borderTopWidth: 1, gap: 8, maxHeight: '60%', paddingVertical: 10 },
  footPart: { gap: 8 },
  sticky: { marginVertical: -6, paddingVertical: 6 },
  summary: { flexGrow: 0 },
});
