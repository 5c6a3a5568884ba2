import { useEffect, useState } from 'react';
import { useAppStore } from '../../contexts/StoreContext.js';
import { selectHourlyPrices } from '../../store/selectors/priceSelectors.js';

/** Queries the last `dayCount` days. The previous `statistics` stay until the new ones arrive. */
export function useStatistics(dayCount) {
  const queryStatistics = useAppStore((state) => state.queryStatistics);
  // These two change whenever the stored prices or the tariffs do.
  const recentPrices = useAppStore(selectHourlyPrices);
  const historyDownload = useAppStore((state) => state.historyDownload);
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState({ statistics: null, hasFailed: false });

  useEffect(() => {
    let isCurrent = true;
    queryStatistics(dayCount).then(
      (statistics) => isCurrent && setResult({ statistics, hasFailed: false }),
      () => isCurrent && setResult({ statistics: null, hasFailed: true }),
    );
    return () => {
      isCurrent = false;
    };
  }, [queryStatistics, dayCount, recentPrices, historyDownload, attemptCount]);

  return { ...result, retryQuery: () => setAttemptCount(attemptCount + 1) };
}
