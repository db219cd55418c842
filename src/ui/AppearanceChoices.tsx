import type { ReactNode } from 'react';
import { useFormat, useTexts } from '@/i18n/context';
import type { Locale } from '@/i18n/locale';
import { appearanceTexts } from '@/i18n/texts/appearance';
import { choicesOf, Segmented } from './Segmented';
import { Stack } from './Stack';

type Theme = keyof typeof appearanceTexts.en.themes;

interface Props {
  theme: Theme;
  onChange: (change: { theme: Theme } | { language: Locale['language'] }) => unknown;
}

/** Each language is named in itself, so that it can be found from the other. */
const LANGUAGES = choicesOf(['de', 'en'], { de: 'Deutsch', en: 'English' });

export function AppearanceChoices({ theme, onChange }: Props): ReactNode {
  const texts = useTexts(appearanceTexts);
  return (
    <Stack gap="s">
      <Segmented
        label={texts.language}
        choices={LANGUAGES}
        value={useFormat().locale.language}
        onChange={(language) => onChange({ language })}
      />
      <Segmented
        label={texts.theme}
        choices={choicesOf(['system', 'light', 'dark'], texts.themes)}
        value={theme}
        onChange={(chosen) => onChange({ theme: chosen })}
      />
    </Stack>
  );
}
