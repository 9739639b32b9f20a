import { useEffect } from 'react';

/** Takes over the Escape key while the component is mounted. */
export function useBackButton(onBack: () => void): void {
  useEffect(() => {
    const onKey = ({ key }: KeyboardEvent): void => void (key === 'Escape' && onBack());
    window.addEventListener('keyup', onKey);
    return () => window.removeEventListener('keyup', onKey);
  }, [onBack]);
}
