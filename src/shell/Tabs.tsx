import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Bell from 'lucide-react-native/icons/bell';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import List from 'lucide-react-native/icons/list';
import Settings from 'lucide-react-native/icons/settings';
import type { ComponentType, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTexts } from '@/i18n/context';
import { termTexts } from '@/i18n/texts/terms';
import type { TabRoutes } from '@/state/routes';
import { CountBadge } from '@/ui/CountBadge';
import { type Glyph, Icon } from '@/ui/Icon';
import { useColors, useIsWide } from '@/ui/theme';
import { features } from './features';
import { lazyScreen } from './lazyScreen';
import { Notices } from './Notices';

const Tab = createBottomTabNavigator<TabRoutes>();
const BAR_HEIGHT = 56;
const SIDEBAR_WIDTH = 232;

const GLYPHS: [keyof TabRoutes, Glyph][] = [
  ['Timeline', List],
  ['Statistics', ChartColumn],
  ['Reminders', Bell],
  ['Settings', Settings],
];

/** Counts by itself, so that a new count draws the badge and not the tabs. */
function badgeOf(useCount: (() => number) | undefined): ComponentType | undefined {
  if (!useCount) return undefined;
  return function Badge() {
    return <CountBadge count={useCount()} />;
  };
}

const tabs = GLYPHS.flatMap(([name, glyph]) =>
  features.flatMap((feature) => {
    const load = feature.tabs?.[name];
    if (!load) return [];
    const Content = lazyScreen(load);
    const notices = <Notices slot={name} />;
    const TabScreen = (): ReactNode => <Content notices={notices} />;
    return { name, glyph, component: TabScreen, Badge: badgeOf(feature.badges?.[name]) };
  }),
);

export function Tabs(): ReactNode {
  const { tab } = useTexts(termTexts);
  const colors = useColors();
  const isWide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{
        headerShown: false,
        tabBarPosition: isWide ? 'left' : 'bottom',
        tabBarLabelPosition: isWide ? 'beside-icon' : 'below-icon',
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.muted,
        tabBarActiveBackgroundColor: isWide ? colors.accentSoft : undefined,
        tabBarLabelStyle: {
          fontFamily: 'System',
          ...(!isWide && { fontSize: 12, lineHeight: 16 }),
        },
        tabBarStyle: isWide ? { minWidth: SIDEBAR_WIDTH } : { height: BAR_HEIGHT + bottom },
      }}
    >
      {tabs.map(({ name, glyph, component, Badge }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: tab[name],
            tabBarAccessibilityLabel: tab[name],
            tabBarIcon: ({ focused }) => (
              <>
                <Icon glyph={glyph} color={focused ? 'accent' : 'muted'} />
                {Badge && <Badge />}
              </>
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
