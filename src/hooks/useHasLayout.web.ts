/** In a browser, a screen beneath another has no size at all. */
export { useIsFocused as useHasLayout } from 'expo-router';
