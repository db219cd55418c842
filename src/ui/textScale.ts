import { useWindowDimensions } from 'react-native';

/** 2 when the owner reads at 200%. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
