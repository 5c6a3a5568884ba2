import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { FittedText, FootnoteText } from '../../components/common/AppText.js';
import { FlexItem, Row } from '../../components/common/flex.js';
import { ListGroup } from '../../components/common/ListGroup.js';
import { Meter } from '../../components/common/Meter.js';
import { SectionCaption } from '../../components/common/SectionCaption.js';
import { CloudIcon, CloudSunIcon, SunIcon } from '../../components/icons.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { createValueScale } from '../../domain/charts/valueScale.js';
import { getWeekday } from '../../domain/time/calendar.js';
import { formatEnergy } from '../../i18n/numberText.js';
import { formatWeekday } from '../../i18n/timeText.js';
import { selectSolarDays } from '../../store/selectors/solarSelectors.js';
import { colors, sizes, spacing } from '../../theme/theme.js';

const MAX_SUNNY_CLOUD_PCT = 30;
const MAX_PARTLY_CLOUDY_PCT = 70;

const DayFrame = styled(Row)`
  min-height: ${sizes.touchTarget}px;
`;

const Cell = styled.View`
  width: ${({ $width }) => $width}px;
`;

function WeatherIcon({ cloudPct }) {
  if (cloudPct <= MAX_SUNNY_CLOUD_PCT) return <SunIcon color={colors.solar} size={sizes.icon} />;
  if (cloudPct <= MAX_PARTLY_CLOUDY_PCT)
    return <CloudSunIcon color={colors.solar} size={sizes.icon} />;
  return <CloudIcon color={colors.secondary} size={sizes.icon} />;
}

function DayRow({ day, name, scale }) {
  const { t } = useTranslation();
  return (
    <DayFrame accessible $gap={spacing.tight}>
      <Cell $width={52}>
        <FittedText variant="label">{name}</FittedText>
      </Cell>
      <Cell $width={46}>
        {day.isTypical ? (
          <FittedText variant="footnote" color={colors.muted}>
            {t('solar.typical')}
          </FittedText>
        ) : (
          <WeatherIcon cloudPct={day.cloudPct} />
        )}
      </Cell>
      <FlexItem>
        <Meter endFraction={scale(day.totalKwh)} color={colors.solar} isDimmed={day.isTypical} />
      </FlexItem>
      <Cell $width={76}>
        <FittedText variant="figure" align="right">
          {formatEnergy(day.totalKwh)} <FootnoteText>{t('units.kwh')}</FootnoteText>
        </FittedText>
      </Cell>
    </DayFrame>
  );
}

export function SolarWeekList() {
  const { t } = useTranslation();
  const solarDays = useAppStore(selectSolarDays);
  const scale = createValueScale(
    solarDays.map((day) => day.totalKwh),
    [0, 1],
  );

  return (
    <>
      <SectionCaption title={t('solar.week')} />
      <ListGroup>
        {solarDays.map((day, index) => (
          <DayRow
            key={day.epochDay}
            day={day}
            name={index === 0 ? t('time.title.today') : formatWeekday(getWeekday(day.epochDay))}
            scale={scale}
          />
        ))}
      </ListGroup>
    </>
  );
}
