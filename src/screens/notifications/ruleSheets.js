import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/common/SegmentedControl.js';
import { DecimalField } from '../../components/forms/DecimalField.js';
import { TimeField } from '../../components/forms/TimeField.js';
import { FormSheet } from '../../components/overlays/FormSheet.js';
import { LIMITS } from '../../domain/input/limits.js';
import { parseDecimal } from '../../domain/input/parseDecimal.js';
import { ALERT_DIRECTIONS } from '../../domain/notifications/rules.js';
import { formatCompactNumber } from '../../i18n/numberText.js';

export function DailySummarySheet({ rule, onSave, onClose }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { minuteOfDay: rule.minuteOfDay } });
  return (
    <FormSheet
      form={form}
      title={t('notifications.dailySummary.title')}
      onSubmit={onSave}
      onClose={onClose}
    >
      <TimeField
        name="minuteOfDay"
        label={t('notifications.dailySummary.time')}
        hint={t('notifications.dailySummary.hint')}
      />
    </FormSheet>
  );
}

export function PriceAlertSheet({ rule, onSave, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: {
      direction: rule.direction,
      threshold: formatCompactNumber(rule.thresholdCkWh),
    },
  });
  const { value, onChange } = useController({ name: 'direction', control: form.control }).field;

  return (
    <FormSheet
      form={form}
      title={t('notifications.priceAlert.title')}
      onSubmit={({ direction, threshold }) =>
        onSave({ direction, thresholdCkWh: parseDecimal(threshold) })
      }
      onClose={onClose}
    >
      <SegmentedControl
        values={ALERT_DIRECTIONS}
        selectedValue={value}
        formatLabel={(direction) => t(`notifications.priceAlert.directions.${direction}`)}
        onSelect={onChange}
      />
      <DecimalField
        name="threshold"
        label={t('prices.marketPrice')}
        hint={t('notifications.priceAlert.hint')}
        unit={t('units.centsPerKwh')}
        limits={LIMITS.alertThresholdCkWh}
      />
    </FormSheet>
  );
}
