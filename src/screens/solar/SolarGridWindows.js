import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/common/ListGroup.js';
import { ListRow } from '../../components/common/ListRow.js';
import { SparklesIcon } from '../../components/icons.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { formatWindowPrice } from '../../i18n/cheapWindowText.js';
import { formatRangeWithDay } from '../../i18n/timeText.js';
import {
  selectCalendar,
  selectCurrentHourMs,
  selectCurrentTariff,
} from '../../store/selectors/priceSelectors.js';
import { selectSolarGridWindows } from '../../store/selectors/solarSelectors.js';
import { colors } from '../../theme/theme.js';

export function SolarGridWindows() {
  const { t } = useTranslation();
  const calendar = useAppStore(selectCalendar);
  const tariff = useAppStore(selectCurrentTariff);
  const currentHourMs = useAppStore(selectCurrentHourMs);
  const upcomingWindows = useAppStore(selectSolarGridWindows).filter(
    (window) => window.endMs > currentHourMs,
  );

  return (
    <ListGroup>
      {upcomingWindows.map((window) => (
        <ListRow
          isIconOptional
          key={window.startMs}
          icon={SparklesIcon}
          color={colors.cheap}
          title={t('solar.window.title', { range: formatRangeWithDay(window, calendar) })}
          detail={t('solar.window.detail', { price: formatWindowPrice(window, tariff) })}
        />
      ))}
      {upcomingWindows.length === 0 && (
        <ListRow
          icon={SparklesIcon}
          color={colors.secondary}
          title={t('solar.window.none')}
          detail={t('solar.window.noneDetail')}
        />
      )}
    </ListGroup>
  );
}
