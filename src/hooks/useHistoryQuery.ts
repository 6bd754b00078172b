import { useEffect, useState } from 'react';
import { logFailure } from '../services/logFailure';
import { useServices } from '../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import type { AppThunk } from '../store/store';

export interface HistoryQuery<Item> {
  /** Undefined while loading and after a failure. */
  items?: Item[];
  hasFailed: boolean;
  retryQuery: () => void;
}

/** Runs `query`, which must keep its identity, whenever the history changes. */
export function useHistoryQuery<Item>(
  query: AppThunk<Promise<Item[]>>,
): HistoryQuery<Item> {
  const dispatch = useAppDispatch();
  const { logger } = useServices();
  const refreshCount = useAppSelector(state => state.history.refreshCount);
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState<Omit<HistoryQuery<Item>, 'retryQuery'>>({
    hasFailed: false,
  });

  // Transactions finish in call order, so the last result is the newest.
  useEffect(() => {
    dispatch(query).then(
      items => setResult({ items, hasFailed: false }),
      error => {
        logFailure(logger, 'queryHistory', error);
        setResult({ hasFailed: true });
      },
    );
  }, [dispatch, logger, query, refreshCount, retryCount]);

  return { ...result, retryQuery: () => setRetryCount(retryCount + 1) };
}
