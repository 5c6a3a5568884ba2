import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ListPanel } from '../../components/common/ListGroup.js';
import { LinkRow } from '../../components/common/ListRow.js';
import { SectionCaption } from '../../components/common/SectionCaption.js';
import { DateField } from '../../components/forms/DateField.js';
import { DecimalField } from '../../components/forms/DecimalField.js';
import { ChevronDownIcon } from '../../components/icons.js';
import { LIMITS } from '../../domain/input/limits.js';
import { colors, sizes } from '../../theme/theme.js';
import { ScheduleFields } from './ScheduleFields.js';

/** Starts expanded if an option is in use. It never collapses, so no field error can be hidden. */
export function AdvancedFields() {
  const { t } = useTranslation();
  const { type, spotFactor, schedules } = useWatch();
  const [isExpanded, setIsExpanded] = useState(
    spotFactor !== '1' || schedules.spotIndexed.periods.length > 0,
  );

  if (!isExpanded) {
    return (
      <ListPanel>
        <LinkRow
          title={t('tariff.advanced')}
          detail={t('tariff.advancedDetail', { context: type })}
          onPress={() => setIsExpanded(true)}
        >
          <ChevronDownIcon color={colors.muted} size={sizes.icon} />
        </LinkRow>
      </ListPanel>
    );
  }

  return (
    <>
      <SectionCaption title={t('tariff.advanced')} />
      <DateField
        name="validFromDay"
        label={t('tariff.validFrom')}
        hint={t('tariff.validFromHint')}
      />
      {type === 'spotIndexed' && (
        <>
          <DecimalField
            name="spotFactor"
            label={t('tariff.factor')}
            hint={t('tariff.factorHint')}
            limits={LIMITS.spotFactor}
          />
          <SectionCaption title={t('tariff.variableFees')} />
          <ScheduleFields />
        </>
      )}
    </>
  );
}
