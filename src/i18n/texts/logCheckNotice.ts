const en = {
  worthALook: (count: number): string =>
    count === 1
      ? '1 entry is worth a look'
      : `${count.toLocaleString('en')} entries are worth a look`,
};

const de: typeof en = {
  worthALook: (count) =>
    count === 1 ? '1 Eintrag fällt auf' : `${count.toLocaleString('de')} Einträge fallen auf`,
};

export const logCheckNoticeTexts = { en, de };
