import { type ReactNode, useState } from 'react';
import { csvDocument } from '@/data/csvExport';
import { useFormat, useTexts } from '@/i18n/context';
import { backupTexts } from '@/i18n/texts/backup';
import { termTexts } from '@/i18n/texts/terms';
import { shareDocument } from '@/platform/documents';
import { useActiveVehicle, useSession } from '@/state/session';
import { useStore } from '@/state/store';
import { Button } from '@/ui/Button';
import { Group, Section } from '@/ui/Card';
import { useProgress } from '@/ui/Progress';
import { Screen } from '@/ui/Screen';
import { Select } from '@/ui/Select';

export function CsvExportScreen(): ReactNode {
  const texts = useTexts(backupTexts);
  const terms = useTexts(termTexts);
  const { locale } = useFormat();
  const store = useStore();
  const { vehicles } = useSession();
  const [vehicleId, setVehicleId] = useState<string | null>(useActiveVehicle().id);
  const one = vehicles.find(({ id }) => id === vehicleId);
  const [bar, track] = useProgress();
  const exportCsv = (): Promise<void> =>
    track(texts.csv, (report) =>
      shareDocument(
        csvDocument(store, one ? [one] : vehicles, locale, one?.name ?? terms.appName, report),
      ),
    );
  return (
    <Screen
      title={texts.csv}
      footer={
        <>
          {bar}
          <Button label={texts.csv} onPress={exportCsv} />
        </>
      }
    >
      <Section note={texts.csvHint}>
        <Group>
          <Select
            label={terms.vehicle}
            choices={[
              ...vehicles.map(({ id, name }) => ({ value: id, label: name })),
              { value: null, label: texts.allVehicles },
            ]}
            value={vehicleId}
            onChange={setVehicleId}
          />
        </Group>
      </Section>
    </Screen>
  );
}
