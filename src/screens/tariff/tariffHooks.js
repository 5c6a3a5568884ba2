import { useWatch } from 'react-hook-form';
import { useAppStore } from '../../contexts/StoreContext.js';
import { findCurrentPrice } from '../../domain/prices/hourlyPrices.js';
import {
  selectCalendar,
  selectCurrentTariff,
  selectNowMs,
  selectTodayHours,
  selectZone,
} from '../../store/selectors/priceSelectors.js';
import { convertToFormValues, convertToTariff, isCompleteTariff } from './tariffForm.js';

export function useInitialTariffValues() {
  return convertToFormValues(useAppStore(selectCurrentTariff), useAppStore(selectCalendar));
}

/** Returns the edited `{ tariff, price }` for this hour; null while either is incomplete. */
export function useTariffPreview() {
  const tariff = convertToTariff(useWatch());
  const hourlyPrices = useAppStore(selectTodayHours);
  const zone = useAppStore(selectZone);
  const nowMs = useAppStore(selectNowMs);
  if (!isCompleteTariff(tariff)) return null;
  const price = findCurrentPrice({ hourlyPrices, zone, tariffs: [tariff], nowMs });
  return price && { tariff, price };
}
