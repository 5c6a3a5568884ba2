import { useTranslation } from 'react-i18next';
import { TextButton } from '../../components/common/buttons.js';
import { ChoiceDialog } from '../../components/overlays/ConfirmDialog.js';
import { CENTS_PER_EURO } from '../../domain/prices/cost.js';
import { convertEuroAmounts, findEuroAmount } from '../../domain/tariffs/euroAmounts.js';
import { parseIsoDate } from '../../domain/time/calendar.js';
import { formatCompactNumber } from '../../i18n/numberText.js';
import { summarizeTariff } from '../../i18n/tariffText.js';
import { formatDate } from '../../i18n/timeText.js';

export function EuroAmountDialog({ tariff, onChoose, onDismiss }) {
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

export function LaterVersionDialog({ laterVersion, onKeep, onReplace, onDismiss }) {
  const { t } = useTranslation();
  const detail = t('tariff.laterVersion.detail', {
    date: formatDate(parseIsoDate(laterVersion.validFrom), 'withYear'),
    summary: summarizeTariff(laterVersion),
  });
  return (
    <ChoiceDialog title={t('tariff.laterVersion.title')} detail={detail} onDismiss={onDismiss}>
      <TextButton label={t('tariff.laterVersion.keep')} onPress={onKeep} />
      <TextButton label={t('tariff.laterVersion.replace')} onPress={onReplace} />
    </ChoiceDialog>
  );
}
