import { useWindowDimensions } from 'react-native';
import { roomyFrom, space, wideFrom } from './theme';

/** True on a laptop or a large tablet. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= wideFrom;
}

/** True when a side column or a wide table fits beside the rail. */
export function useIsRoomy(): boolean {
  return useWindowDimensions().width >= roomyFrom;
}

/** The margin between a screen's edge and its content. */
export function useGutter(): number {
  return useIsWide() ? space.xxl : space.lg;
}
