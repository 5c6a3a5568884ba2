import { range } from 'd3-array';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { AppText } from '../../components/common/AppText.js';
import { Column, FlexItem, Row } from '../../components/common/flex.js';
import { Logo } from '../../components/common/Logo.js';
import { ScreenFrame } from '../../components/layout/ScreenFrame.js';
import { BackButton } from '../../components/layout/StackLayout.js';
import { colors, radii, sizes, spacing } from '../../theme/theme.js';

const STEP_COUNT = 3;

const BrandBar = styled(Row)`
  height: 64px;
  padding: 0 ${spacing.screen}px;
`;

const StepMark = styled.View`
  width: 26px;
  height: 4px;
  border-radius: ${radii.round}px;
  background-color: ${({ $isReached }) => ($isReached ? colors.accent : colors.border)};
`;

export function StepLayout({ stepNumber, title, detail, footer, children }) {
  const { t } = useTranslation();
  const header = (
    <BrandBar>
      {stepNumber === 1 ? <Logo size={sizes.iconSquare} /> : <BackButton />}
      <FlexItem>
        <AppText variant="heading">{t('common.appName')}</AppText>
      </FlexItem>
      <Row
        accessible
        aria-label={t('onboarding.step', { stepNumber, stepCount: STEP_COUNT })}
        $gap={spacing.tight}
      >
        {range(STEP_COUNT).map((index) => (
          <StepMark key={index} $isReached={index < stepNumber} />
        ))}
      </Row>
    </BrandBar>
  );

  return (
    <ScreenFrame header={header} footer={footer}>
      <Column $gap={spacing.tight}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color={colors.secondary}>{detail}</AppText>
      </Column>
      {children}
    </ScreenFrame>
  );
}
