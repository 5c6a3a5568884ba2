import { ListPanel } from '../../components/common/ListGroup.js';
import { ListRow } from '../../components/common/ListRow.js';
import { ClockIcon } from '../../components/icons.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { formatCheapWindowDetail, formatCheapWindowTitle } from '../../i18n/cheapWindowText.js';
import {
  selectCurrentTariff,
  selectNextCheapWindow,
  selectNowMs,
  selectZone,
} from '../../store/selectors/priceSelectors.js';
import { colors } from '../../theme/theme.js';

export function CheapWindowPanel() {
  const cheapWindow = useAppStore(selectNextCheapWindow);
  const tariff = useAppStore(selectCurrentTariff);
  const zone = useAppStore(selectZone);
  const nowMs = useAppStore(selectNowMs);

  return (
    <ListPanel>
      <ListRow
        isIconOptional
        icon={ClockIcon}
        color={cheapWindow ? colors.cheap : colors.secondary}
        title={formatCheapWindowTitle({ cheapWindow, zone, nowMs })}
        detail={formatCheapWindowDetail({ cheapWindow, tariff, zone, nowMs })}
      />
    </ListPanel>
  );
}
