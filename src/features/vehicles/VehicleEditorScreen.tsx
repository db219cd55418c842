import { type ReactNode, useState } from 'react';
import { activeVehicleId, readPhotos, saveVehicle } from '@/data/vehicles';
import { type Attachment, JPEG } from '@/domain/attachment';
import { parseVehicleForm, type VehicleForm, vehicleToForm } from '@/domain/forms/vehicleForm';
import { buildVehicle, burnsFuel, POWERTRAINS, takesCharge, type Vehicle } from '@/domain/vehicle';
import { useFormat, useTexts } from '@/i18n/context';
import { commonTexts } from '@/i18n/texts/common';
import { termTexts } from '@/i18n/texts/terms';
import { vehicleTexts } from '@/i18n/texts/vehicles';
import { useAttachments } from '@/state/attachments';
import { type Form, useTextForm } from '@/state/form';
import type { RouteProps } from '@/state/routes';
import { useSession } from '@/state/session';
import { useRead, useStore, useWrite } from '@/state/store';
import { Attachments } from '@/ui/attachments/Attachments';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Card';
import { Columns } from '@/ui/Columns';
import { Field } from '@/ui/Field';
import { FormScreen } from '@/ui/FormScreen';
import { PendingScreen } from '@/ui/PendingScreen';
import { choicesOf, Segmented } from '@/ui/Segmented';
import { MakeAndModel } from './MakeAndModel';
import { useDeleteVehicle } from './useDeleteVehicle';
import { VehicleDetails } from './VehicleDetails';

export function VehicleEditorScreen(props: RouteProps<'VehicleEditor'>): ReactNode {
  const { key, params } = props.route;
  const read = useRead(['vehicleEditor', key], ({ db }) => readPhotos(db), { once: true });
  if (!read.data) return <PendingScreen read={read} />;
  const own = read.data.filter(({ vehicleId }) => vehicleId === params?.vehicleId);
  return (
    <VehicleEditor
      {...props}
      photos={own.map(({ id, filePath }) => ({ id, filePath, mime: JPEG }))}
    />
  );
}

function VehicleEditor({
  navigation,
  route,
  photos,
}: RouteProps<'VehicleEditor'> & { photos: Attachment[] }): ReactNode {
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
  const { units } = format.locale;

  const form: Form<VehicleForm> = useTextForm<VehicleForm, Vehicle>({
    initial: vehicleToForm(base, photos, format.field, units),
    parse: (values) => parseVehicleForm(values, base, units),
    save: (vehicle): Promise<void> =>
      write(async (store) => {
        await saveVehicle(store, vehicle, values.photos);
        if (!stored) await activeVehicleId.write(store.db, vehicle.id);
      }),
  });
  const { values, bind } = form;
  const attaching = useAttachments({ kind: 'photos', ...bind('photos') });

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
      <MakeAndModel form={form} />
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
      <Attachments {...attaching} />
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
