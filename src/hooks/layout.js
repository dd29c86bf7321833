import { useWindowDimensions } from 'react-native';
import { OFFICE_WIDTH, space } from '@/src/theme';

export const useOffice = () => useWindowDimensions().width >= OFFICE_WIDTH;

const FULL_HEIGHT = 720;

/** A small laptop's window, where what stands above a table must leave room for its rows. */
export function useLowOffice() {
  const { width, height } = useWindowDimensions();
  return width >= OFFICE_WIDTH && height < FULL_HEIGHT;
}

/** The margin at each side of a page. */
export const useGutter = () => (useOffice() ? space.xl : space.lg);
