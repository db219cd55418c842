import FileText from 'lucide-react-native/icons/file-text';
import HousePlug from 'lucide-react-native/icons/house-plug';
import { type ReactNode, useMemo, useState } from 'react';
import { homeStatements, type Statement } from '@/domain/homeCharging';
import { BYTE_ORDER_MARK, csvLines } from '@/formats/csvText';
import {
  chargingStatement,
  periodName,
  statementName,
  statementRows,
} from '@/formats/report/chargingStatement';
import { useTexts } from '@/i18n/context';
import { reportTexts } from '@/i18n/texts/report';
import { statementTexts } from '@/i18n/texts/statement';
import { shareDocument } from '@/platform/documents';
import { printPdf } from '@/platform/print';
import { useFreshAnalysis } from '@/state/analysis';
import { useActiveVehicle, useVehicleFormat } from '@/state/session';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Group, Section } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { ListRow } from '@/ui/ListRow';
import { Pending } from '@/ui/Pending';
import { Screen } from '@/ui/Screen';
import { Segmented } from '@/ui/Segmented';
import { Select } from '@/ui/Select';
import { Toggle } from '@/ui/Toggle';

export function StatementScreen(): ReactNode {
  const texts = useTexts(statementTexts);
  const report = useTexts(reportTexts);
  const vehicle = useActiveVehicle();
  const format = useVehicleFormat(vehicle);
  const read = useFreshAnalysis(vehicle);
  const log = read.data?.log;
  const [months, setMonths] = useState<Statement['months']>(1);
  const [withSolar, setWithSolar] = useState(true);
  const [month, setMonth] = useState(Infinity);
  const statements = useMemo(
    () => homeStatements(log ?? [], months, withSolar),
    [log, months, withSolar],
  );
  const statement = statements.find(({ firstMonth }) => firstMonth <= month) ?? statements.at(-1);

  if (!log || !statement) {
    return (
      <Screen title={texts.title}>
        {log ? (
          <EmptyState glyph={HousePlug} title={texts.none} message={texts.noneHint} />
        ) : (
          <Pending read={read} />
        )}
      </Screen>
    );
  }
  const hasBothKinds = ['home', 'solar'].every((kind) =>
    log.some(({ entry }) => entry.chargeKind === kind),
  );
  const exportCsv = (): Promise<void> =>
    shareDocument({
      name: `${statementName(vehicle, statement, format)}.csv`,
      mime: 'text/csv',
      write: (append) =>
        append(
          BYTE_ORDER_MARK +
            csvLines(statementRows(vehicle, statement, format), format.locale.language),
        ),
    });
  const footer = (
    <>
      <Button
        label={report.create}
        glyph={FileText}
        onPress={() => printPdf(chargingStatement(vehicle, statement, format))}
      />
      <Button kind="secondary" label={texts.saveCsv} onPress={exportCsv} />
    </>
  );

  return (
    <Screen title={texts.title} footer={footer}>
      <Segmented<Statement['months']>
        label={texts.length}
        choices={[
          { value: 1, label: texts.month },
          { value: 3, label: texts.quarter },
        ]}
        value={months}
        onChange={setMonths}
      />
      <Group>
        <Select
          label={report.period}
          choices={statements.map((one) => ({
            value: one.firstMonth,
            label: periodName(one, format),
            detail: format.money(one.totalCost),
          }))}
          value={statement.firstMonth}
          onChange={setMonth}
        />
        {hasBothKinds && (
          <Toggle label={texts.withSolar} value={withSolar} onChange={setWithSolar} />
        )}
      </Group>
      <Section title={vehicle.name} note={texts.disclaimer}>
        <Group>
          <ListRow title={texts.charges} value={format.number(statement.charges.length)} />
          <ListRow title={texts.energy} value={format.quantity(statement.quantity, 'kWh')} />
          <ListRow title={texts.sum} value={format.money(statement.totalCost)} />
        </Group>
        {statement.unpriced > 0 && (
          <Banner tone="warning" message={texts.unpriced(format.number(statement.unpriced))} />
        )}
      </Section>
    </Screen>
  );
}
