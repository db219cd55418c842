import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import type { TariffForm } from '@/domain/forms/tariffForm';
import { today } from '@/domain/time';
import { useFormat, useTexts } from '@/i18n/context';
import { tariffTexts } from '@/i18n/texts/tariffs';
import type { Form } from '@/state/form';
import { useStore } from '@/state/store';
import { Button, IconButton } from '@/ui/Button';
import { Columns } from '@/ui/Columns';
import { DateField } from '@/ui/DateField';
import { Field } from '@/ui/Field';
import { Row, Stack } from '@/ui/Stack';

export function PriceChanges({ form }: { form: Form<TariffForm> }): ReactNode {
  const texts = useTexts(tariffTexts);
  const unit = `${useFormat().currencySymbol()}/kWh`;
  const { now } = useStore();
  const { value: changes, onChange } = form.bind('changes');
  return (
    <>
      {changes.map((change, index) => {
        const bind = (
          name: 'from' | 'price',
        ): { value: string; error?: string; onChange: (text: string) => void } => ({
          value: change[name],
          error: form.errorOf(`${name} ${index}`),
          onChange: (text) =>
            onChange(changes.map((one) => (one === change ? { ...one, [name]: text } : one))),
        });
        return (
          <Row key={index} gap="xs" align="flex-start">
            <Stack grow>
              <Columns least={130}>
                <DateField label={texts.validFrom} {...bind('from')} />
                <Field label={texts.newPrice} unit={unit} {...bind('price')} />
              </Columns>
            </Stack>
            <IconButton
              label={texts.removeChange}
              glyph={X}
              color="muted"
              onPress={() => onChange(changes.filter((one) => one !== change))}
            />
          </Row>
        );
      })}
      <Button
        kind="plain"
        glyph={Plus}
        label={texts.addChange}
        onPress={() => onChange([...changes, { from: today(now()), price: '' }])}
      />
    </>
  );
}
