const en = {
  language: 'Language',
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
};

const de: typeof en = {
  language: 'Sprache',
  theme: 'Design',
  themes: { system: 'System', light: 'Hell', dark: 'Dunkel' },
};

export const appearanceTexts = { en, de };
