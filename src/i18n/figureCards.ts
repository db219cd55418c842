import { type Energy, unitOf } from '@/domain/entry';
import type { Estimate } from '@/domain/figures/estimate';
import type { EnergySummary, Summary } from '@/domain/figures/summary';
import { economyIn, economyUnit } from '@/domain/units';
import type { Vehicle } from '@/domain/vehicle';
import type { Format } from './format';
import { statisticsTexts } from './texts/statistics';
import { termTexts } from './texts/terms';

export type FigureName = 'total' | 'perDistance' | 'co2' | Energy;

/** A figure as the screen and the PDF word it. */
export interface FigureCard {
  name: FigureName;
  label: string;
  value: string;
  /** The number behind `value`, to compare with another period's. Null without enough data. */
  amount: number | null;
  details: string[];
}

export function estimateText(
  { per100Km, plusMinus }: Estimate,
  energy: Energy,
  format: Format,
): string {
  const unit = unitOf(energy);
  const shown = (value: number): number => economyIn(value, economyUnit(unit, format.locale.units));
  const ends = [per100Km - plusMinus, per100Km + plusMinus].map(shown);
  // Rounded outward, so that the range shown holds all of the range computed.
  const [low, high] = [Math.floor(Math.min(...ends) * 10), Math.ceil(Math.max(...ends) * 10)].map(
    (tenths) => format.number(tenths / 10, 1, 1),
  );
  return statisticsTexts[format.locale.language].estimate(
    format.economy(per100Km, unit),
    `${low}–${high}`,
  );
}

export function figureCards(summary: Summary, vehicle: Vehicle, format: Format): FigureCard[] {
  const texts = statisticsTexts[format.locale.language];
  const terms = termTexts[format.locale.language];
  const { distance, costPerKmBetweenReadings: between, unpriced, missingFactor } = summary;
  const card = (
    name: FigureName,
    label: string,
    amount: number | null,
    show: (amount: number) => string,
    details: (string | false | null)[],
  ): FigureCard => ({
    name,
    label,
    amount,
    value: amount === null ? texts.notEnough : show(amount),
    details: details.filter((detail) => typeof detail === 'string'),
  });
  const withoutPrice = unpriced.length > 0 && texts.unpriced(terms.entries(unpriced.length));
  const energies: Pick<EnergySummary, 'energy' | 'consumption' | 'estimate'>[] =
    summary.energies.length > 0
      ? summary.energies
      : [{ energy: vehicle.fuelType ?? 'electricity', consumption: null, estimate: null }];
  const isMixed = energies.length > 1;
  const total = summary.isCostKnown ? summary.totalCost : null;

  return [
    card('total', texts.totalCost, total, (cents) => format.money(cents), [
      terms.entries(summary.entries.length),
      withoutPrice,
    ]),
    card(
      'perDistance',
      texts.costPer(format.distanceSymbol()),
      summary.costPerKm,
      (cost) => format.costPerDistance(cost),
      [
        distance === null ? texts.needsReadings : texts.over(format.distance(distance)),
        between !== null && texts.betweenReadings(format.costPerDistance(between)),
        withoutPrice,
      ],
    ),
    ...energies.map(({ energy, consumption, estimate }) => {
      const unit = unitOf(energy);
      const shown =
        consumption && economyIn(consumption.per100Km, economyUnit(unit, format.locale.units));
      return card(
        energy,
        isMixed ? texts.consumptionOf(terms.energy[energy]) : texts.consumption,
        shown,
        () => format.economy(consumption?.per100Km ?? 0, unit),
        [
          consumption ? texts.over(format.distance(consumption.distance)) : texts.needsFullFills,
          estimate && estimateText(estimate, energy, format),
          isMixed && (consumption ?? estimate) !== null && texts.overAllDriving,
        ],
      );
    }),
    card('co2', 'CO₂', summary.co2, (grams) => format.co2(grams), [
      missingFactor.length > 0 && `${terms.entries(missingFactor.length)}: ${terms.missingFactor}`,
    ]),
  ];
}
