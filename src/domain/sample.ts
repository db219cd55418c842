/** The ids of the example household start with this. */
export const SAMPLE = 'sample-';
