import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SectionCaption } from '../../components/common/SectionCaption.js';
import { DecimalField } from '../../components/forms/DecimalField.js';
import { OptionGrid } from '../../components/forms/options.js';
import { ToggleField } from '../../components/forms/ToggleField.js';
import { PriceBreakdown } from '../../components/prices/PriceBreakdown.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { LIMITS } from '../../domain/input/limits.js';
import { TARIFF_TYPES } from '../../domain/tariffs/versions.js';
import { selectZone } from '../../store/selectors/priceSelectors.js';
import { AdvancedFields } from './AdvancedFields.js';
import { PriceField } from './PriceField.js';
import { RegulatedFields } from './RegulatedFields.js';
import { ScheduleFields } from './ScheduleFields.js';
import { useTariffPreview } from './tariffHooks.js';

function LivePreview() {
  const preview = useTariffPreview();
  return preview && <PriceBreakdown {...preview} />;
}

/** The tariff form, shared by onboarding and Settings. */
export function TariffFields() {
  const { t } = useTranslation();
  const zone = useAppStore(selectZone);
  const { value: type, onChange: selectType } = useController({ name: 'type' }).field;
  const pricesIncludeVat = useWatch({ name: 'pricesIncludeVat' });

  const typeOptions = TARIFF_TYPES.map((value) => {
    const isDisabled = value === 'regulated' && !zone.hasRegulatedTariff;
    const detail = isDisabled ? t('tariff.spainOnly') : t(`tariff.types.${value}.detail`);
    return { value, title: t(`tariff.types.${value}.title`), detail, isDisabled };
  });

  return (
    <>
      <OptionGrid
        label={t('tariff.type')}
        options={typeOptions}
        selectedValue={type}
        onSelect={selectType}
      />
      <SectionCaption title={t('tariff.fromBill')} />
      {type === 'fixed' && (
        <PriceField name="energyCkWh" label={t('tariff.fixedPrice')} hint={t('tariff.priceHint')} />
      )}
      {type === 'timeOfUse' && <ScheduleFields />}
      {type === 'spotIndexed' && (
        <PriceField
          name="markupCkWh"
          label={t('tariff.markup')}
          hint={t('tariff.monthlyAverageHint')}
        />
      )}
      {type === 'regulated' ? (
        <RegulatedFields />
      ) : (
        <ToggleField
          name="pricesIncludeVat"
          label={t('tariff.includesVat')}
          detail={pricesIncludeVat ? t('tariff.includesVatOn') : t('tariff.includesVatOff')}
        />
      )}
      <DecimalField
        name="vatPct"
        label={t('tariff.vat')}
        unit={t('units.percentSign')}
        limits={LIMITS.vatPct}
      />
      <LivePreview />
      <AdvancedFields />
    </>
  );
}
