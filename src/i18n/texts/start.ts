const en = {
  openElsewhere: 'The log is open in another tab',
  takesOver: 'Close that tab, and this one takes over by itself.',
  cannotOpen: 'The log cannot be opened',
  crashed: 'This screen ran into a problem',
  newer:
    'It was written by a newer version of the app, and has been left as it is. Update the app.',
  saveRaw: 'Save the raw data',
  anewTitle: 'Start with an empty log?',
  anewMessage:
    'You can then restore a backup into it. The present data stays on the device untouched; save it first if you want to have it repaired.',
  anew: 'Start empty',
  updateReady: 'A new version is ready.',
  restart: 'Restart',
};

const de: typeof en = {
  openElsewhere: 'Die App ist in einem anderen Tab geöffnet',
  takesOver: 'Schließe den anderen Tab, dann geht es hier von selbst weiter.',
  cannotOpen: 'Die Daten lassen sich nicht öffnen',
  crashed: 'Auf dieser Seite ist ein Fehler aufgetreten',
  newer:
    'Sie stammen aus einer neueren Version der App und wurden nicht verändert. Aktualisiere die App.',
  saveRaw: 'Rohdaten speichern',
  anewTitle: 'Leer neu beginnen?',
  anewMessage:
    'Danach kannst du eine Sicherung wiederherstellen. Die jetzigen Daten bleiben unverändert auf dem Gerät; speichere sie vorher, wenn du sie reparieren lassen willst.',
  anew: 'Leer beginnen',
  updateReady: 'Eine neue Version ist bereit.',
  restart: 'Neu starten',
};

export const startTexts = { en, de };
