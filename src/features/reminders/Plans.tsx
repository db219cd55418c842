import Gauge from 'lucide-react-native/icons/gauge';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { listRecurringCosts } from '@/data/recurringCosts';
import { nextDueDay } from '@/domain/recurringCost';
import { dayOf } from '@/domain/time';
import type { Vehicle } from '@/domain/vehicle';
import { useTexts } from '@/i18n/context';
import { planningTexts } from '@/i18n/texts/planning';
import { termTexts } from '@/i18n/texts/terms';
import { useAnalysis } from '@/state/analysis';
import { useLocalToday } from '@/state/clock';
import { useNavigate } from '@/state/routes';
import { useVehicleFormat } from '@/state/session';
import { useRead } from '@/state/store';
import { Group, Section } from '@/ui/Card';
import { EntryIcon } from '@/ui/EntryIcon';
import { ListRow } from '@/ui/ListRow';
import { BudgetCard } from './BudgetCard';
import { TireSets } from './TireSets';

/** Repeating costs, tyres and the mileage budget. Each takes room only once it is used. */
export function Plans({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const texts = useTexts(planningTexts);
  const terms = useTexts(termTexts);
  const format = useVehicleFormat(vehicle);
  const navigation = useNavigate();
  const today = useLocalToday();
  const analysis = useAnalysis(vehicle).data;
  const costs =
    useRead(['recurringCosts'], ({ db }) => listRecurringCosts(db)).data?.filter(
      ({ vehicleId }) => vehicleId === vehicle.id,
    ) ?? [];
  return (
    <>
      {costs.length > 0 && (
        <Section title={texts.recurring}>
          <Group>
            {costs.map((cost) => {
              const next = nextDueDay(cost, dayOf(today));
              const goesOn = next && next <= (vehicle.soldOn ?? next);
              return (
                <ListRow
                  key={cost.id}
                  leading={<EntryIcon type={cost.type} />}
                  title={cost.note ?? terms.entryType[cost.type]}
                  detail={`${texts.intervals[cost.everyMonths]}, ${goesOn ? texts.next(format.day(next)) : texts.ended}`}
                  value={format.money(cost.totalCost)}
                  onPress={() => navigation.navigate('RecurringEditor', { costId: cost.id })}
                />
              );
            })}
          </Group>
        </Section>
      )}
      {analysis && vehicle.mileageBudget && (
        <BudgetCard
          analysis={analysis}
          budget={vehicle.mileageBudget}
          today={today}
          format={format}
        />
      )}
      {analysis && <TireSets analysis={analysis} format={format} />}
      <Group>
        <ListRow
          glyph={Repeat}
          title={texts.addRecurring}
          onPress={() => navigation.navigate('RecurringEditor')}
        />
        {!vehicle.mileageBudget && (
          <ListRow
            glyph={Gauge}
            title={texts.addBudget}
            onPress={() => navigation.navigate('BudgetEditor')}
          />
        )}
      </Group>
    </>
  );
}
