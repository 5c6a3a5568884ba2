import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/common/buttons.js';
import { SegmentedControl } from '../../components/common/SegmentedControl.js';
import { ChartSkeleton } from '../../components/common/Skeleton.js';
import { StatePanel } from '../../components/common/StatePanel.js';
import { DatabaseIcon, ShareIcon } from '../../components/icons.js';
import { StackLayout } from '../../components/layout/StackLayout.js';
import { AddTariffLink } from '../../components/prices/AddTariffLink.js';
import { EstimateNote } from '../../components/prices/EstimateNote.js';
import { MissingPrices } from '../../components/prices/MissingPrices.js';
import { PaywallCard } from '../../components/pro/PaywallCard.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { PERIOD_DAY_COUNTS } from '../../domain/statistics/statistics.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { selectIsUnlocked } from '../../store/selectors/proSelectors.js';
import { statusColors } from '../../theme/theme.js';
import { AverageTiles } from './AverageTiles.js';
import { DailyAveragePanel } from './DailyAveragePanel.js';
import { HistoryNotice } from './HistoryNotice.js';
import { TierSplitPanel } from './TierSplitPanel.js';
import { useStatistics } from './useStatistics.js';

const INITIAL_DAY_COUNT = 30;

function StatisticsContent({ statistics, hasFailed, retryQuery }) {
  const { t } = useTranslation();
  if (hasFailed) {
    return (
      <StatePanel
        icon={DatabaseIcon}
        color={statusColors.error}
        title={t('statistics.readFailed.title')}
        detail={t('statistics.readFailed.detail')}
        button={{ label: t('common.tryAgain'), onPress: retryQuery }}
      />
    );
  }
  if (!statistics) return <ChartSkeleton />;
  if (statistics.hourlyPrices.length === 0) return <MissingPrices skeleton={<ChartSkeleton />} />;
  return (
    <>
      <AverageTiles average={statistics.average} />
      <AddTariffLink />
      <DailyAveragePanel key={statistics.dayCount} statistics={statistics} />
      <TierSplitPanel tiers={statistics.tiers} />
      <EstimateNote />
    </>
  );
}

function UnlockedStatistics() {
  const { t } = useTranslation();
  const exportStatistics = useAppStore((state) => state.exportStatistics);
  const [dayCount, setDayCount] = useState(INITIAL_DAY_COUNT);
  const query = useStatistics(dayCount);
  const [exportCsv, isExporting] = useAsyncAction(
    () => exportStatistics(query.statistics),
    'statistics.exportFailed',
  );
  const hasRows = query.statistics?.hourlyPrices.length > 0;

  return (
    <StackLayout
      title={t('statistics.title')}
      footer={
        <ActionButton
          isSecondary
          icon={ShareIcon}
          label={t('statistics.export')}
          onPress={exportCsv}
          isBusy={isExporting}
          isDisabled={!hasRows}
        />
      }
    >
      <SegmentedControl
        values={PERIOD_DAY_COUNTS}
        selectedValue={dayCount}
        formatLabel={(value) => t('time.days', { dayCount: value })}
        onSelect={setDayCount}
      />
      <HistoryNotice />
      <StatisticsContent {...query} />
    </StackLayout>
  );
}

export function StatisticsScreen() {
  const { t } = useTranslation();
  const isUnlocked = useAppStore((state) => selectIsUnlocked(state, 'statistics'));
  if (isUnlocked) return <UnlockedStatistics />;
  return (
    <StackLayout title={t('statistics.title')}>
      <PaywallCard feature="statistics" />
    </StackLayout>
  );
}
