import { useState } from 'react';
import { SubmitButton } from '../../components/forms/SubmitButton.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { findEuroAmount } from '../../domain/tariffs/euroAmounts.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { selectTariffs } from '../../store/selectors/priceSelectors.js';
import { EuroAmountDialog, LaterVersionDialog } from './saveDialogs.js';
import { convertToTariff } from './tariffForm.js';

/** Saves the surrounding form, after asking about a price in euros or an overriding later version. */
export function SaveTariffButton({ label, onSaved }) {
  const tariffs = useAppStore(selectTariffs);
  const saveTariff = useAppStore((state) => state.saveTariff);
  const [question, setQuestion] = useState(null);
  const dismissQuestion = () => setQuestion(null);

  const [storeTariff] = useAsyncAction(async (tariff, options) => {
    dismissQuestion();
    await saveTariff(tariff, options);
    onSaved();
  });

  async function checkLaterVersions(tariff) {
    const laterVersion = tariffs.find(({ validFrom }) => validFrom > tariff.validFrom);
    if (laterVersion) setQuestion({ topic: 'laterVersion', tariff, laterVersion });
    else await storeTariff(tariff);
  }

  async function checkEuroAmounts(tariff) {
    if (findEuroAmount(tariff)) setQuestion({ topic: 'euroAmount', tariff });
    else await checkLaterVersions(tariff);
  }

  return (
    <>
      <SubmitButton
        label={label}
        onSubmit={(values) => checkEuroAmounts(convertToTariff(values))}
      />
      {question?.topic === 'euroAmount' && (
        <EuroAmountDialog
          tariff={question.tariff}
          onChoose={checkLaterVersions}
          onDismiss={dismissQuestion}
        />
      )}
      {question?.topic === 'laterVersion' && (
        <LaterVersionDialog
          laterVersion={question.laterVersion}
          onKeep={() => storeTariff(question.tariff)}
          onReplace={() => storeTariff(question.tariff, { replacesLaterVersions: true })}
          onDismiss={dismissQuestion}
        />
      )}
    </>
  );
}
