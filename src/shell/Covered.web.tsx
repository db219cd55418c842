// The stack would hide a screen with "display: none", and the way back would lay it out afresh.
import { useIsFocused } from '@react-navigation/native';
import type * as Phone from './Covered';

export const presentation: typeof Phone.presentation = 'transparentModal';

export const Covered: typeof Phone.Covered = ({ children }) => {
  const visibility = useIsFocused() ? 'visible' : 'hidden';
  return <div style={{ display: 'flex', flex: 1, minHeight: 0, visibility }}>{children}</div>;
};
