import type { FieldProps } from './FieldFrame';

/** The value is YYYY-MM-DD for a date, HH:mm for a time, or empty. */
export interface DateFieldProps extends FieldProps {
  mode?: 'date' | 'time';
  optional?: boolean;
}
