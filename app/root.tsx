import '@/services/i18n';

import { useFonts } from 'expo-font';
import { getCalendars, getLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary } from '@/app/data/crash-boundary';
import { Session } from '@/app/session';
import { Startup } from '@/app/startup';
import { ICON_FONT } from '@/components/ui/icon';
import { DARK, LIGHT } from '@/constants/palette';
import { FONTS } from '@/constants/type-scale';
import { PortsContext } from '@/hooks/use-ports';
import { ThemeContext } from '@/hooks/use-theme';
import type { Ports } from '@/services/ports';
import { setRegion } from '@/services/region';

const [{ decimalSeparator, languageTag, regionCode }] = getLocales();
setRegion({
  locale: languageTag,
  country: regionCode,
  // Fields accept only these two marks, so no other may be prefilled.
  decimalMark: decimalSeparator === ',' ? ',' : '.',
  is24Hour:
    getCalendars()[0].uses24hourClock ??
    !new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions().hour12,
});

/** The whole app. `children` render beside the screens once the diary is open. */
export function Root({ children, ports }: { children?: ReactNode; ports: Ports }): ReactNode {
  const palette = useColorScheme() === 'dark' ? DARK : LIGHT;
  const [hasFonts, fontError] = useFonts({ ...FONTS, ...ICON_FONT });
  useEffect(() => void setBackgroundColorAsync(palette.page), [palette]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PortsContext value={ports}>
          <ThemeContext value={palette}>
            <StatusBar style="auto" />
            <Startup canDraw={hasFonts || fontError !== null}>
              <CrashBoundary>
                <Session />
                {children}
              </CrashBoundary>
            </Startup>
          </ThemeContext>
        </PortsContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
