import type * as Phone from './systemChrome';

export const showInSystemChrome: typeof Phone.showInSystemChrome = (look) => {
  const root = document.documentElement;
  root.lang = look.language;
  root.style.colorScheme = look.scheme;
  root.style.backgroundColor = look.background;
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', look.background);
};
