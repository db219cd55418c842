import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, type ReactNode, useMemo, useRef } from 'react';
import { Platform } from 'react-native';
import { OnboardingScreen } from '@/features/onboarding/OnboardingScreen';
import { useTexts } from '@/i18n/context';
import { commonTexts } from '@/i18n/texts/common';
import { termTexts } from '@/i18n/texts/terms';
import { type RouteList, useNavigate } from '@/state/routes';
import { useSession } from '@/state/session';
import { Button } from '@/ui/Button';
import { useDialogs } from '@/ui/dialogs';
import { useColors, useScheme } from '@/ui/theme';
import { browserLinking } from './addresses';
import { Covered, presentation } from './Covered';
import { CrashGuard } from './CrashGuard';
import { AfterStart, BackgroundJobs, laterScreen } from './later';
import { Notices } from './Notices';
import { SavingSign } from './SavingSign';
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

// The same element each time, so that a change of vehicle does not draw the tab bar.
const tabs = <Tabs />;

function Home(): ReactNode {
  const { active } = useSession();
  return active ? tabs : <OnboardingScreen notices={<Notices slot="Onboarding" />} />;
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
    <Covered>
      <CrashGuard fallback={(error, retry) => <Crashed error={error} onRetry={retry} />}>
        {children}
      </CrashGuard>
    </Covered>
  );
}

export const Navigator = memo(function Navigator({
  hasVehicle,
}: {
  hasVehicle: boolean;
}): ReactNode {
  const { appName } = useTexts(termTexts);
  const colors = useColors();
  const { dismissQuestions } = useDialogs();
  const lastDepth = useRef(0);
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
      onStateChange={(state) => {
        const depth = state?.routes.length ?? 0;
        if (depth < lastDepth.current) dismissQuestions();
        lastDepth.current = depth;
      }}
      documentTitle={{ formatter: () => appName }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, presentation }} screenLayout={guarded}>
        <Stack.Screen name="Home" component={Home} />
        {screens}
        {hasVehicle && vehicleScreens}
      </Stack.Navigator>
      <SavingSign />
      <AfterStart>
        <BackgroundJobs />
      </AfterStart>
    </NavigationContainer>
  );
});
