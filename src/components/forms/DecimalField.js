import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isWithinLimits } from '../../domain/input/limits.js';
import { parseDecimal } from '../../domain/input/parseDecimal.js';
import { formatCompactNumber, MINUS_SIGN } from '../../i18n/numberText.js';
import { IconButton } from '../common/buttons.js';
import { DiffIcon } from '../icons.js';
import { TextField } from './TextField.js';

function invertSign(text) {
  const magnitude = text.replace(/^\s*[-−+]?/, '');
  return /^\s*[-−]/.test(text) ? magnitude : MINUS_SIGN + magnitude;
}

/** A number field whose form value is the typed text. `limits` is an entry of `LIMITS`. */
export function DecimalField({ name, limits, rules, ...fieldProps }) {
  const { t } = useTranslation();
  const { getValues, setValue } = useFormContext();

  function validateRange(text) {
    if (isWithinLimits(parseDecimal(text), limits)) return true;
    const range = { min: formatCompactNumber(limits.min), max: formatCompactNumber(limits.max) };
    return limits.isInteger ? t('forms.integerRange', range) : t('forms.decimalRange', range);
  }

  function toggleSign() {
    setValue(name, invertSign(getValues(name)), { shouldDirty: true });
  }

  return (
    <TextField
      name={name}
      rules={{ ...rules, validate: { range: validateRange, ...rules?.validate } }}
      inputMode={limits.isInteger ? 'numeric' : 'decimal'}
      {...fieldProps}
    >
      {/* The iOS decimal keypad has no minus key. */}
      {limits.min < 0 && (
        <IconButton
          icon={DiffIcon}
          label={t('forms.toggleSign', { label: fieldProps.label })}
          onPress={toggleSign}
        />
      )}
    </TextField>
  );
}
