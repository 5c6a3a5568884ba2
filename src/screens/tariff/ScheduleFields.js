import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/common/buttons.js';
import { ToggleField } from '../../components/forms/ToggleField.js';
import { PlusIcon } from '../../components/icons.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { hasHolidayCalendar } from '../../domain/tariffs/holidays.js';
import { MONDAY_TO_SUNDAY } from '../../domain/time/calendar.js';
import { formatBaseRateName } from '../../i18n/tariffText.js';
import { selectZone } from '../../store/selectors/priceSelectors.js';
import { PeriodSheet } from './PeriodSheet.js';
import { PriceField } from './PriceField.js';
import { RatePanel } from './RatePanel.js';
import { createRateId, updateSchedule } from './tariffForm.js';
import { TemplatePicker } from './TemplatePicker.js';
import { WeekStrip } from './WeekStrip.js';

const NEW_PERIOD_TIMES = { days: MONDAY_TO_SUNDAY, startMinute: 12 * 60, endMinute: 14 * 60 };

/** Edits the periods of the selected tariff type, grouped by the rate that they share. */
export function ScheduleFields() {
  const { t } = useTranslation();
  const { countryCode } = useAppStore(selectZone);
  const { setValue } = useFormContext();
  const values = useWatch();
  // `{ period, index }`; the index of a new period is past the end of the list.
  const [edit, setEdit] = useState(null);

  const scheduleName = `schedules.${values.type}`;
  const { periods } = values.schedules[values.type];
  const rateIds = [...new Set(periods.map((period) => period.rateId))];

  function changeSchedule(changes) {
    setValue(scheduleName, updateSchedule(values, changes), { shouldDirty: true });
  }

  function addPeriod(rateId) {
    setEdit({ period: { rateId, ...NEW_PERIOD_TIMES }, index: periods.length });
  }

  return (
    <>
      <TemplatePicker countryCode={countryCode} periods={periods} onSelect={changeSchedule} />
      {values.type === 'timeOfUse' && (
        <PriceField
          name="energyCkWh"
          label={formatBaseRateName(periods)}
          hint={t('tariff.priceHint')}
        />
      )}
      {rateIds.map((rateId) => (
        <RatePanel
          key={rateId}
          rateId={rateId}
          tariffType={values.type}
          periods={periods}
          onEditPeriod={setEdit}
          onAddPeriod={() => addPeriod(rateId)}
        />
      ))}
      <ActionButton
        isSecondary
        icon={PlusIcon}
        label={t('tariff.addRate')}
        onPress={() => addPeriod(createRateId(periods))}
      />
      {periods.length > 0 && <WeekStrip periods={periods} rateIds={rateIds} />}
      {periods.length > 0 && hasHolidayCalendar(countryCode) && (
        <ToggleField
          name={`${scheduleName}.holidaysAsSunday`}
          label={t('tariff.holidays')}
          detail={t('tariff.holidaysDetail')}
        />
      )}
      {edit && (
        <PeriodSheet
          {...edit}
          periods={periods}
          onChange={(newPeriods) => changeSchedule({ periods: newPeriods })}
          onClose={() => setEdit(null)}
        />
      )}
    </>
  );
}
