import type { ReactNode } from 'react';
import { NEW_VEHICLE, NO_VEHICLE, type Share } from '@/data/importPlan';
import { unitOf } from '@/domain/entry';
import { SAMPLE } from '@/domain/sample';
import { useTexts } from '@/i18n/context';
import { estimateText } from '@/i18n/figureCards';
import type { Format } from '@/i18n/format';
import { importTexts } from '@/i18n/texts/import';
import { statisticsTexts } from '@/i18n/texts/statistics';
import { termTexts } from '@/i18n/texts/terms';
import { useSession } from '@/state/session';
import { Group, Section } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { Select } from '@/ui/Select';

/** Where one vehicle's rows go, and the figures that they give. */
export function ShareSummary(props: {
  share: Share;
  format: Format;
  onTarget: (target: string) => void;
}): ReactNode {
  const { nameInFile, newName, target, vehicle, entries, summary } = props.share;
  const format = props.format.forVehicle(vehicle);
  const texts = useTexts(importTexts);
  const terms = useTexts(termTexts);
  const figures = useTexts(statisticsTexts);
  const [first, last] = [summary.entries[0], summary.entries.at(-1)];
  const targets = [
    ...useSession()
      .vehicles.filter(({ id }) => !id.startsWith(SAMPLE))
      .map(({ id, name }) => ({ value: id, label: name })),
    { value: NEW_VEHICLE, label: texts.newVehicle(newName) },
    { value: NO_VEHICLE, label: texts.leaveOut },
  ];
  return (
    <Section title={nameInFile || undefined}>
      <Group testID="import-summary">
        <Select label={texts.into} choices={targets} value={target} onChange={props.onTarget} />
        {first && last && (
          <ListRow
            title={terms.entries(entries.length)}
            detail={`${format.date(first.localTime)} – ${format.date(last.localTime)}`}
            value={summary.isCostKnown ? format.money(summary.totalCost) : '–'}
          />
        )}
        {summary.distance !== null && (
          <ListRow title={figures.distance} value={format.distance(summary.distance)} />
        )}
        {summary.energies.map(({ energy, consumption, estimate }) => (
          <ListRow
            key={energy}
            title={figures.consumptionOf(terms.energy[energy])}
            value={
              consumption
                ? format.economy(consumption.per100Km, unitOf(energy))
                : estimate
                  ? estimateText(estimate, energy, format)
                  : figures.notEnough
            }
          />
        ))}
      </Group>
    </Section>
  );
}
