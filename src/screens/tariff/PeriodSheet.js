import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { FootnoteText } from '../../components/common/AppText.js';
import { TextButton } from '../../components/common/buttons.js';
import { WrappingRow } from '../../components/common/flex.js';
import { FieldFrame } from '../../components/forms/FieldFrame.js';
import { FieldPair } from '../../components/forms/FieldPair.js';
import { OptionChip } from '../../components/forms/options.js';
import { TimeField } from '../../components/forms/TimeField.js';
import { FormSheet } from '../../components/overlays/FormSheet.js';
import { findOverlappingPeriod } from '../../domain/tariffs/periods.js';
import { MONDAY_TO_FRIDAY, SATURDAY, SUNDAY } from '../../domain/time/calendar.js';
import { formatPeriod, formatRateName } from '../../i18n/tariffText.js';
import { formatWeekday } from '../../i18n/timeText.js';
import { spacing, statusColors } from '../../theme/theme.js';

const REVALIDATE_DAYS = { deps: 'days' };
// Where seven chips do not fit on one line, the weekend wraps as a group.
const WEEKDAY_GROUPS = [MONDAY_TO_FRIDAY, [SATURDAY, SUNDAY]];

const ChipGroup = styled.View`
  flex-direction: row;
  flex-grow: ${({ $chipCount }) => $chipCount};
  gap: ${spacing.tight}px;
`;

function WeekdaysField({ otherPeriods }) {
  const { t } = useTranslation();

  function validatePeriod(days, period) {
    if (days.length === 0) return t('tariff.period.noDays');
    const otherPeriod = findOverlappingPeriod(period, otherPeriods);
    if (!otherPeriod) return true;
    return t('tariff.period.overlap', {
      first: formatPeriod(period),
      second: formatPeriod(otherPeriod),
    });
  }

  const { field, fieldState } = useController({
    name: 'days',
    rules: { validate: validatePeriod },
  });
  const { value: selectedDays, onChange } = field;

  function toggleWeekday(weekday) {
    const otherDays = selectedDays.filter((day) => day !== weekday);
    onChange(selectedDays.includes(weekday) ? otherDays : [...otherDays, weekday]);
  }

  return (
    <FieldFrame label={t('tariff.period.days')} error={fieldState.error}>
      <WrappingRow $gap={spacing.tight}>
        {WEEKDAY_GROUPS.map((weekdays) => (
          <ChipGroup key={weekdays[0]} $chipCount={weekdays.length}>
            {weekdays.map((weekday) => (
              <OptionChip
                key={weekday}
                role="checkbox"
                label={formatWeekday(weekday)}
                isSelected={selectedDays.includes(weekday)}
                onPress={() => toggleWeekday(weekday)}
              />
            ))}
          </ChipGroup>
        ))}
      </WrappingRow>
    </FieldFrame>
  );
}

/** Edits `period`, which belongs at `index` of `periods`, and passes the new list to `onChange`. */
export function PeriodSheet({ period, index, periods, onChange, onClose }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: period });
  const earlierPeriods = periods.slice(0, index);
  const laterPeriods = periods.slice(index + 1);
  const otherPeriods = [...earlierPeriods, ...laterPeriods];

  function removePeriod() {
    onChange(otherPeriods);
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title={formatRateName(period.rateId)}
      submitLabel={t('common.done')}
      onSubmit={(editedPeriod) => onChange([...earlierPeriods, editedPeriod, ...laterPeriods])}
      onClose={onClose}
      secondaryButton={
        index < periods.length && (
          <TextButton
            label={t('tariff.period.remove')}
            color={statusColors.error}
            onPress={removePeriod}
          />
        )
      }
    >
      <FieldPair>
        <TimeField name="startMinute" label={t('tariff.period.start')} rules={REVALIDATE_DAYS} />
        <TimeField name="endMinute" label={t('tariff.period.end')} rules={REVALIDATE_DAYS} />
      </FieldPair>
      <WeekdaysField otherPeriods={otherPeriods} />
      <FootnoteText>{t('tariff.period.hint')}</FootnoteText>
    </FormSheet>
  );
}
