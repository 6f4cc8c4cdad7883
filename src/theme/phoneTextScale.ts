import { useWindowDimensions } from 'react-native';

export function usePhoneTextScale(): number {
  return useWindowDimensions().fontScale;
}
