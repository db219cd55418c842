import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useState } from 'react';
import { useTexts } from '@/i18n/context';
import { logCheckTexts } from '@/i18n/texts/logCheck';
import { termTexts } from '@/i18n/texts/terms';
import { useLogCheck } from '@/state/findings';
import type { RouteProps } from '@/state/routes';
import { useActiveVehicle, useVehicleFormat } from '@/state/session';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Pending } from '@/ui/Pending';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { FindingCard } from './FindingCard';
import { useAnswer } from './useAnswer';

const PAGE = 20;

export function LogCheckScreen({ navigation }: RouteProps<'LogCheck'>): ReactNode {
  const texts = useTexts(logCheckTexts);
  const terms = useTexts(termTexts);
  const vehicle = useActiveVehicle();
  const format = useVehicleFormat(vehicle);
  const read = useLogCheck(vehicle);
  const { answer, answered } = useAnswer();
  const [shown, setShown] = useState(PAGE);

  if (!read.data) {
    return (
      <Screen title={texts.title}>
        <Pending read={read} />
      </Screen>
    );
  }
  const { findings, entryCount } = read.data;
  const open = findings.filter((finding) => !answered.includes(finding)).reverse();
  const recordReplacement = (
    <Button
      kind="plain"
      label={texts.odometerReplaced}
      onPress={() => navigation.navigate('EntryEditor', { preset: 'replacedOdometer' })}
    />
  );
  if (open.length === 0) {
    const message = entryCount > 0 ? texts.checked(terms.entries(entryCount)) : texts.empty;
    return (
      <Screen title={texts.title}>
        <EmptyState glyph={CircleCheck} title={texts.allFine} message={message}>
          {recordReplacement}
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen title={texts.title}>
      <Text variant="caption" color="muted">
        {texts.intro}
      </Text>
      {open.slice(0, shown).map((finding) => (
        <FindingCard
          key={finding.entry.id}
          finding={finding}
          format={format}
          onAnswer={(fix) => answer(finding, fix)}
        />
      ))}
      {open.length > shown && (
        <Button
          kind="secondary"
          label={texts.showMore(format.number(Math.min(PAGE, open.length - shown)))}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
      {recordReplacement}
    </Screen>
  );
}
