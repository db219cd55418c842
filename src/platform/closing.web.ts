import type * as Phone from './closing';

export const askBeforeClosing: typeof Phone.askBeforeClosing = (asks) => {
  window.onbeforeunload = asks ? (event) => event.preventDefault() : null;
};
