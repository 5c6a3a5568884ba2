import { useTranslation } from 'react-i18next';
import { DecimalField } from '../../components/forms/DecimalField.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { LIMITS } from '../../domain/input/limits.js';
import { selectZone } from '../../store/selectors/priceSelectors.js';

export function PriceField({ name, ...fieldProps }) {
  const { t } = useTranslation();
  const { countryCode } = useAppStore(selectZone);
  return (
    <DecimalField
      key={name}
      name={name}
      limits={LIMITS.priceCkWh}
      unit={t('tariff.unit', { context: countryCode })}
      {...fieldProps}
    />
  );
}
