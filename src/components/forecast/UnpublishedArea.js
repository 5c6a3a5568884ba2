import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useAppStore } from '../../contexts/StoreContext.js';
import { getPublicationMs } from '../../domain/prices/refreshPolicy.js';
import { formatTime } from '../../i18n/timeText.js';
import { selectCalendar } from '../../store/selectors/priceSelectors.js';
import { colors, radii, sizes, spacing } from '../../theme/theme.js';
import { getPlotX } from '../charts/plotArea.js';
import { FootnoteText } from '../common/AppText.js';

const Frame = styled.View`
  position: absolute;
  right: 0;
  justify-content: center;
  gap: ${spacing.tight}px;
  padding: ${spacing.tight}px;
  border: ${sizes.border}px dashed ${colors.border};
  border-radius: ${radii.icon}px;
`;

/** Fills tomorrow's half of the 48-hour chart while it has no prices. */
export function UnpublishedArea({ plot, midnightX }) {
  const { t } = useTranslation();
  const { zone, today } = useAppStore(selectCalendar);
  const publicationMs = getPublicationMs(today);
  // After a failed download, tomorrow's prices may well be published already.
  const isUnknown = useAppStore(
    (state) => state.priceFailureReason !== null && state.nowMs >= publicationMs,
  );
  const textKey = isUnknown ? 'charts.tomorrowNotLoaded' : 'charts.tomorrowNotPublished';
  const position = {
    left: getPlotX(plot, midnightX) + spacing.tight,
    top: plot.top,
    height: plot.bottom - plot.top,
  };

  return (
    <Frame style={position}>
      <FootnoteText color={colors.secondary} align="center">
        {t(`${textKey}.title`)}
      </FootnoteText>
      <FootnoteText align="center">
        {t(`${textKey}.detail`, { time: formatTime(publicationMs, zone) })}
      </FootnoteText>
    </Frame>
  );
}
