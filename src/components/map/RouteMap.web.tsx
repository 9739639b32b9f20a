/** react-native-maps is for phones only, so a browser always shows the sketch. */
export { SketchMap as RouteMap } from './SketchMap';

export const useHasTiles = (): boolean => false;
