import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../contexts/StoreContext.js';
import { formatTimeWithDay } from '../../i18n/timeText.js';
import { selectCalendar } from '../../store/selectors/priceSelectors.js';
import { Notice } from '../common/Notice.js';
import { ICON_BY_FAILURE_REASON } from './failureIcons.js';

/** Renders only while cached prices are shown after a failed refresh. */
export function StaleNotice() {
  const { t } = useTranslation();
  const calendar = useAppStore(selectCalendar);
  const reason = useAppStore((state) => state.priceFailureReason);
  const lastFetchMs = useAppStore((state) => state.lastFetchMs);
  const isRefreshing = useAppStore((state) => state.isRefreshingPrices);
  const refreshPrices = useAppStore((state) => state.refreshPrices);
  if (!reason || lastFetchMs === null) return null;

  return (
    <Notice
      icon={ICON_BY_FAILURE_REASON[reason]}
      title={t('prices.staleSince', { time: formatTimeWithDay(lastFetchMs, calendar) })}
      detail={t('prices.staleDetail', { cause: t(`failures.${reason}.title`) })}
      link={{ label: t('common.retry'), onPress: refreshPrices, isDisabled: isRefreshing }}
    />
  );
}
