import { useIsFocused } from '@react-navigation/native';
import { useFigures } from './useFigures';

/** Figures that refresh each time their screen comes into view, and rest while it is covered. */
export const useScreenFigures = (resource) => useFigures(resource, { active: useIsFocused() });
