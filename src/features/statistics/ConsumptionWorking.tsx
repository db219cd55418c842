import type { ReactNode } from 'react';
import { unitOf } from '@/domain/entry';
import { per100Km, spansIn } from '@/domain/figures/consumption';
import type { Span } from '@/domain/figures/spans';
import type { EnergySummary } from '@/domain/figures/summary';
import type { TimeRange } from '@/domain/time';
import { useTexts } from '@/i18n/context';
import { workingTexts } from '@/i18n/texts/working';
import { useNavigate } from '@/state/routes';
import { Group, Section } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { Paged } from '@/ui/Paged';
import { Text } from '@/ui/Text';
import { EntryLinks } from './EntryLinks';
import type { Figures } from './WithFigures';

export function ConsumptionWorking(
  props: Figures & { part: EnergySummary; range: TimeRange; driven: number | null },
): ReactNode {
  const { analysis, format, range, driven } = props;
  const { energy, consumption, estimate } = props.part;
  const texts = useTexts(workingTexts);
  const navigation = useNavigate();
  const unit = unitOf(energy);
  const spans = spansIn(
    analysis.energies.find((part) => part.energy === energy)?.spans ?? [],
    range,
  ).reverse();
  const used = spans.filter(({ leftOut }) => leftOut === null);
  const quantity = (stored: number): string => format.quantity(stored, unit);
  const covered = (consumption ?? estimate)?.distance;

  const list = (title: string, some: Span[]): ReactNode =>
    some.length > 0 && (
      <Section title={`${title} (${format.number(some.length)})`}>
        <Paged items={some}>
          {(shown) => (
            <Group>
              {shown.map((span) => (
                <ListRow
                  key={span.closer.entry.id}
                  title={`${format.date(span.opener.localTime, 'dayAndMonth')} – ${format.date(span.closer.localTime)}`}
                  detail={`${format.distance(span.distance)} · ${span.leftOut ? texts.reason[span.leftOut] : quantity(span.quantity)}`}
                  value={
                    span.leftOut || span.quantity <= 0 ? null : format.economy(per100Km(span), unit)
                  }
                  onPress={() =>
                    navigation.navigate('EntryEditor', {
                      entryId: (span.culprit ?? span.closer).entry.id,
                    })
                  }
                />
              ))}
            </Group>
          )}
        </Paged>
      </Section>
    );

  return (
    <>
      {consumption && (
        <Text bold>
          {`${quantity(used.reduce((sum, span) => sum + span.quantity, 0))} ÷ ${format.distance(consumption.distance)} = ${format.economy(consumption.per100Km, unit, 2)}`}
        </Text>
      )}
      <Text color="muted">
        {[
          covered &&
            driven &&
            texts.covered(format.percent(Math.min(1, covered / driven)), format.distance(driven)),
          texts.spanRule,
          consumption?.method === 'stateOfCharge' && texts.percentRule,
        ]
          .filter(Boolean)
          .join(' ')}
      </Text>
      {estimate && (
        <EntryLinks
          title={texts.estimate}
          note={texts.estimateRule(
            quantity(estimate.added),
            format.distance(estimate.distance),
            quantity(estimate.tank),
          )}
          entries={[estimate.from, estimate.to]}
          format={format}
        />
      )}
      {list(
        texts.leftOut,
        spans.filter(({ leftOut }) => leftOut !== null),
      )}
      {list(texts.used, used)}
    </>
  );
}
