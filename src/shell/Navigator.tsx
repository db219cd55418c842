import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useMemo } from 'react';
import { Platform } from 'react-native';
import { OnboardingScreen } from '@/features/onboarding/OnboardingScreen';
import { useTexts } from '@/i18n/context';
import { commonTexts } from '@/i18n/texts/common';
import { termTexts } from '@/i18n/texts/terms';
import { type RouteList, useNavigate } from '@/state/routes';
import { useSession } from '@/state/session';
import { Button } from '@/ui/Button';
import { useColors, useScheme } from '@/ui/theme';
import { browserLinking } from './addresses';
import { CrashGuard } from './CrashGuard';
import { AfterStart, BackgroundJobs, laterScreen } from './later';
import { Notices } from './Notices';
import { Failure } from './StartScreens';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RouteList>();

// prettier-ignore
const BEFORE_ANY_VEHICLE = [
  'VehicleList', 'VehicleEditor', 'Tariffs', 'TariffEditor', 'FuelFactors', 'Import', 'Backup',
  'Restore', 'About',
] as const;
// prettier-ignore
const OF_A_VEHICLE = [
  'EntryEditor', 'Working', 'Trends', 'Power', 'Compare', 'Report', 'ChargingStatement',
  'LogCheck', 'ReminderEditor', 'RecurringEditor', 'BudgetEditor', 'CsvExport',
] as const;

const [screens, vehicleScreens] = [BEFORE_ANY_VEHICLE, OF_A_VEHICLE].map((group) =>
  group.map((name) => <Stack.Screen key={name} name={name} component={laterScreen(name)} />),
);
const names: string[] = [...BEFORE_ANY_VEHICLE, ...OF_A_VEHICLE];
const linking = Platform.OS === 'web' ? browserLinking((name) => names.includes(name)) : undefined;

function Home(): ReactNode {
  const { active } = useSession();
  return active ? <Tabs /> : <OnboardingScreen notices={<Notices slot="Onboarding" />} />;
}

function Crashed(props: { error: unknown; onRetry: () => void }): ReactNode {
  const texts = useTexts(commonTexts);
  const navigation = useNavigate();
  return (
    <Failure title="crashed" {...props}>
      {navigation.canGoBack() && (
        <Button kind="secondary" label={texts.back} onPress={() => navigation.goBack()} />
      )}
      <Button
        kind="secondary"
        label={texts.restore}
        onPress={() => navigation.navigate('Restore')}
      />
    </Failure>
  );
}

function guarded({ children }: { children: ReactNode }): React.JSX.Element {
  return (
    <CrashGuard fallback={(error, retry) => <Crashed error={error} onRetry={retry} />}>
      {children}
    </CrashGuard>
  );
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
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: () => appName }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={guarded}>
        <Stack.Screen name="Home" component={Home} />
        {screens}
        {active && vehicleScreens}
      </Stack.Navigator>
      <AfterStart>
        <BackgroundJobs />
      </AfterStart>
    </NavigationContainer>
  );
}
