import { useTranslation } from 'react-i18next';
import { WrappingRow } from '../../components/common/flex.js';
import { FieldFrame } from '../../components/forms/FieldFrame.js';
import { OptionChip } from '../../components/forms/options.js';
import { listTemplates } from '../../domain/tariffs/templates.js';
import { formatPeriod } from '../../i18n/tariffText.js';
import { spacing } from '../../theme/theme.js';

function hasSameTimes(firstPeriods, secondPeriods) {
  return firstPeriods.map(formatPeriod).join() === secondPeriods.map(formatPeriod).join();
}

/** A country's only template is offered just while there are no `periods`. */
export function TemplatePicker({ countryCode, periods, onSelect }) {
  const { t } = useTranslation();
  const templates = listTemplates(countryCode);
  if (templates.length === 1 && periods.length > 0) return null;

  return (
    <FieldFrame label={t('tariff.template')}>
      <WrappingRow role="radiogroup" $gap={spacing.small}>
        {templates.map((template) => (
          <OptionChip
            key={template.id}
            role="radio"
            label={t(`tariff.templates.${template.id}`)}
            isSelected={hasSameTimes(template.periods, periods)}
            onPress={() => onSelect(template)}
          />
        ))}
      </WrappingRow>
    </FieldFrame>
  );
}
