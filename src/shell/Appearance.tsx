import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useMemo } from 'react';
import { useColorScheme, View } from 'react-native';
import type { Settings } from '@/domain/settings';
import { FormatContext } from '@/i18n/context';
import { Format } from '@/i18n/format';
import { resolveLocale } from '@/i18n/locale';
import { useDeviceLocale } from '@/platform/deviceLocale';
import { showInSystemChrome } from '@/platform/systemChrome';
import { colors } from '@/theme/colors';
import { DialogProvider } from '@/ui/DialogProvider';
import { SchemeContext } from '@/ui/theme';

/** Applies theme, language and units, following the device where the owner has not chosen. */
export function Appearance(props: { settings: Settings; children: ReactNode }): ReactNode {
  const { settings, children } = props;
  const device = useDeviceLocale();
  const format = useMemo(() => new Format(resolveLocale(settings, device)), [settings, device]);
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { theme } = settings;
  const scheme = theme === 'system' ? deviceScheme : theme;
  const { background } = colors[scheme];
  const { language } = format.locale;

  useEffect(
    () => showInSystemChrome({ theme, scheme, background, language }),
    [theme, scheme, background, language],
  );

  return (
    <FormatContext value={format}>
      <SchemeContext value={scheme}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <View style={{ flex: 1, backgroundColor: background }}>
          <DialogProvider>{children}</DialogProvider>
        </View>
      </SchemeContext>
    </FormatContext>
  );
}
