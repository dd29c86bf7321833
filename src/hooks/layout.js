import { useWindowDimensions } from 'react-native';
import { OFFICE_WIDTH, space } from '@/src/theme';

export const useOffice = () => useWindowDimensions().width >= OFFICE_WIDTH;

/** The margin at each side of a page. */
export const useGutter = () => (useOffice() ? space.xl : space.lg);
