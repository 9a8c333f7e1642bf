import { useWindowDimensions } from 'react-native';

const sidePanelFrom = 1360;

/** True when a table of creators keeps names on one line with a panel beside it. */
export function useHasSidePanel(): boolean {
  return useWindowDimensions().width >= sidePanelFrom;
}
