import { sum } from 'd3-array';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectableBarChart } from '../../components/charts/BarChart.js';
import { FootnoteText } from '../../components/common/AppText.js';
import { IconButton } from '../../components/common/buttons.js';
import { Figure } from '../../components/common/figures.js';
import { Row } from '../../components/common/flex.js';
import { Panel } from '../../components/common/Panel.js';
import { MinusIcon, PlusIcon } from '../../components/icons.js';
import { adjustHourKwh } from '../../domain/consumption/profiles.js';
import { isWithinLimits, LIMITS } from '../../domain/input/limits.js';
import { formatDecimal } from '../../i18n/numberText.js';
import { formatClockHours } from '../../i18n/timeText.js';
import { chartHeights } from '../../theme/theme.js';
import { buildConsumptionChart } from './consumptionChart.js';

const STEP_KWH = 0.1;
const INITIAL_HOUR = 18;

export function HourAdjuster({ hourlyKwh, onChange }) {
  const { t } = useTranslation();
  const [hourOfDay, setHourOfDay] = useState(INITIAL_HOUR);
  const chart = useMemo(() => buildConsumptionChart(hourlyKwh), [hourlyKwh]);

  const hourText = formatClockHours(hourOfDay, hourOfDay + 1);
  const energyText = t('units.energy', { energy: formatDecimal(hourlyKwh[hourOfDay], 2) });
  const decreasedKwh = adjustHourKwh(hourlyKwh, hourOfDay, -STEP_KWH);
  const increasedKwh = adjustHourKwh(hourlyKwh, hourOfDay, STEP_KWH);
  const canDecrease =
    hourlyKwh[hourOfDay] > 0 && isWithinLimits(sum(decreasedKwh), LIMITS.dailyConsumptionKwh);

  return (
    <Panel>
      <Row>
        <Figure label={hourText} value={energyText} />
        <IconButton
          isTinted
          icon={MinusIcon}
          label={t('consumption.decrease')}
          isDisabled={!canDecrease}
          onPress={() => onChange(decreasedKwh)}
        />
        <IconButton
          isTinted
          icon={PlusIcon}
          label={t('consumption.increase')}
          onPress={() => onChange(increasedKwh)}
        />
      </Row>
      <SelectableBarChart
        chart={chart}
        height={chartHeights.small}
        label={t('consumption.adjust')}
        valueText={`${hourText}, ${energyText}`}
        selectedIndex={hourOfDay}
        onSelect={setHourOfDay}
      />
      <FootnoteText>{t('consumption.adjustHint')}</FootnoteText>
    </Panel>
  );
}
