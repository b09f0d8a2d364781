import { useWindowDimensions } from 'react-native';
import { COLUMN_WIDTH, space } from '../theme/layout';

/** The width between the page's gutters. */
export const useContentWidth = () => Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * space.gutter;
