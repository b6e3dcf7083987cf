import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TabRoutes } from '@/app/routes';
import DiaryScreen from '@/app/tabs/diary';
import ProfileScreen from '@/app/tabs/profile';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/hooks/use-theme';

const Tabs = createBottomTabNavigator<TabRoutes>();
const ICONS = { Diary: 'menu-book', Profile: 'person' } as const;

export default function TabsScreen(): ReactNode {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen component={DiaryScreen} name="Diary" />
      <Tabs.Screen component={ProfileScreen} name="Profile" />
    </Tabs.Navigator>
  );
}

/** The stock bar has a fixed height, which cuts off large text. */
function TabBar({ insets, navigation, state }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        { backgroundColor: theme.card, borderColor: theme.track, paddingBottom: insets.bottom },
      ]}>
      <Row gap={0} role="tablist">
        {(state.routeNames as (keyof TabRoutes)[]).map((name, index) => {
          const colour = index === state.index ? 'accent' : 'muted';
          return (
            <Tap
              aria-label={t(`tabs.${name}`)}
              aria-selected={index === state.index}
              key={name}
              onPress={() => navigation.navigate(name)}
              role="tab"
              style={styles.tab}>
              <Icon colour={colour} name={ICONS[name]} size={26} />
              <Text colour={colour} variant="tag">
                {t(`tabs.${name}`)}
              </Text>
            </Tap>
          );
        })}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tab: { alignItems: 'center', flex: 1, paddingVertical: 7 },
});
