const en = {
  headline: 'Know what your car really costs',
  promise:
    'Log fuel, charging and running costs. No account, no internet: your data stays on this device.',
  import: 'Import from another app',
};

const de: typeof en = {
  headline: 'Wissen, was dein Auto wirklich kostet',
  promise:
    'Erfasse Tanken, Laden und laufende Kosten. Ohne Konto, ohne Internet: Deine Daten bleiben auf diesem Gerät.',
  import: 'Aus anderer App importieren',
};

export const onboardingTexts = { en, de };
