import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../components/common/buttons.js';
import { SubmitButton } from '../../components/forms/SubmitButton.js';
import { ChoiceDialog } from '../../components/overlays/ConfirmDialog.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { CENTS_PER_EURO } from '../../domain/prices/cost.js';
import { convertEuroAmounts, findEuroAmount } from '../../domain/tariffs/euroAmounts.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { formatCompactNumber } from '../../i18n/numberText.js';
import { convertToTariff } from './tariffForm.js';

function EuroAmountDialog({ tariff, onChoose, onDismiss }) {
  const { t } = useTranslation();
  const amount = findEuroAmount(tariff);
  const amounts = {
    typed: formatCompactNumber(amount),
    converted: formatCompactNumber(amount * CENTS_PER_EURO),
  };
  return (
    <ChoiceDialog
      title={t('tariff.euros.title')}
      detail={t('tariff.euros.detail', amounts)}
      onDismiss={onDismiss}
    >
      <TextButton label={t('tariff.euros.keep', amounts)} onPress={() => onChoose(tariff)} />
      <TextButton
        label={t('tariff.euros.convert', amounts)}
        onPress={() => onChoose(convertEuroAmounts(tariff))}
      />
    </ChoiceDialog>
  );
}

/** Saves the surrounding tariff form, first asking about any price that looks like euros. */
export function SaveTariffButton({ label, onSaved }) {
  const saveTariff = useAppStore((state) => state.saveTariff);
  const [ambiguousTariff, setAmbiguousTariff] = useState(null);

  const [storeTariff] = useAsyncAction(async (tariff) => {
    setAmbiguousTariff(null);
    await saveTariff(tariff);
    onSaved();
  });

  async function submitTariff(values) {
    const tariff = convertToTariff(values);
    if (findEuroAmount(tariff)) setAmbiguousTariff(tariff);
    else await storeTariff(tariff);
  }

  return (
    <>
      <SubmitButton label={label} onSubmit={submitTariff} />
      {ambiguousTariff && (
        <EuroAmountDialog
          tariff={ambiguousTariff}
          onChoose={storeTariff}
          onDismiss={() => setAmbiguousTariff(null)}
        />
      )}
    </>
  );
}
