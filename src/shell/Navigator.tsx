import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useMemo } from 'react';
import { OnboardingScreen } from '@/features/onboarding/OnboardingScreen';
import { useTexts } from '@/i18n/context';
import { termTexts } from '@/i18n/texts/terms';
import type { Load } from '@/state/feature';
import type { RouteList } from '@/state/routes';
import { useSession } from '@/state/session';
import { useColors, useScheme } from '@/ui/theme';
import { Background } from './Background';
import { features } from './features';
import { lazyScreen } from './lazyScreen';
import { Notices } from './Notices';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RouteList>();

function screensOf(kind: 'screens' | 'vehicleScreens'): ReactNode[] {
  return features
    .flatMap((feature) => Object.entries(feature[kind] ?? {}) as [keyof RouteList, Load<object>][])
    .map(([name, load]) => <Stack.Screen key={name} name={name} component={lazyScreen(load)} />);
}

const screens = screensOf('screens');
const vehicleScreens = screensOf('vehicleScreens');

function Home(): ReactNode {
  const { active } = useSession();
  return active ? <Tabs /> : <OnboardingScreen notices={<Notices slot="Onboarding" />} />;
}

export function Navigator(): ReactNode {
  const { active } = useSession();
  const { appName } = useTexts(termTexts);
  const colors = useColors();
  const dark = useScheme() === 'dark';
  const theme = useMemo((): Theme => {
    const { accent, background, surface, text, separator, danger } = colors;
    const palette = { primary: accent, card: surface, border: separator, notification: danger };
    return { ...DefaultTheme, dark, colors: { ...palette, background, text } };
  }, [colors, dark]);

  return (
    <NavigationContainer theme={theme} documentTitle={{ formatter: () => appName }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={Home} />
        {screens}
        {active && vehicleScreens}
      </Stack.Navigator>
      <Background />
    </NavigationContainer>
  );
}
