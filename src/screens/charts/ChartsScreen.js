import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/common/SegmentedControl.js';
import { ChartSkeleton } from '../../components/common/Skeleton.js';
import { TabLayout } from '../../components/layout/TabLayout.js';
import { MissingPrices } from '../../components/prices/MissingPrices.js';
import { StaleNotice } from '../../components/prices/StaleNotice.js';
import { ZoneButton } from '../../components/prices/ZoneButton.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { selectHeatmap, selectTodayHours } from '../../store/selectors/priceSelectors.js';
import { CumulativeView } from './CumulativeView.js';
import { ForecastView } from './ForecastView.js';
import { HeatmapView } from './HeatmapView.js';
import { TiersView } from './TiersView.js';

const COMPONENT_BY_VIEW = {
  forecast: ForecastView,
  tiers: TiersView,
  cumulative: CumulativeView,
  heatmap: HeatmapView,
};
const VIEWS = Object.keys(COMPONENT_BY_VIEW);

function selectHasPrices(state, view) {
  return view === 'heatmap' ? selectHeatmap(state) !== null : selectTodayHours(state).length > 0;
}

export function ChartsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const view = VIEWS.includes(route.params?.view) ? route.params.view : 'forecast';
  const hasPrices = useAppStore((state) => selectHasPrices(state, view));
  const refreshPrices = useAppStore((state) => state.refreshPrices);
  const ChartView = COMPONENT_BY_VIEW[view];

  return (
    <TabLayout
      title={t('charts.title')}
      subtitle={t(`charts.${view}.subtitle`)}
      action={<ZoneButton />}
      onRefresh={refreshPrices}
    >
      <SegmentedControl
        values={VIEWS}
        selectedValue={view}
        formatLabel={(value) => t(`charts.${value}.tab`)}
        onSelect={(value) => navigation.setParams({ view: value })}
      />
      {hasPrices ? (
        <>
          <StaleNotice />
          <ChartView />
        </>
      ) : (
        <MissingPrices skeleton={<ChartSkeleton />} />
      )}
    </TabLayout>
  );
}
