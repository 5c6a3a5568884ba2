import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TimePickerModal } from 'react-native-paper-dates';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../../domain/time/units.js';
import { formatClockTime } from '../../i18n/timeText.js';
import { ClockIcon } from '../icons.js';
import { PickerField } from './PickerField.js';
import { PICKER_LOCALE } from './pickerLocale.js';

/** Edits the form field `name`, whose value is minutes after midnight. */
export function TimeField({ name, rules, label, hint }) {
  const { t } = useTranslation();
  const { field } = useController({ name, rules });
  const [isOpen, setIsOpen] = useState(false);

  function confirmTime({ hours, minutes }) {
    // The picker's keyboard mode accepts 24:00.
    field.onChange((hours * MINUTES_PER_HOUR + minutes) % MINUTES_PER_DAY);
    setIsOpen(false);
  }

  return (
    <>
      <PickerField
        label={label}
        hint={hint}
        valueText={formatClockTime(field.value)}
        icon={ClockIcon}
        onOpen={() => setIsOpen(true)}
      />
      {isOpen && (
        <TimePickerModal
          visible
          use24HourClock
          locale={PICKER_LOCALE}
          label={label}
          confirmLabel={t('common.ok')}
          cancelLabel={t('common.cancel')}
          hours={Math.floor(field.value / MINUTES_PER_HOUR)}
          minutes={field.value % MINUTES_PER_HOUR}
          onConfirm={confirmTime}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
