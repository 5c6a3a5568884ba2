import { useTranslation } from 'react-i18next';
import { TabLayout } from '../../components/layout/TabLayout.js';
import { AddTariffLink } from '../../components/prices/AddTariffLink.js';
import { MissingPrices } from '../../components/prices/MissingPrices.js';
import { StaleNotice } from '../../components/prices/StaleNotice.js';
import { ZoneButton } from '../../components/prices/ZoneButton.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { formatTimeWithDay } from '../../i18n/timeText.js';
import { selectCalendar, selectCurrentPrice } from '../../store/selectors/priceSelectors.js';
import { CheapWindowPanel } from './CheapWindowPanel.js';
import { CompactForecast } from './CompactForecast.js';
import { CurrentPricePanel } from './CurrentPricePanel.js';
import { MarketTiles } from './MarketTiles.js';
import { NowSkeleton } from './NowSkeleton.js';

function useUpdateStatusText() {
  const { t } = useTranslation();
  const calendar = useAppStore(selectCalendar);
  const lastFetchMs = useAppStore((state) => state.lastFetchMs);
  const isRefreshing = useAppStore((state) => state.isRefreshingPrices);
  if (lastFetchMs === null) return isRefreshing ? t('prices.loading') : t('now.neverUpdated');
  const time = formatTimeWithDay(lastFetchMs, calendar);
  return isRefreshing ? t('now.refreshing', { time }) : t('now.updated', { time });
}

export function NowScreen() {
  const { t } = useTranslation();
  const price = useAppStore(selectCurrentPrice);
  const refreshPrices = useAppStore((state) => state.refreshPrices);
  const subtitle = useUpdateStatusText();

  return (
    <TabLayout
      title={t('now.title')}
      subtitle={subtitle}
      action={<ZoneButton />}
      onRefresh={refreshPrices}
    >
      {price ? (
        <>
          <StaleNotice />
          <CurrentPricePanel price={price} />
          <AddTariffLink />
          <CheapWindowPanel />
          <CompactForecast />
          <MarketTiles />
        </>
      ) : (
        <MissingPrices skeleton={<NowSkeleton />} />
      )}
    </TabLayout>
  );
}
