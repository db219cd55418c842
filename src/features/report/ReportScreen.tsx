import FileText from 'lucide-react-native/icons/file-text';
import HousePlug from 'lucide-react-native/icons/house-plug';
import { type ReactNode, useState } from 'react';
import type { EmissionFactors } from '@/domain/emissions';
import type { Analysis } from '@/domain/figures/analysis';
import { rangeOf } from '@/domain/figures/range';
import { dayOf, localTimeAt, today } from '@/domain/time';
import { takesCharge } from '@/domain/vehicle';
import { useFormat, useTexts } from '@/i18n/context';
import { reportTexts } from '@/i18n/texts/report';
import { statementTexts } from '@/i18n/texts/statement';
import { termTexts } from '@/i18n/texts/terms';
import { useFactors, useFreshAnalysis } from '@/state/analysis';
import { type RouteProps, type Routes, useNavigate } from '@/state/routes';
import { useActiveVehicle } from '@/state/session';
import { useStore } from '@/state/store';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Group, Section } from '@/ui/Card';
import { Chip, ChipWrap } from '@/ui/Chip';
import { Columns } from '@/ui/Columns';
import { DateField } from '@/ui/DateField';
import { ListRow } from '@/ui/ListRow';
import { Pending } from '@/ui/Pending';
import { Screen } from '@/ui/Screen';
import { Toggle } from '@/ui/Toggle';
import { type ReportChoices, useReport } from './useReport';

export function ReportScreen({ route }: RouteProps<'Report'>): ReactNode {
  const texts = useTexts(reportTexts);
  const analysis = useFreshAnalysis(useActiveVehicle());
  const factors = useFactors();
  if (analysis.data && factors.data) {
    return <ReportForm analysis={analysis.data} factors={factors.data} period={route.params} />;
  }
  return (
    <Screen title={texts.title}>
      <Pending read={analysis.error ? analysis : factors} />
    </Screen>
  );
}

interface Props {
  analysis: Analysis;
  factors: EmissionFactors;
  period: Routes['Report'];
}

function ReportForm({ analysis, factors, period }: Props): ReactNode {
  const texts = useTexts(reportTexts);
  const statement = useTexts(statementTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const navigation = useNavigate();
  const now = useStore().now();
  const day = today(now);
  const [first, last] = [analysis.log[0], analysis.log.at(-1)];
  const allTime = {
    from: first ? dayOf(first.localTime) : day,
    to: last ? dayOf(last.localTime) : day,
  };
  const range = rangeOf(period?.range ?? 'all', localTimeAt(now));
  const [choices, setChoices] = useState<ReportChoices>({
    from: Number.isFinite(range.from) ? dayOf(range.from) : allTime.from,
    to: Number.isFinite(range.to) ? dayOf(range.to - 1) : allTime.to,
    withEntries: true,
    withNotes: true,
    withReceipts: false,
  });
  const change = (changes: Partial<ReportChoices>): void => setChoices({ ...choices, ...changes });
  const { entryCount, imageCount, errors, refusal, progress, create } = useReport(
    analysis,
    factors,
    choices,
  );

  const footer = (
    <>
      {progress}
      {refusal && !errors.from && !errors.to && <Banner tone="warning" message={refusal} />}
      <Button label={texts.create} glyph={FileText} disabled={refusal !== null} onPress={create} />
    </>
  );
  return (
    <Screen title={texts.title} footer={footer}>
      <Section title={texts.period}>
        <Columns>
          <DateField
            label={texts.from}
            value={choices.from}
            error={errors.from}
            onChange={(from) => change({ from })}
          />
          <DateField
            label={texts.to}
            value={choices.to}
            error={errors.to}
            onChange={(to) => change({ to })}
          />
        </Columns>
        {(choices.from !== allTime.from || choices.to !== allTime.to) && (
          <ChipWrap>
            <Chip label={texts.allTime} onPress={() => change(allTime)} />
          </ChipWrap>
        )}
      </Section>
      <Section title={texts.include} note={texts.alwaysIncluded}>
        <Group>
          <Toggle
            label={texts.entries}
            detail={terms.entries(entryCount)}
            value={choices.withEntries}
            onChange={(withEntries) => change({ withEntries })}
          />
          {choices.withEntries && (
            <Toggle
              label={texts.notes}
              value={choices.withNotes}
              onChange={(withNotes) => change({ withNotes })}
            />
          )}
          {imageCount > 0 && (
            <Toggle
              label={`${texts.receipts} (${format.number(imageCount)})`}
              value={choices.withReceipts}
              onChange={(withReceipts) => change({ withReceipts })}
            />
          )}
        </Group>
      </Section>
      {takesCharge(analysis.vehicle) && (
        <Group>
          <ListRow
            glyph={HousePlug}
            title={statement.title}
            detail={statement.purpose}
            onPress={() => navigation.navigate('ChargingStatement')}
          />
        </Group>
      )}
    </Screen>
  );
}
