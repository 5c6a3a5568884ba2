import { useState } from 'react';
import { useForm, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText.js';
import { Notice } from '../../components/common/Notice.js';
import { DecimalField } from '../../components/forms/DecimalField.js';
import { ScaleIcon } from '../../components/icons.js';
import { FormSheet } from '../../components/overlays/FormSheet.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { LIMITS } from '../../domain/input/limits.js';
import { parseDecimal } from '../../domain/input/parseDecimal.js';
import { solveRegulatedMarkup } from '../../domain/tariffs/breakdown.js';
import { selectZone } from '../../store/selectors/priceSelectors.js';
import { colors } from '../../theme/theme.js';
import { useTariffPreview } from './tariffHooks.js';

function OfficialPriceSheet({ onMatch, onClose }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { officialPrice: '' } });
  return (
    <FormSheet
      form={form}
      title={t('tariff.regulated.match')}
      submitLabel={t('common.done')}
      onSubmit={({ officialPrice }) => onMatch(parseDecimal(officialPrice))}
      onClose={onClose}
    >
      <AppText color={colors.secondary}>{t('tariff.regulated.matchDetail')}</AppText>
      <DecimalField
        name="officialPrice"
        label={t('tariff.regulated.officialPrice')}
        unit={t('units.centsPerKwh')}
        limits={LIMITS.officialPriceCkWh}
      />
    </FormSheet>
  );
}

export function RegulatedFields() {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const zone = useAppStore(selectZone);
  const preview = useTariffPreview();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function matchOfficialPrice(officialPreTaxCkWh) {
    const markupCkWh = solveRegulatedMarkup({
      tariff: preview.tariff,
      tariffCkWh: preview.price.tariffCkWh,
      officialPreTaxCkWh,
    });
    setValue('regulatedMarkupCkWh', markupCkWh, { shouldDirty: true });
  }

  if (!zone.hasRegulatedTariff) {
    return (
      <Notice
        icon={ScaleIcon}
        title={t('tariff.spainOnly')}
        detail={t('tariff.regulated.outsideSpain')}
      />
    );
  }
  return (
    <>
      <Notice
        icon={ScaleIcon}
        color={colors.accent}
        title={t('tariff.regulated.title')}
        detail={t('tariff.regulated.detail')}
        button={{
          label: t('tariff.regulated.match'),
          isDisabled: !preview,
          onPress: () => setIsSheetOpen(true),
        }}
      />
      {isSheetOpen && (
        <OfficialPriceSheet onMatch={matchOfficialPrice} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
