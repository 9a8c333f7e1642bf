import { useWindowDimensions } from 'react-native';
import { space, wideFrom } from './theme';

/** True on a laptop or a large tablet. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= wideFrom;
}

/** The margin between a screen's edge and its content. */
export function useGutter(): number {
  return useIsWide() ? space.xxl : space.lg;
}
