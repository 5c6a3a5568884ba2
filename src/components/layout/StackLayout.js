import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { sizes, spacing } from '../../theme/theme.js';
import { AppText } from '../common/AppText.js';
import { IconButton } from '../common/buttons.js';
import { FlexItem, Row } from '../common/flex.js';
import { ChevronLeftIcon } from '../icons.js';
import { ScreenFrame } from './ScreenFrame.js';

const TitleBar = styled(Row)`
  padding: ${spacing.small}px 10px;
`;

const ActionSlot = styled.View`
  min-width: ${sizes.touchTarget}px;
`;

export function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <IconButton icon={ChevronLeftIcon} label={t('common.back')} onPress={navigation.goBack} />;
}

/** The layout of a pushed screen: back button, `title` and an optional `action`. */
export function StackLayout({ title, action, footer, children }) {
  const header = (
    <TitleBar>
      <BackButton />
      <FlexItem>
        <AppText role="heading" variant="heading" align="center" numberOfLines={1}>
          {title}
        </AppText>
      </FlexItem>
      <ActionSlot>{action}</ActionSlot>
    </TitleBar>
  );

  return (
    <ScreenFrame header={header} footer={footer}>
      {children}
    </ScreenFrame>
  );
}
