import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DatePickerModal } from 'react-native-paper-dates';
import { createEpochDay, getDateParts } from '../../domain/time/calendar.js';
import { formatDate } from '../../i18n/timeText.js';
import { CalendarIcon } from '../icons.js';
import { PickerField } from './PickerField.js';
import { PICKER_LOCALE } from './pickerLocale.js';

// The picker reads and returns dates in the phone's own time zone.
function convertToPickerDate(epochDay) {
  const { year, month, dayOfMonth } = getDateParts(epochDay);
  return new Date(year, month - 1, dayOfMonth);
}

function convertToEpochDay(date) {
  return createEpochDay(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

/** Edits the form field `name`, an epoch day, within the optional `dayRange`. */
export function DateField({ name, rules, label, hint, dayRange }) {
  const { t } = useTranslation();
  const { field } = useController({ name, rules });
  const [isOpen, setIsOpen] = useState(false);
  const validRange = dayRange && {
    startDate: convertToPickerDate(dayRange.firstDay),
    endDate: convertToPickerDate(dayRange.lastDay),
  };

  function confirmDate({ date }) {
    if (date) field.onChange(convertToEpochDay(date));
    setIsOpen(false);
  }

  return (
    <>
      <PickerField
        label={label}
        hint={hint}
        valueText={formatDate(field.value, 'withYear')}
        icon={CalendarIcon}
        onOpen={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePickerModal
          visible
          startWeekOnMonday
          mode="single"
          allowEditing={false}
          locale={PICKER_LOCALE}
          label={label}
          saveLabel={t('common.ok')}
          date={convertToPickerDate(field.value)}
          validRange={validRange}
          onConfirm={confirmDate}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
