import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { TierLegend } from '../../components/charts/ChartLegend.js';
import { Panel } from '../../components/common/Panel.js';
import { PressableArea } from '../../components/common/PressableArea.js';
import { ForecastPlot } from '../../components/forecast/ForecastPlot.js';
import { HourMarker } from '../../components/forecast/HourMarker.js';
import { useForecastGeometry } from '../../components/forecast/useForecastGeometry.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { findHour } from '../../domain/time/intervals.js';
import { selectCurrentHourMs } from '../../store/selectors/priceSelectors.js';
import { chartHeights } from '../../theme/theme.js';

const MIN_TALL_SCREEN_HEIGHT = 900;

export function CompactForecast() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTallScreen = useWindowDimensions().height >= MIN_TALL_SCREEN_HEIGHT;
  const geometry = useForecastGeometry(isTallScreen ? chartHeights.tall : chartHeights.medium);
  const currentHour = findHour(geometry.hours, useAppStore(selectCurrentHourMs));

  return (
    <PressableArea
      aria-label={t('now.openChart')}
      onPress={() => navigation.navigate('Charts', { view: 'forecast' })}
    >
      <Panel>
        <View>
          <ForecastPlot geometry={geometry} />
          <HourMarker geometry={geometry} hour={currentHour} />
        </View>
        <TierLegend hasTariffLine={currentHour.tariffCkWh !== null} />
      </Panel>
    </PressableArea>
  );
}
