import {
  createNavigationContainerRef,
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';

import { LINKING, type Routes } from '@/app/routes';
import { MAIN_SCREENS, SETUP_SCREENS, WELCOME_SCREENS } from '@/app/screens';
import { DARK } from '@/constants/palette';
import { useIsSetUp, useSetting } from '@/hooks/use-stores';
import { useTheme } from '@/hooks/use-theme';

export const navigationRef = createNavigationContainerRef<Routes>();

const Stack = createNativeStackNavigator<Routes>();

export function Navigator(): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const isStill = useReducedMotion();
  const isAccepted = useSetting('disclaimerAcceptedAt') !== null;
  const afterWelcome = useIsSetUp() ? MAIN_SCREENS : SETUP_SCREENS;
  const base = theme === DARK ? DarkTheme : DefaultTheme;
  const colors = {
    ...base.colors,
    background: theme.page,
    border: theme.track,
    card: theme.card,
    primary: theme.accent,
  };

  return (
    <NavigationContainer
      documentTitle={{ formatter: () => t('common.appName') }}
      linking={LINKING}
      ref={navigationRef}
      theme={{ ...base, colors }}>
      <Stack.Navigator
        screenOptions={{ animation: isStill ? 'none' : 'default', headerShown: false }}>
        {Object.entries(isAccepted ? afterWelcome : WELCOME_SCREENS).map(([name, screen]) => (
          <Stack.Screen
            component={screen as ComponentType}
            key={name}
            name={name as keyof Routes}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
