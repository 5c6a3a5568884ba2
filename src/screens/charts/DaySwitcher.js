import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { AppText } from '../../components/common/AppText.js';
import { IconButton } from '../../components/common/buttons.js';
import { SpreadRow } from '../../components/common/flex.js';
import { ChevronLeftIcon, ChevronRightIcon } from '../../components/icons.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { sliceByInterval } from '../../domain/time/intervals.js';
import { getDayInterval, getEpochDay } from '../../domain/time/zoneTime.js';
import { formatDayTitle } from '../../i18n/timeText.js';
import {
  selectCalendar,
  selectHourlyPrices,
  selectToday,
} from '../../store/selectors/priceSelectors.js';
import { spacing } from '../../theme/theme.js';

const SwitcherRow = styled(SpreadRow)`
  margin: -${spacing.small}px;
`;

/** Returns `[day, selectDay]`. Only days that have prices can be selected; today must be one. */
export function useSelectedDay() {
  const { zone, today } = useAppStore(selectCalendar);
  const hourlyPrices = useAppStore(selectHourlyPrices);
  const [requestedDay, selectDay] = useState(null);

  const day = useMemo(() => {
    const pricedDays = [...new Set(hourlyPrices.map((hour) => getEpochDay(hour.startMs, zone)))];
    const epochDay = pricedDays.includes(requestedDay) ? requestedDay : today;
    const dayIndex = pricedDays.indexOf(epochDay);
    const interval = getDayInterval(epochDay, zone);
    return {
      epochDay,
      interval,
      hours: sliceByInterval(hourlyPrices, interval),
      previousDay: pricedDays[dayIndex - 1],
      nextDay: pricedDays[dayIndex + 1],
    };
  }, [hourlyPrices, zone, today, requestedDay]);

  return [day, selectDay];
}

export function DaySwitcher({ day, onSelect }) {
  const { t } = useTranslation();
  const today = useAppStore(selectToday);
  return (
    <SwitcherRow>
      <IconButton
        icon={ChevronLeftIcon}
        label={t('charts.previousDay')}
        isDisabled={!day.previousDay}
        onPress={() => onSelect(day.previousDay)}
      />
      <AppText variant="heading">{formatDayTitle(day.epochDay, today)}</AppText>
      <IconButton
        icon={ChevronRightIcon}
        label={t('charts.nextDay')}
        isDisabled={!day.nextDay}
        onPress={() => onSelect(day.nextDay)}
      />
    </SwitcherRow>
  );
}
