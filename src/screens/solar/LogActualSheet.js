import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FootnoteText } from '../../components/common/AppText.js';
import { ActionButton } from '../../components/common/buttons.js';
import { Notice } from '../../components/common/Notice.js';
import { DateField } from '../../components/forms/DateField.js';
import { DecimalField } from '../../components/forms/DecimalField.js';
import { PlusIcon, SunIcon } from '../../components/icons.js';
import { FormSheet } from '../../components/overlays/FormSheet.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { parseDecimal } from '../../domain/input/parseDecimal.js';
import { getActualKwhLimits } from '../../domain/solar/calibration.js';
import { formatCompactNumber, formatEnergy } from '../../i18n/numberText.js';
import { formatDate } from '../../i18n/timeText.js';
import {
  selectCloudForecast,
  selectLoggableDays,
  selectSolarLogEntry,
} from '../../store/selectors/solarSelectors.js';
import { colors } from '../../theme/theme.js';

function PredictionNotice({ entry }) {
  const { t } = useTranslation();
  const { predictedKwh, actualKwh } = entry;
  const detail =
    actualKwh === null
      ? t('solar.log.predictionDetail')
      : t('solar.log.replaces', { energy: formatEnergy(actualKwh) });
  return (
    <Notice
      icon={SunIcon}
      color={colors.solar}
      title={t('solar.log.prediction', { energy: formatEnergy(predictedKwh) })}
      detail={detail}
    />
  );
}

/** Corrects `entry`, or without one logs a new day. */
export function LogActualSheet({ entry, onClose }) {
  const { t } = useTranslation();
  const solarSystem = useAppStore((state) => state.solarSystem);
  const loggableDays = useAppStore(selectLoggableDays);
  const saveSolarActual = useAppStore((state) => state.saveSolarActual);
  const form = useForm({
    defaultValues: {
      epochDay: entry?.epochDay ?? loggableDays.suggestedDay,
      energy: formatCompactNumber(entry?.actualKwh ?? null),
    },
  });

  const epochDay = useWatch({ name: 'epochDay', control: form.control });
  const editedEntry = useAppStore((state) => entry ?? selectSolarLogEntry(state, epochDay));

  return (
    <FormSheet
      form={form}
      title={entry ? formatDate(entry.epochDay, 'withYear') : t('solar.log.title')}
      onSubmit={({ energy }) => saveSolarActual(editedEntry, parseDecimal(energy))}
      onClose={onClose}
    >
      {!entry && (
        <DateField
          name="epochDay"
          label={t('solar.log.date')}
          hint={t('solar.log.dateHint')}
          dayRange={loggableDays}
        />
      )}
      <DecimalField
        name="energy"
        label={t('solar.log.energy')}
        unit={t('units.kwh')}
        limits={getActualKwhLimits(solarSystem)}
      />
      <PredictionNotice entry={editedEntry} />
    </FormSheet>
  );
}

export function LogActualButton() {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // A record keeps its prediction for good, so it must not be made without cloud data.
  const hasForecast = useAppStore(selectCloudForecast) !== null;
  return (
    <>
      {!hasForecast && <FootnoteText align="center">{t('solar.log.needsForecast')}</FootnoteText>}
      <ActionButton
        isDisabled={!hasForecast}
        icon={PlusIcon}
        label={t('solar.log.title')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <LogActualSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
