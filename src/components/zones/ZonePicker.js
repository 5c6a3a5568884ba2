import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { COUNTRY_CODES, listCountryZones } from '../../domain/zones.js';
import { colors, radii, sizes, spacing } from '../../theme/theme.js';
import { CaptionText, FittedText } from '../common/AppText.js';
import { FlexItem, Row } from '../common/flex.js';
import { ListGroup } from '../common/ListGroup.js';
import { ListRow } from '../common/ListRow.js';
import { PressableArea } from '../common/PressableArea.js';
import { CheckIcon, ChevronDownIcon, ChevronUpIcon } from '../icons.js';

const CodeSquare = styled.View`
  width: 36px;
  height: 30px;
  align-items: center;
  justify-content: center;
  border-radius: ${spacing.small}px;
  background-color: ${colors.raised};
`;

const RadioMark = styled.View`
  width: 22px;
  height: 22px;
  align-items: center;
  justify-content: center;
  border: ${sizes.border}px solid
    ${({ $isSelected }) => ($isSelected ? colors.accent : colors.muted)};
  border-radius: ${radii.round}px;
  background-color: ${({ $isSelected }) => ($isSelected ? colors.accent : colors.surface)};
`;

const SubZoneList = styled.View`
  padding-left: 48px;
`;

function CodedRow({ countryCode, isSelected, ...rowProps }) {
  return (
    <Row>
      {countryCode && (
        <CodeSquare aria-hidden>
          <FittedText variant="tag" color={isSelected ? colors.accent : colors.secondary}>
            {countryCode}
          </FittedText>
        </CodeSquare>
      )}
      <FlexItem>
        <ListRow {...rowProps} />
      </FlexItem>
    </Row>
  );
}

function ZoneOption({ zone, selectedCode, onSelect, ...rowProps }) {
  const isSelected = zone.code === selectedCode;
  return (
    <PressableArea role="radio" aria-checked={isSelected} onPress={() => onSelect(zone.code)}>
      <CodedRow isSelected={isSelected} {...rowProps}>
        <RadioMark $isSelected={isSelected}>
          {isSelected && (
            <CheckIcon color={colors.background} size={sizes.smallIcon} strokeWidth={3} />
          )}
        </RadioMark>
      </CodedRow>
    </PressableArea>
  );
}

function CountryOption({ countryCode, ...selectionProps }) {
  const { t } = useTranslation();
  const zones = listCountryZones(countryCode);
  const isSelected = zones.some((zone) => zone.code === selectionProps.selectedCode);
  const [isExpanded, setIsExpanded] = useState(isSelected);
  const title = t(`countries.${countryCode}`);
  if (zones.length === 1)
    return (
      <ZoneOption zone={zones[0]} countryCode={countryCode} title={title} {...selectionProps} />
    );

  const ExpansionIcon = isExpanded ? ChevronUpIcon : ChevronDownIcon;
  return (
    <>
      <PressableArea aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <CodedRow countryCode={countryCode} isSelected={isSelected} title={title}>
          <CaptionText>{t('zone.count', { zoneCount: zones.length })}</CaptionText>
          <ExpansionIcon color={colors.muted} size={sizes.icon} />
        </CodedRow>
      </PressableArea>
      {isExpanded && (
        <SubZoneList>
          {zones.map((zone) => (
            <ZoneOption
              key={zone.code}
              zone={zone}
              title={t(`zones.${zone.shortName}.name`)}
              detail={t(`zones.${zone.shortName}.regions`)}
              {...selectionProps}
            />
          ))}
        </SubZoneList>
      )}
    </>
  );
}

export function ZonePicker({ selectedCode, onSelect }) {
  const { t } = useTranslation();
  return (
    <ListGroup role="radiogroup" aria-label={t('zone.title')}>
      {COUNTRY_CODES.map((countryCode) => (
        <CountryOption
          key={countryCode}
          countryCode={countryCode}
          selectedCode={selectedCode}
          onSelect={onSelect}
        />
      ))}
    </ListGroup>
  );
}
