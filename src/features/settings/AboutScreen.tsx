import { type ReactNode, useState } from 'react';
import { useTexts } from '@/i18n/context';
import { aboutTexts } from '@/i18n/texts/about';
import { termTexts } from '@/i18n/texts/terms';
import { Card, Group, Section } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { More } from '@/ui/More';
import { Screen } from '@/ui/Screen';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import about from '../../../assets/about.json';

export function AboutScreen(): ReactNode {
  const texts = useTexts(aboutTexts);
  const { appName } = useTexts(termTexts);
  const [opened, setOpened] = useState<(typeof about.libraries)[number] | null>(null);
  return (
    <Screen title={texts.title}>
      <Card>
        <Text variant="heading">{appName}</Text>
        <Text color="muted">{texts.version(about.version)}</Text>
      </Card>
      {(['privacy', 'scope', 'credits'] as const).map((topic) => (
        <Section key={topic} title={texts[`${topic}Title`]}>
          <Card>
            <Text>{texts[topic]}</Text>
          </Card>
        </Section>
      ))}
      <More label={texts.libraries}>
        <Group>
          {about.libraries.map((library) => (
            <ListRow
              key={library.name}
              title={library.name}
              value={library.licence}
              onPress={() => setOpened(library)}
            />
          ))}
        </Group>
      </More>
      {opened && (
        <Sheet title={opened.name} onClose={() => setOpened(null)}>
          <Text variant="caption">
            {[opened.licence, ...opened.notices, opened.terms].join('\n\n')}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}
