import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Finding, Fix } from '@/domain/check/finding';
import type { Placed } from '@/domain/figures/order';
import { DAY } from '@/domain/time';
import { useTexts } from '@/i18n/context';
import { entryValues } from '@/i18n/entryValues';
import type { Format } from '@/i18n/format';
import { logCheckTexts } from '@/i18n/texts/logCheck';
import { termTexts } from '@/i18n/texts/terms';
import { useNavigate } from '@/state/routes';
import { useStore } from '@/state/store';
import { space } from '@/theme/metrics';
import { Button } from '@/ui/Button';
import { Group } from '@/ui/Card';
import { EntryIcon } from '@/ui/EntryIcon';
import { ListRow } from '@/ui/ListRow';
import { Row, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { explanationOf, headingOf, labelOf } from './wording';

interface Props {
  finding: Finding;
  format: Format;
  /** Null is "this is right". */
  onAnswer: (fix: Fix | null) => Promise<void>;
}

export function FindingCard({ finding, format, onAnswer }: Props): ReactNode {
  const texts = useTexts(logCheckTexts);
  const terms = useTexts(termTexts);
  const navigation = useNavigate();
  const tomorrow = useStore().now() + DAY;
  const { cause } = finding;
  const heading = headingOf(finding, format);
  const isTwin = cause.is === 'twin';
  // The rules know no clock, so a date that they suggest may not have come yet.
  const fixes = finding.fixes.filter((fix) => fix.action !== 'setDate' || fix.localTime < tomorrow);

  const entryRow = ({ entry, localTime }: Pick<Placed, 'entry' | 'localTime'>): ReactNode => (
    <ListRow
      leading={<EntryIcon type={entry.type} />}
      title={`${terms.entryType[entry.type]}, ${isTwin ? format.dateAndTime(localTime) : format.date(localTime)}`}
      detail={entryValues(entry, format)}
      onPress={() => navigation.navigate('EntryEditor', { entryId: entry.id })}
    />
  );

  return (
    <Group role="group" aria-label={heading}>
      <Stack gap="xs" style={styles.explanation}>
        <Text role="heading" aria-level={2} bold>
          {heading}
        </Text>
        <Text color="muted">{explanationOf(finding, format)}</Text>
      </Stack>
      {isTwin && entryRow(cause.twin)}
      {entryRow(finding)}
      <Row wrap style={styles.answers}>
        {fixes.map((fix, index) => (
          <Button
            key={fix.action}
            kind={index === 0 ? 'secondary' : 'plain'}
            label={labelOf(fix, finding.entry, format)}
            onPress={() => onAnswer(fix)}
            style={styles.answer}
          />
        ))}
        {cause.is === 'restart' && (
          <Button
            kind="plain"
            label={texts.enterReadings}
            onPress={() => navigation.navigate('EntryEditor', { preset: 'replacedOdometer' })}
            style={styles.answer}
          />
        )}
        <Button
          kind="plain"
          label={isTwin ? texts.bothAreRight : texts.isRight}
          onPress={() => onAnswer(null)}
          style={styles.answer}
        />
      </Row>
    </Group>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: space.l, paddingVertical: space.m },
  answers: { padding: space.m, gap: space.xs },
  answer: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: space.m },
});
