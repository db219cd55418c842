import { type ReactNode, useState } from 'react';
import { activeVehicleId, saveVehicle } from '@/data/vehicles';
import { parseVehicleForm, vehicleToForm } from '@/domain/forms/vehicleForm';
import { buildVehicle, burnsFuel, POWERTRAINS, takesCharge } from '@/domain/vehicle';
import { useFormat, useTexts } from '@/i18n/context';
import { commonTexts } from '@/i18n/texts/common';
import { termTexts } from '@/i18n/texts/terms';
import { vehicleTexts } from '@/i18n/texts/vehicles';
import { useTextForm } from '@/state/form';
import type { RouteProps } from '@/state/routes';
import { useSession } from '@/state/session';
import { useStore, useWrite } from '@/state/store';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Card';
import { Columns } from '@/ui/Columns';
import { Field } from '@/ui/Field';
import { FormScreen } from '@/ui/FormScreen';
import { choicesOf, Segmented } from '@/ui/Segmented';
import { useDeleteVehicle } from './useDeleteVehicle';
import { VehicleDetails } from './VehicleDetails';

export function VehicleEditorScreen({ navigation, route }: RouteProps<'VehicleEditor'>): ReactNode {
  const texts = useTexts(vehicleTexts);
  const terms = useTexts(termTexts);
  const common = useTexts(commonTexts);
  const format = useFormat();
  const { now, newId } = useStore();
  const write = useWrite();
  const deleteVehicle = useDeleteVehicle();
  const { vehicles } = useSession();
  const stored = vehicles.find(({ id }) => id === route.params?.vehicleId);
  const [blank] = useState(() =>
    buildVehicle({ id: newId(), name: '', powertrain: 'petrol', createdAt: now() }),
  );
  const base = stored ?? blank;
  const { volumeUnit } = format.locale.units;

  const form = useTextForm({
    initial: vehicleToForm(base, format.field, volumeUnit),
    parse: (values) => parseVehicleForm(values, base, volumeUnit),
    save: (vehicle) =>
      write(async (store) => {
        await saveVehicle(store, vehicle);
        if (!stored) await activeVehicleId.write(store.db, vehicle.id);
      }),
  });
  const { values, bind } = form;

  return (
    <FormScreen
      title={route.params?.vehicleId ? texts.editVehicle : common.addVehicle}
      form={form}
      onFinished={vehicles.length === 0 ? () => navigation.popToTop() : undefined}
    >
      <Field label={texts.name} {...bind('name')} autoFocus={!stored} />
      <Section title={texts.powertrain}>
        <Segmented
          label={texts.powertrain}
          choices={choicesOf(POWERTRAINS, terms.powertrain)}
          value={values.powertrain}
          onChange={(powertrain) =>
            form.change({ powertrain, fuelType: powertrain === 'diesel' ? 'diesel' : 'petrol' })
          }
        />
      </Section>
      {values.powertrain === 'hybrid' && (
        <Section title={texts.fuelType}>
          <Segmented
            label={texts.fuelType}
            choices={choicesOf(['petrol', 'diesel'], terms.energy)}
            {...bind('fuelType')}
          />
        </Section>
      )}
      <Columns>
        <Field label={texts.make} {...bind('make')} />
        <Field label={texts.model} {...bind('model')} />
      </Columns>
      <Columns>
        <Field label={texts.variant} {...bind('variant')} />
        <Field label={texts.plate} {...bind('plate')} autoCapitalize="characters" />
      </Columns>
      <Columns>
        {burnsFuel(values) && (
          <Field label={texts.tank} unit={format.quantitySymbol('l')} {...bind('tank')} />
        )}
        {takesCharge(values) && <Field label={texts.battery} unit="kWh" {...bind('battery')} />}
      </Columns>
      <VehicleDetails form={form} startsOpen={Boolean(stored)} />
      {stored && (
        <Button
          kind="danger"
          label={texts.deleteVehicle}
          onPress={async () => (await deleteVehicle(stored)) && form.finish()}
        />
      )}
    </FormScreen>
  );
}
