import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { getUserMessage } from '@/utils/errors';

export interface QueryState<Data> {
  /** The latest result. It stays in place during a reload and is undefined after a failure. */
  data: Data | undefined;
  errorMessage: string | null;
  reload: () => void;
}

/**
 * Runs `loadData`, which must be memoised, when the screen gains focus and after every commit while it has focus.
 * With `isLive` false it runs only once, for a screen that then owns the data.
 */
export function useQuery<Data>(loadData: () => Promise<Data>, { isLive = true } = {}): QueryState<Data> {
  const { revisionStore } = useServices();
  const [result, setResult] = useState<Omit<QueryState<Data>, 'reload'>>({
    data: undefined,
    errorMessage: null,
  });
  const latestRequestId = useRef(0);

  const reload = useCallback(() => {
    const requestId = ++latestRequestId.current;
    void loadData()
      .then(
        (data) => ({ data, errorMessage: null }),
        (error: unknown) => ({
          data: undefined,
          errorMessage: getUserMessage(error, 'Your data is still on this phone. Try again.'),
        }),
      )
      .then((nextResult) => {
        if (requestId === latestRequestId.current) setResult(nextResult);
      });
  }, [loadData]);

  useFocusEffect(
    useCallback(() => {
      if (isLive || latestRequestId.current === 0) reload();
      return isLive ? revisionStore.subscribe(reload) : undefined;
    }, [isLive, reload, revisionStore]),
  );

  return { ...result, reload };
}
