import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { AppText } from '../../components/common/AppText.js';
import { ActionButton } from '../../components/common/buttons.js';
import { FlexItem } from '../../components/common/flex.js';
import { PressableArea } from '../../components/common/PressableArea.js';
import {
  ArrowDownRightIcon,
  ArrowUpRightIcon,
  EqualIcon,
  InfoIcon,
} from '../../components/icons.js';
import { BottomSheet } from '../../components/overlays/BottomSheet.js';
import { PriceBreakdown } from '../../components/prices/PriceBreakdown.js';
import { computeDifference } from '../../domain/prices/difference.js';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen.js';
import { formatPrice } from '../../i18n/numberText.js';
import {
  applyOpacity,
  colors,
  differenceColors,
  opacities,
  radii,
  sizes,
  spacing,
} from '../../theme/theme.js';

const ICON_BY_DIRECTION = { above: ArrowUpRightIcon, below: ArrowDownRightIcon, equal: EqualIcon };

const TintedArea = styled(PressableArea)`
  min-height: ${sizes.touchTarget}px;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.small}px;
  padding: ${spacing.tight}px ${spacing.gap}px;
  border-radius: ${radii.input}px;
  background-color: ${({ $color }) => applyOpacity($color, opacities.tint)};
`;

/** Shows the difference from the market, and explains it when pressed. */
export function DifferenceButton({ price, tariff }) {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { differenceCkWh, direction } = computeDifference(price);
  const color = differenceColors[direction];
  const DirectionIcon = ICON_BY_DIRECTION[direction];
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      <TintedArea
        $color={color}
        accessibilityHint={t('now.explanation.title')}
        onPress={() => setIsSheetOpen(true)}
      >
        <DirectionIcon color={color} size={sizes.icon} />
        <FlexItem>
          <AppText variant={isNarrowScreen ? 'control' : 'label'} color={color}>
            {t(`now.difference.${direction}`, { amount: formatPrice(Math.abs(differenceCkWh)) })}
          </AppText>
        </FlexItem>
        <InfoIcon color={color} size={isNarrowScreen ? sizes.smallIcon : sizes.icon} />
      </TintedArea>
      {isSheetOpen && (
        <BottomSheet
          title={t('now.explanation.title')}
          onDismiss={closeSheet}
          footer={<ActionButton label={t('common.done')} onPress={closeSheet} />}
        >
          <AppText color={colors.secondary}>{t('now.explanation.detail')}</AppText>
          <PriceBreakdown tariff={tariff} price={price} />
        </BottomSheet>
      )}
    </>
  );
}
