const en = {
  title: { photos: 'Photos', receipts: 'Receipts' },
  item: { photos: 'Photo', receipts: 'Receipt' },
  of: (position: number, count: number): string => `${position} of ${count}`,
  source: { camera: 'Camera', gallery: 'Gallery', file: 'PDF or file' },
  firstIsCover: 'The first photo is the vehicle’s picture.',
  atLimit: {
    photos: (most: number): string =>
      `A vehicle holds at most ${most} photos. Remove one to add another.`,
    receipts: (most: number): string =>
      `An entry holds at most ${most} receipts. Remove one to add another.`,
  },
  tooLarge: (megabytes: number): string => `The file is larger than ${megabytes} MB.`,
  tooManyPixels: (megapixels: number): string =>
    `The image has more than ${megapixels} megapixels.`,
  unreadable: 'This file is no image or PDF that can be read.',
  cameraDenied:
    'The app may not use the camera. Allow it in the system settings, or pick from the gallery.',
  missing: 'The file is missing. Restoring a backup that holds it brings it back.',
  openPdf: 'Open PDF',
  remove: 'Remove',
  previous: 'Previous',
  next: 'Next',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  moveForward: 'Move forward',
  makeFirst: 'Make first',
};

const de: typeof en = {
  title: { photos: 'Fotos', receipts: 'Belege' },
  item: { photos: 'Foto', receipts: 'Beleg' },
  of: (position, count) => `${position} von ${count}`,
  source: { camera: 'Kamera', gallery: 'Galerie', file: 'PDF, Datei' },
  firstIsCover: 'Das erste Foto ist das Bild des Fahrzeugs.',
  atLimit: {
    photos: (most) =>
      `Ein Fahrzeug hat höchstens ${most} Fotos. Entferne eines, um ein anderes hinzuzufügen.`,
    receipts: (most) =>
      `Ein Eintrag hat höchstens ${most} Belege. Entferne einen, um einen anderen hinzuzufügen.`,
  },
  tooLarge: (megabytes) => `Die Datei ist größer als ${megabytes} MB.`,
  tooManyPixels: (megapixels) => `Das Bild hat mehr als ${megapixels} Megapixel.`,
  unreadable: 'Diese Datei ist kein lesbares Bild oder PDF.',
  cameraDenied:
    'Die App darf die Kamera nicht nutzen. Erlaube es in den Systemeinstellungen oder wähle aus der Galerie.',
  missing: 'Die Datei fehlt. Eine Sicherung, die sie enthält, bringt sie zurück.',
  openPdf: 'PDF öffnen',
  remove: 'Entfernen',
  previous: 'Voriges',
  next: 'Nächstes',
  zoomIn: 'Vergrößern',
  zoomOut: 'Verkleinern',
  moveForward: 'Nach vorn',
  makeFirst: 'Als erstes',
};

export const attachmentTexts = { en, de };
