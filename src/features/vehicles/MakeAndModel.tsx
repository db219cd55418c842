import { type ReactNode, useState } from 'react';
import type { CatalogRecord } from '@/domain/catalog';
import type { VehicleForm } from '@/domain/forms/vehicleForm';
import { useTexts } from '@/i18n/context';
import { vehicleTexts } from '@/i18n/texts/vehicles';
import type { Form } from '@/state/form';
import { Button } from '@/ui/Button';
import { Group } from '@/ui/Card';
import { Columns } from '@/ui/Columns';
import { Field } from '@/ui/Field';
import { ListRow } from '@/ui/ListRow';
import { Stack } from '@/ui/Stack';
import { useCatalogHits } from './useCatalog';

const SHOWN_HITS = 6;

export function MakeAndModel({ form }: { form: Form<VehicleForm> }): ReactNode {
  const { values, bind, change } = form;
  const texts = useTexts(vehicleTexts);
  const [isSearching, setSearching] = useState(!values.make && !values.model);
  const [query, setQuery] = useState('');
  const hits = useCatalogHits(query);

  if (!isSearching) {
    return (
      <Stack>
        <Columns>
          <Field
            label={texts.make}
            {...bind('make')}
            onChange={(make) => change({ make, catalogMakeId: null, catalogModelId: null })}
          />
          <Field
            label={texts.model}
            {...bind('model')}
            onChange={(model) => change({ model, catalogModelId: null })}
          />
        </Columns>
        <Button kind="plain" label={texts.findInCatalog} onPress={() => setSearching(true)} />
      </Stack>
    );
  }
  // What is typed counts as make and model until a hit replaces it, so that saving loses nothing.
  const type = (text: string): void => {
    const [make = '', ...model] = text.trim().split(/\s+/);
    setQuery(text);
    change({ make, model: model.join(' '), catalogMakeId: null, catalogModelId: null });
  };
  const choose = ({ makeId, makeName, modelId, modelName }: CatalogRecord): void => {
    change({ make: makeName, model: modelName, catalogMakeId: makeId, catalogModelId: modelId });
    setSearching(false);
  };
  return (
    <Stack gap="xs">
      <Field
        label={texts.searchCatalog}
        placeholder={texts.searchHint}
        hint={query.trim() && hits?.length === 0 ? texts.noMatch : null}
        error={form.errorOf('make') ?? form.errorOf('model')}
        value={query}
        onChange={type}
      />
      <Group>
        {hits?.slice(0, SHOWN_HITS).map((hit) => (
          <ListRow
            key={hit.modelId}
            title={`${hit.makeName} ${hit.modelName}`}
            trailing={null}
            onPress={() => choose(hit)}
          />
        ))}
      </Group>
      <Button kind="plain" label={texts.enterManually} onPress={() => setSearching(false)} />
    </Stack>
  );
}
