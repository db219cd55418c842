const en = {
  openElsewhere: 'The log is open in another tab',
  takesOver: 'Close that tab, and this one takes over by itself.',
};

const de: typeof en = {
  openElsewhere: 'Die App ist in einem anderen Tab geöffnet',
  takesOver: 'Schließe den anderen Tab, dann geht es hier von selbst weiter.',
};

export const startTexts = { en, de };
