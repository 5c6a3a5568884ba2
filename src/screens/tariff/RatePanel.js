import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { AppText } from '../../components/common/AppText.js';
import { FlexItem } from '../../components/common/flex.js';
import { Panel } from '../../components/common/Panel.js';
import { PressableArea } from '../../components/common/PressableArea.js';
import { PencilIcon, PlusIcon } from '../../components/icons.js';
import { formatPeriod, formatRateName } from '../../i18n/tariffText.js';
import { colors, sizes, spacing } from '../../theme/theme.js';
import { PriceField } from './PriceField.js';

const Frame = styled(Panel)`
  gap: ${spacing.hairline}px;
  padding: ${spacing.gap}px ${spacing.list}px ${spacing.hairline}px;
`;

const RowArea = styled(PressableArea)`
  min-height: ${sizes.touchTarget}px;
  flex-direction: row;
  align-items: center;
  padding: 0 ${spacing.hairline}px;
`;

function ActionRow({ text, color, icon: Icon, ...pressableProps }) {
  return (
    <RowArea {...pressableProps}>
      <FlexItem>
        <AppText color={color}>{text}</AppText>
      </FlexItem>
      <Icon color={colors.accent} size={sizes.icon} />
    </RowArea>
  );
}

/** One rate's price, and those of `periods` in which it applies. */
export function RatePanel({ rateId, tariffType, periods, onEditPeriod, onAddPeriod }) {
  const { t } = useTranslation();
  const rateName = formatRateName(rateId);
  const rateEntries = periods
    .map((period, index) => ({ period, index }))
    .filter(({ period }) => period.rateId === rateId);

  return (
    <Frame>
      {tariffType === 'spotIndexed' && <AppText variant="label">{rateName}</AppText>}
      <PriceField
        name={`schedules.${tariffType}.ratePrices.${rateId}`}
        label={tariffType === 'spotIndexed' ? t('tariff.periodMarkup') : rateName}
      />
      {rateEntries.map((entry) => (
        <ActionRow
          key={entry.index}
          icon={PencilIcon}
          text={formatPeriod(entry.period)}
          onPress={() => onEditPeriod(entry)}
        />
      ))}
      <ActionRow
        icon={PlusIcon}
        text={t('tariff.addTimes')}
        aria-label={t('tariff.addTimesTo', { rateName })}
        color={colors.accent}
        onPress={onAddPeriod}
      />
    </Frame>
  );
}
