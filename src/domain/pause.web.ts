import type * as Phone from './pause';

/** A browser delays each timer by 4 ms, and by a second in a hidden tab, but not a message. */
export const pause: typeof Phone.pause = () =>
  new Promise((resume) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resume();
    };
    port2.postMessage(null);
  });
