import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Bell from 'lucide-react-native/icons/bell';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import List from 'lucide-react-native/icons/list';
import Settings from 'lucide-react-native/icons/settings';
import type { ComponentType, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDueCount } from '@/features/reminders/useDues';
import { TimelineScreen } from '@/features/timeline/TimelineScreen';
import { useTexts } from '@/i18n/context';
import { termTexts } from '@/i18n/texts/terms';
import type { TabRoutes } from '@/state/routes';
import { CountBadge } from '@/ui/CountBadge';
import { type Glyph, Icon } from '@/ui/Icon';
import { useColors, useIsWide } from '@/ui/theme';
import { AfterStart, laterScreen } from './later';
import { Notices } from './Notices';

const Tab = createBottomTabNavigator<TabRoutes>();
const BAR_HEIGHT = 56;
const SIDEBAR_WIDTH = 232;

const timelineNotices = <Notices slot="Timeline" />;
const TABS: [keyof TabRoutes, Glyph, ComponentType][] = [
  ['Timeline', List, () => <TimelineScreen notices={timelineNotices} />],
  ['Statistics', ChartColumn, laterScreen('Statistics')],
  ['Reminders', Bell, laterScreen('Reminders')],
  ['Settings', Settings, laterScreen('Settings')],
];

/** Counts by itself, so that a new count draws the badge and not the tabs. */
function DueBadge(): ReactNode {
  return <CountBadge count={useDueCount()} />;
}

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
      {TABS.map(([name, glyph, component]) => (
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
                {name === 'Reminders' && (
                  <AfterStart>
                    <DueBadge />
                  </AfterStart>
                )}
              </>
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
