import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../contexts/StoreContext.js';
import { selectCurrentTariff } from '../../store/selectors/priceSelectors.js';
import { FootnoteText } from '../common/AppText.js';

/** Renders only on the regulated tariff, whose prices are estimated. */
export function EstimateNote() {
  const { t } = useTranslation();
  const tariff = useAppStore(selectCurrentTariff);
  return tariff?.type === 'regulated' && <FootnoteText>{t('prices.estimateNote')}</FootnoteText>;
}
