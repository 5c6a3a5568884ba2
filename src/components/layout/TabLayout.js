import { RefreshControl } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { colors, spacing } from '../../theme/theme.js';
import { AppText, CaptionText } from '../common/AppText.js';
import { FlexItem, Row } from '../common/flex.js';
import { ScrollContent } from './ScrollContent.js';

const TitleRow = styled(Row)`
  margin-top: ${spacing.small}px;
`;

/** The layout of a tab: a large title, and pull to refresh if `onRefresh` is given. */
export function TabLayout({ title, subtitle, action, onRefresh, children }) {
  const insets = useSafeAreaInsets();
  const [runRefresh, isRefreshing] = useAsyncAction(onRefresh, 'errors.actionFailed');
  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={runRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raised}
    />
  );

  return (
    <FlexItem style={{ paddingTop: insets.top }}>
      <ScrollContent refreshControl={refreshControl}>
        <TitleRow>
          <FlexItem>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {subtitle && <CaptionText>{subtitle}</CaptionText>}
          </FlexItem>
          {action}
        </TitleRow>
        {children}
      </ScrollContent>
    </FlexItem>
  );
}
