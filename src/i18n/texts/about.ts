const en = {
  title: 'About',
  version: (version: string): string => `Version ${version} · MIT licence`,
  privacyTitle: 'Privacy',
  privacy:
    'The app has no account, makes no network request and collects nothing. Your log is stored on this device and leaves it when you export or share it. Your phone’s own backup, such as iCloud, or a transfer to a new phone can include it. Photos are stored without their location.',
  scopeTitle: 'What it is not',
  scope:
    'It records no GPS trips and is no tax mileage log. Its figures rest on the readings and factors that you enter.',
  creditsTitle: 'Data',
  credits:
    'Vehicle catalog: the vPIC database of the US National Highway Traffic Safety Administration, with a list of our own for Europe. Suggested CO₂ factors: UK government conversion factors 2024 (Open Government Licence v3.0) and Ember, 2024 (CC BY 4.0).',
  libraries: 'Open-source libraries',
};

const de: typeof en = {
  title: 'Über die App',
  version: (version) => `Version ${version} · MIT-Lizenz`,
  privacyTitle: 'Datenschutz',
  privacy:
    'Die App hat kein Konto, greift nicht aufs Netz zu und sammelt nichts. Deine Daten liegen auf diesem Gerät und verlassen es, wenn du sie exportierst oder teilst. Die Sicherung deines Handys, etwa iCloud, oder der Umzug auf ein neues Handy kann sie enthalten. Fotos werden ohne Standort gespeichert.',
  scopeTitle: 'Was sie nicht ist',
  scope:
    'Sie zeichnet keine GPS-Fahrten auf und ist kein Fahrtenbuch fürs Finanzamt. Ihre Zahlen beruhen auf den Ständen und Faktoren, die du einträgst.',
  creditsTitle: 'Datenquellen',
  credits:
    'Fahrzeugkatalog: die vPIC-Datenbank der US-Verkehrsbehörde NHTSA, ergänzt um eine eigene Liste für Europa. Vorgeschlagene CO₂-Faktoren: Umrechnungsfaktoren der britischen Regierung 2024 (Open Government Licence v3.0) und Ember, 2024 (CC BY 4.0).',
  libraries: 'Open-Source-Bibliotheken',
};

export const aboutTexts = { en, de };
