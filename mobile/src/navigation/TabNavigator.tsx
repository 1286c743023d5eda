import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/kit/Icon';
import type { IconName } from '../components/kit/Icon';
import { ExploreScreen } from '../screens/ExploreScreen';
import { FavouritesScreen } from '../screens/FavouritesScreen';
import { MyWalksScreen } from '../screens/MyWalksScreen';
import { OrganiseScreen } from '../screens/OrganiseScreen';
import { colors, fonts, spacing } from '../theme/theme';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_BAR_HEIGHT = 68;

const TAB_ICONS: Record<keyof TabRoutes, { active: IconName; inactive: IconName }> = {
  Explore: { active: 'map-search', inactive: 'map-search-outline' },
  MyWalks: { active: 'star-shooting', inactive: 'star-shooting-outline' },
  Favourites: { active: 'heart', inactive: 'heart-outline' },
  Organise: { active: 'home-edit', inactive: 'home-edit-outline' },
};

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={({ route }) => ({
        title: t(`common.tabs.${route.name}`),
        headerShown: false,
        tabBarActiveTintColor: colors.gold,
        tabBarInactiveTintColor: colors.quietText,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
        tabBarIcon: ({ focused }) => (
          <Icon
            name={TAB_ICONS[route.name][focused ? 'active' : 'inactive']}
            size={28}
            color={focused ? 'gold' : 'quietText'}
          />
        ),
      })}
    >
      <Tab.Screen name="Explore" component={ExploreScreen} />
      <Tab.Screen name="MyWalks" component={MyWalksScreen} />
      <Tab.Screen name="Favourites" component={FavouritesScreen} />
      <Tab.Screen name="Organise" component={OrganiseScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.xs },
  label: { fontFamily: fonts.display, fontWeight: 'normal', fontSize: 12, lineHeight: 18 },
});
