/** On a phone, a screen beneath another keeps its size. */
export const useHasLayout = (): boolean => true;
