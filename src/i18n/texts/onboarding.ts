const en = {
  headline: 'Know what your car really costs',
  promise:
    'Log fuel, charging and running costs. No account, no internet: your data stays on this device.',
};

const de: typeof en = {
  headline: 'Wissen, was dein Auto wirklich kostet',
  promise:
    'Erfasse Tanken, Laden und laufende Kosten. Ohne Konto, ohne Internet: Deine Daten bleiben auf diesem Gerät.',
};

export const onboardingTexts = { en, de };
