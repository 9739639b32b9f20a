import { useCallback, useEffect, useState } from 'react';
import { LOADING, settle, type Loadable } from '@/stores/shelves';

/** Runs `read`, which must be memoised, and again when it changes or on `retry`. A read that is left behind is aborted. */
export function useLoad<Value>(read: (signal: AbortSignal) => Promise<Value>): [Loadable<Value>, retry: () => void] {
  const [tries, setTries] = useState(0);
  const [last, setLast] = useState<{ read: typeof read; tries: number; result: Loadable<Value> }>();
  useEffect(() => {
    const controller = new AbortController();
    void settle(read(controller.signal)).then(
      (result) => !controller.signal.aborted && setLast({ read, tries, result }),
    );
    return () => controller.abort();
  }, [read, tries]);
  const retry = useCallback(() => setTries((count) => count + 1), []);
  return [last?.read === read && last.tries === tries ? last.result : LOADING, retry];
}
