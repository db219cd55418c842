const en = {
  never: 'No backup exported yet',
  last: (date: string): string => `Last exported on ${date}`,
  prompt: 'Your latest entries are in no backup yet.',
  promptAction: 'Make a backup',
  browser: 'Clearing this site’s data in the browser erases the log.',
  notLasting:
    'The browser has not promised to keep the data when space runs short. Installing the app usually changes that.',
  automaticFailed: 'The last automatic backup failed. Pick the folder again.',
};

const de: typeof en = {
  never: 'Noch keine Sicherung exportiert',
  last: (date) => `Zuletzt exportiert am ${date}`,
  prompt: 'Deine neuesten Einträge sind noch nicht gesichert.',
  promptAction: 'Jetzt sichern',
  browser: 'Wer im Browser die Daten dieser Website löscht, löscht auch alle Einträge.',
  notLasting:
    'Der Browser hat nicht zugesagt, die Daten bei Platzmangel zu behalten. Meist hilft es, die App zu installieren.',
  automaticFailed: 'Die letzte automatische Sicherung ist fehlgeschlagen. Wähle den Ordner erneut.',
};

export const backupNoticeTexts = { en, de };
