import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { Row, Stack } from '@/components/ui/layout';
import { PageScroll } from '@/components/ui/page-scroll';
import { Heading, Text } from '@/components/ui/text';
import { CONTENT_WIDTH, GAP, GUTTER } from '@/constants/layout';
import { useIsKeyboardOpen } from '@/hooks/use-keyboard';
import { ScrollerContext, useNewScroller } from '@/hooks/use-scroller';
import { useTheme } from '@/hooks/use-theme';

const LONG_TITLE = 20;
const ROOM_FOR_HEADING = 320;

/** The frame of every screen: clear of the system bars and the keyboard, and scrolling. */
export function Page({
  action,
  banner,
  children,
  corner,
  isList,
  kind = 'pushed',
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
  /** Only a pushed page has a back link. A tab pins its title, and leaves room for the tab bar. */
  kind?: 'pushed' | 'tab' | 'alone';
  subtitle?: string;
  /** Pinned above `action`, and scrolling if it runs out of room. */
  summary?: ReactNode;
  title: string;
}): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const scroller = useNewScroller();
  const isKeyboardOpen = useIsKeyboardOpen();
  const [listHeight, setListHeight] = useState(0);
  const isPushed = kind === 'pushed';
  // Above a keyboard there is room for search results or for the foot, but not for both.
  const hasFoot = Boolean(action || summary) && !(isKeyboardOpen && isList);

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
    <ScrollerContext value={scroller}>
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
        {kind === 'tab' ? <View style={[styles.column, styles.tabHeading]}>{heading}</View> : null}
        {isList ? (
          <Stack
            onLayout={(event) => setListHeight(event.nativeEvent.layout.height)}
            style={[styles.fill, styles.column]}>
            {listHeight > 0 && listHeight < ROOM_FOR_HEADING ? null : heading}
            {children}
          </Stack>
        ) : (
          <PageScroll
            scroller={scroller}
            style={[styles.column, kind === 'alone' && styles.contentAtTop]}>
            {kind === 'tab' ? null : heading}
            {children}
          </PageScroll>
        )}
        {banner}
        {hasFoot ? (
          <View style={[styles.foot, { backgroundColor: theme.card, borderColor: theme.track }]}>
            {summary ? (
              <ScrollView
                contentContainerStyle={[styles.column, styles.footPart]}
                keyboardShouldPersistTaps="handled"
                style={[styles.summary, isKeyboardOpen && styles.summaryOverKeyboard]}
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
    </ScrollerContext>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: GUTTER - GAP, paddingRight: GUTTER, paddingVertical: 4 },
  column: {
    alignSelf: 'center',
    maxWidth: CONTENT_WIDTH,
    paddingHorizontal: GUTTER,
    width: '100%',
  },
  contentAtTop: { paddingTop: GAP },
  fill: { flex: 1 },
  foot: { borderTopWidth: 1, gap: 8, maxHeight: '50%', paddingVertical: 10 },
  footPart: { gap: 8 },
  summary: { flexGrow: 0 },
  summaryOverKeyboard: { maxHeight: 104 },
  tabHeading: { justifyContent: 'center', minHeight: 60, paddingVertical: 8 },
});
