import { useTranslation } from 'react-i18next';
import { ProgressMeter } from '../../components/common/Meter.js';
import { Notice } from '../../components/common/Notice.js';
import { DownloadIcon } from '../../components/icons.js';
import { ICON_BY_FAILURE_REASON } from '../../components/prices/failureIcons.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { PRO_HISTORY_DAY_COUNT } from '../../domain/pro/entitlement.js';
import { colors } from '../../theme/theme.js';

/** Renders only while the history download is running or interrupted. */
export function HistoryNotice() {
  const { t } = useTranslation();
  const download = useAppStore((state) => state.historyDownload);
  const refreshMarketData = useAppStore((state) => state.refreshMarketData);
  if (!download) return null;

  if (download.status === 'failed') {
    return (
      <Notice
        icon={ICON_BY_FAILURE_REASON[download.failureReason]}
        title={t('statistics.history.paused')}
        detail={t(`failures.${download.failureReason}.title`)}
        link={{ label: t('statistics.history.resume'), onPress: refreshMarketData }}
      />
    );
  }

  const title = t('statistics.history.downloading');
  const detail = t('statistics.coverage', {
    coveredDayCount: download.storedDayCount,
    dayCount: PRO_HISTORY_DAY_COUNT,
  });
  return (
    <Notice icon={DownloadIcon} color={colors.accent} title={title} detail={detail}>
      <ProgressMeter label={title} value={download.storedDayCount} max={PRO_HISTORY_DAY_COUNT} />
    </Notice>
  );
}
