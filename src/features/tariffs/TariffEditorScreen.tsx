import { type ReactNode, useState } from 'react';
import { deleteTariff, saveTariff } from '@/data/tariffs';
import {
  parseTariffForm,
  SUGGESTED_GRID_FACTORS,
  type TariffForm,
} from '@/domain/forms/tariffForm';
import { type Tariff, TARIFF_KINDS } from '@/domain/tariff';
import { useFormat, useTexts } from '@/i18n/context';
import { commonTexts } from '@/i18n/texts/common';
import { tariffTexts } from '@/i18n/texts/tariffs';
import { termTexts } from '@/i18n/texts/terms';
import { useFactors } from '@/state/analysis';
import { useTextForm } from '@/state/form';
import type { RouteProps } from '@/state/routes';
import { useStore, useWrite } from '@/state/store';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Card';
import { Chip, ChipWrap } from '@/ui/Chip';
import { useDialogs } from '@/ui/dialogs';
import { Field } from '@/ui/Field';
import { FormScreen } from '@/ui/FormScreen';
import { PendingScreen } from '@/ui/PendingScreen';
import { choicesOf, Segmented } from '@/ui/Segmented';
import { PriceChanges } from './PriceChanges';

export function TariffEditorScreen({ route }: RouteProps<'TariffEditor'>): ReactNode {
  const read = useFactors();
  if (!read.data) return <PendingScreen read={read} />;
  return (
    <TariffEditor stored={read.data.tariffs.find(({ id }) => id === route.params?.tariffId)} />
  );
}

function TariffEditor({ stored }: { stored: Tariff | undefined }): ReactNode {
  const texts = useTexts(tariffTexts);
  const terms = useTexts(termTexts);
  const common = useTexts(commonTexts);
  const format = useFormat();
  const write = useWrite();
  const { confirmDelete } = useDialogs();
  const [id] = useState(useStore().newId);

  const base: Tariff = stored ?? {
    id,
    kind: 'home',
    name: '',
    pricePerKWh: 0,
    priceChanges: [],
    fee: null,
    gCO2PerKWh: null,
    updatedAt: 0,
  };
  const form = useTextForm<TariffForm, Tariff>({
    initial: {
      kind: base.kind,
      name: base.name,
      price: format.field.unitPrice(stored?.pricePerKWh ?? null, 'kWh'),
      fee: format.field.money(base.fee),
      changes: base.priceChanges.map(({ from, pricePerKWh }) => ({
        from,
        price: format.field.unitPrice(pricePerKWh, 'kWh'),
      })),
      factor: format.field.number(base.gCO2PerKWh),
    },
    parse: (values) =>
      parseTariffForm(
        values,
        { ...base, name: terms.tariffKind[values.kind] },
        format.locale.currency,
      ),
    save: (tariff) => write((store) => saveTariff(store, tariff), { leavesLog: true }),
  });
  const remove = async (): Promise<void> => {
    if (!(await confirmDelete(texts.deleteTitle, texts.deleteMessage))) return;
    await write((store) => deleteTariff(store, base.id));
    form.finish();
  };

  const isSolar = form.values.kind === 'solar';
  const suggestions: [string, number][] = isSolar
    ? [[texts.ownPower, 0]]
    : SUGGESTED_GRID_FACTORS.map(([grid, grams]) => [texts.grids[grid], grams]);

  return (
    <FormScreen title={stored ? texts.edit : texts.add} form={form}>
      <Segmented
        label={texts.kind}
        choices={choicesOf(TARIFF_KINDS, terms.tariffKind)}
        {...form.bind('kind')}
      />
      <Field
        label={texts.name}
        placeholder={terms.tariffKind[form.values.kind]}
        {...form.bind('name')}
      />
      <Field
        label={texts.price}
        unit={`${format.currencySymbol()}/kWh`}
        hint={isSolar ? texts.solarHint : null}
        {...form.bind('price')}
      />
      <PriceChanges form={form} />
      <Field label={texts.fee} unit={format.currencySymbol()} {...form.bind('fee')} />
      <Section note={isSolar ? undefined : texts.gridSource}>
        <Field label={texts.factor} unit="g/kWh" {...form.bind('factor')} />
        <ChipWrap>
          {suggestions.map(([name, grams]) => (
            <Chip
              key={name}
              label={`${name} ${grams}`}
              onPress={() => form.change({ factor: String(grams) })}
            />
          ))}
        </ChipWrap>
      </Section>
      {stored && <Button kind="danger" label={common.delete} onPress={remove} />}
    </FormScreen>
  );
}
