import type * as Phone from './lastingStorage';

export const requestLastingStorage: typeof Phone.requestLastingStorage = () =>
  navigator.storage.persist();
