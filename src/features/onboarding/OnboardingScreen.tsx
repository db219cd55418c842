import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTexts } from '@/i18n/context';
import { commonTexts } from '@/i18n/texts/common';
import { onboardingTexts } from '@/i18n/texts/onboarding';
import { type SlotProps, useNavigate } from '@/state/routes';
import { useSession } from '@/state/session';
import { useChangeSettings } from '@/state/settings';
import { size, space } from '@/theme/metrics';
import { AppearanceChoices } from '@/ui/AppearanceChoices';
import { Button } from '@/ui/Button';
import { EntryIcon } from '@/ui/EntryIcon';
import { Screen } from '@/ui/Screen';
import { Row, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

const SHOWN_TYPES = ['fuel', 'charge', 'service', 'insurance', 'repair'] as const;

export function OnboardingScreen({ notices }: SlotProps): ReactNode {
  const texts = useTexts(onboardingTexts);
  const { addVehicle, restore } = useTexts(commonTexts);
  const navigation = useNavigate();
  return (
    <Screen>
      <Stack gap="xl" style={styles.page}>
        <Stack gap="l" style={styles.welcome}>
          <Row>
            {SHOWN_TYPES.map((type) => (
              <EntryIcon key={type} type={type} />
            ))}
          </Row>
          <Text role="heading" variant="display">
            {texts.headline}
          </Text>
          <Text color="muted">{texts.promise}</Text>
        </Stack>
        <Stack gap="s">
          <Button
            label={addVehicle}
            glyph={Plus}
            onPress={() => navigation.navigate('VehicleEditor')}
          />
          <Button
            kind="secondary"
            label={texts.import}
            onPress={() => navigation.navigate('Import')}
          />
          <Button kind="secondary" label={restore} onPress={() => navigation.navigate('Restore')} />
          {notices}
        </Stack>
        <AppearanceChoices theme={useSession().settings.theme} onChange={useChangeSettings()} />
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.dialog,
    alignSelf: 'center',
    padding: space.s,
  },
  welcome: { flexGrow: 1, justifyContent: 'center', paddingTop: space.l },
});
