import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CarFront from 'lucide-react-native/icons/car-front';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import Info from 'lucide-react-native/icons/info';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTexts } from '@/i18n/context';
import { commonTexts } from '@/i18n/texts/common';
import { settingsTexts } from '@/i18n/texts/settings';
import { termTexts } from '@/i18n/texts/terms';
import { type SlotProps, useNavigate } from '@/state/routes';
import { useLastBackup } from '@/state/lastBackup';
import { useSession } from '@/state/session';
import { useChangeSettings } from '@/state/settings';
import { AppearanceChoices } from '@/ui/AppearanceChoices';
import { Group, Section } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { UnitSettings } from './UnitSettings';

export function SettingsScreen({ notices }: SlotProps): ReactNode {
  const texts = useTexts(settingsTexts);
  const common = useTexts(commonTexts);
  const { tab } = useTexts(termTexts);
  const navigation = useNavigate();
  const { settings } = useSession();

  return (
    <Screen isTab title={tab.Settings}>
      <Group>
        <ListRow
          glyph={CarFront}
          title={common.vehicles}
          onPress={() => navigation.navigate('VehicleList')}
        />
        <ListRow
          glyph={PlugZap}
          title={texts.tariffs}
          onPress={() => navigation.navigate('Tariffs')}
        />
      </Group>
      <Section title={texts.data}>
        <Group>
          <ListRow
            glyph={ShieldCheck}
            title={texts.backup}
            detail={useLastBackup()}
            onPress={() => navigation.navigate('Backup')}
          />
          <ListRow
            glyph={ArchiveRestore}
            title={common.restore}
            onPress={() => navigation.navigate('Restore')}
          />
          <ListRow
            glyph={FileDown}
            title={texts.import}
            onPress={() => navigation.navigate('Import')}
          />
          <ListRow
            glyph={FileUp}
            title={texts.export}
            onPress={() => navigation.navigate('CsvExport')}
          />
        </Group>
        {notices}
      </Section>
      <Section title={texts.appearance}>
        <AppearanceChoices theme={settings.theme} onChange={useChangeSettings()} />
      </Section>
      <Section title={texts.units}>
        <UnitSettings />
      </Section>
      <Group>
        <ListRow glyph={Info} title={texts.about} onPress={() => navigation.navigate('About')} />
      </Group>
    </Screen>
  );
}
