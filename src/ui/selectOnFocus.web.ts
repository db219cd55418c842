import type * as Phone from './selectOnFocus';

/** react-native-web selects on a timer, which swallows a digit that is typed before it fires. */
export const selectOnFocus: typeof Phone.selectOnFocus = (onFocus) => ({
  onFocus({ target }) {
    const input = target as unknown as HTMLInputElement;
    input.select();
    // Safari places its caret after the focus event.
    const again = setTimeout(() => document.activeElement === input && input.select());
    input.addEventListener('input', () => clearTimeout(again), { once: true });
    onFocus();
  },
});
