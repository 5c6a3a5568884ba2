import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../contexts/StoreContext.js';
import { formatTimeWithDay } from '../../i18n/timeText.js';
import { selectCalendar, selectIsLoadingPrices } from '../../store/selectors/priceSelectors.js';
import { statusColors } from '../../theme/theme.js';
import { FootnoteText } from '../common/AppText.js';
import { Column } from '../common/flex.js';
import { StatePanel } from '../common/StatePanel.js';
import { ClockAlertIcon } from '../icons.js';
import { ICON_BY_FAILURE_REASON } from './failureIcons.js';

/** Replaces content that has no prices: `skeleton` while they load, then the cause. */
export function MissingPrices({ skeleton }) {
  const { t } = useTranslation();
  const calendar = useAppStore(selectCalendar);
  const isLoading = useAppStore(selectIsLoadingPrices);
  const reason = useAppStore((state) => state.priceFailureReason);
  const lastFetchMs = useAppStore((state) => state.lastFetchMs);
  const isRefreshing = useAppStore((state) => state.isRefreshingPrices);
  const refreshPrices = useAppStore((state) => state.refreshPrices);

  if (isLoading) {
    return (
      <Column accessible aria-busy aria-label={t('prices.loading')}>
        {skeleton}
      </Column>
    );
  }

  const textKey = reason ? `failures.${reason}` : 'prices.missingHour';
  return (
    <StatePanel
      icon={reason ? ICON_BY_FAILURE_REASON[reason] : ClockAlertIcon}
      color={statusColors.warning}
      title={t(`${textKey}.title`)}
      detail={t(`${textKey}.detail`)}
      button={{ label: t('common.tryAgain'), onPress: refreshPrices, isBusy: isRefreshing }}
    >
      {reason && lastFetchMs !== null && (
        <FootnoteText align="center">
          {t('prices.expired', { time: formatTimeWithDay(lastFetchMs, calendar) })}
        </FootnoteText>
      )}
    </StatePanel>
  );
}
