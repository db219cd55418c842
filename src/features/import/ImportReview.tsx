import { type ReactNode, useId, useMemo, useState } from 'react';
import { type ImportPlan, planImport, storeImport } from '@/data/import';
import { activeVehicleId } from '@/data/vehicles';
import { localTimeOf } from '@/domain/time';
import { DISTANCE_UNITS, type DistanceUnit, VOLUME_UNITS, type VolumeUnit } from '@/domain/units';
import { ROLES } from '@/formats/import/columns';
import { type DateOrder, dateOrderOf } from '@/formats/import/dates';
import { proposeMapping, proposeUnits } from '@/formats/import/mapping';
import { columnOf, type Table } from '@/formats/import/table';
import { useTexts } from '@/i18n/context';
import { entryTexts } from '@/i18n/texts/entries';
import { importTexts } from '@/i18n/texts/import';
import { termTexts } from '@/i18n/texts/terms';
import { useActiveVehicle, useSession, useVehicleFormat } from '@/state/session';
import { useRead, useWrite } from '@/state/store';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Group, Section } from '@/ui/Card';
import { EntryIcon } from '@/ui/EntryIcon';
import { ListRow } from '@/ui/ListRow';
import { Pending } from '@/ui/Pending';
import { Screen } from '@/ui/Screen';
import { choicesOf, Segmented } from '@/ui/Segmented';
import { Select } from '@/ui/Select';

const PREVIEW_ROWS = 10;

export function ImportReview({
  table,
  onStored,
}: {
  table: Table;
  onStored: (plan: ImportPlan) => void;
}): ReactNode {
  const texts = useTexts(importTexts);
  const terms = useTexts(termTexts);
  const { noPrice, partial } = useTexts(entryTexts);
  const write = useWrite();
  const { vehicles } = useSession();
  const [vehicle, setVehicle] = useState(useActiveVehicle());
  const format = useVehicleFormat(vehicle);
  const [mapping, setMapping] = useState(() => proposeMapping(table));
  const proposed = proposeUnits(table, mapping, format.locale.units);
  const [distanceUnit = proposed.distanceUnit, setDistanceUnit] = useState<DistanceUnit>();
  const [volumeUnit = proposed.volumeUnit, setVolumeUnit] = useState<VolumeUnit>();
  const [answeredOrder, setOrder] = useState<DateOrder | null>(null);
  const evidentOrder = useMemo(
    () => dateOrderOf(columnOf(table, mapping.date)),
    [table, mapping.date],
  );
  const dateOrder = evidentOrder ?? answeredOrder;

  const choices = { mapping, distanceUnit, volumeUnit, dateOrder: dateOrder ?? 'dmy' };
  const planned = useRead(
    ['importPlan', useId(), choices, vehicle.id],
    ({ db }) => planImport(db, table, choices, vehicle),
    { gcTime: 0 },
  );
  const plan = planned.data;
  const columns = [
    { value: undefined, label: texts.noColumn },
    ...table.headers.map((label, value) => ({
      value,
      label,
      detail: table.rows[0]?.cells[value]?.slice(0, 60),
    })),
  ];
  const start = (confirmed: ImportPlan): Promise<void> =>
    write(async (store) => {
      await activeVehicleId.write(store.db, vehicle.id);
      await storeImport(store, confirmed);
      onStored(confirmed);
    });

  return (
    <Screen
      title={texts.title}
      footer={
        plan && (
          <Button
            label={texts.start(terms.entries(plan.entries.length))}
            disabled={!dateOrder || mapping.date === undefined}
            onPress={() => start(plan)}
          />
        )
      }
    >
      {mapping.date === undefined && <Banner tone="warning" message={texts.needsDate} />}
      {!evidentOrder && (
        <Section title={texts.dateOrder}>
          <Segmented
            label={texts.dateOrder}
            choices={choicesOf(['dmy', 'mdy'], texts.orders)}
            value={answeredOrder}
            onChange={setOrder}
          />
        </Section>
      )}
      <Group>
        <Select
          label={terms.vehicle}
          choices={vehicles.map(({ id, name }) => ({ value: id, label: name }))}
          value={vehicle.id}
          onChange={(chosen) => setVehicle(vehicles.find(({ id }) => id === chosen) ?? vehicle)}
        />
        <Select
          label={texts.distance}
          choices={choicesOf(DISTANCE_UNITS, terms.unit)}
          value={distanceUnit}
          onChange={setDistanceUnit}
        />
        <Select
          label={texts.volume}
          choices={choicesOf(VOLUME_UNITS, terms.unit)}
          value={volumeUnit}
          onChange={setVolumeUnit}
        />
      </Group>
      <Section title={texts.columns}>
        <Group>
          {ROLES.map((role) => (
            <Select
              key={role}
              label={texts.role[role]}
              choices={columns}
              value={mapping[role]}
              onChange={(column) => setMapping({ ...mapping, [role]: column })}
            />
          ))}
        </Group>
      </Section>
      {plan ? (
        <Section title={texts.preview}>
          {plan.skipped.length > 0 && (
            <Banner tone="warning" message={texts.willSkip(format.number(plan.skipped.length))} />
          )}
          <Group>
            {plan.entries
              .slice(0, PREVIEW_ROWS)
              .map(({ type, odometerKm, quantity, unit, totalCost, note, ...entry }, index) => (
                <ListRow
                  key={index}
                  testID="preview-row"
                  leading={<EntryIcon type={type} />}
                  title={format.date(localTimeOf(entry))}
                  detail={[
                    terms.entryType[type],
                    odometerKm && format.distance(odometerKm),
                    unit && quantity && format.quantity(quantity, unit),
                    type === 'fuel' && !entry.fullFill && partial,
                    note,
                  ]
                    .filter(Boolean)
                    .join(' · ')}
                  value={totalCost === null ? noPrice : format.money(totalCost)}
                />
              ))}
          </Group>
        </Section>
      ) : (
        <Pending read={planned} />
      )}
    </Screen>
  );
}
