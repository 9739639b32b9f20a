import { create } from 'zustand';

/** Where the finger is on the charts, from 0 at the start to 1 at the finish. Only what moves with it watches this. */
export const useCursor = create<{ share: number | null }>(() => ({ share: null }));

export const moveCursor = (share: number | null): void => useCursor.setState({ share });
