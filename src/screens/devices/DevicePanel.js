import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { WindowChart } from '../../components/charts/WindowChart.js';
import { AppText, FootnoteText } from '../../components/common/AppText.js';
import { SpreadRow } from '../../components/common/flex.js';
import { Chevron, ListRow } from '../../components/common/ListRow.js';
import { RowPanel } from '../../components/common/Panel.js';
import { PressableArea } from '../../components/common/PressableArea.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { summarizeSaving } from '../../domain/devices/savings.js';
import { getEpochDay } from '../../domain/time/zoneTime.js';
import { formatSaving, summarizeDevice } from '../../i18n/deviceText.js';
import { formatDayInSentence, formatTime } from '../../i18n/timeText.js';
import { selectCalendar, selectCurrentTariff } from '../../store/selectors/priceSelectors.js';
import { chartHeights, colors, savingColors, statusColors } from '../../theme/theme.js';
import { ICON_BY_DEVICE_KIND } from './deviceIcons.js';
import { NoWindowNotice } from './NoWindowNotice.js';

const TrailingColumn = styled.View`
  align-items: flex-end;
`;

function StartTime({ startMs }) {
  const { zone, today } = useAppStore(selectCalendar);
  return (
    <TrailingColumn>
      <AppText variant="value">{formatTime(startMs, zone)}</AppText>
      <FootnoteText>{formatDayInSentence(getEpochDay(startMs, zone), today)}</FootnoteText>
    </TrailingColumn>
  );
}

function WindowSummary({ suggestion, hasReminder }) {
  const { t } = useTranslation();
  const tariff = useAppStore(selectCurrentTariff);
  return (
    <>
      <WindowChart window={suggestion} height={chartHeights.strip} />
      <SpreadRow>
        <AppText variant="control" color={savingColors[summarizeSaving(suggestion).outcome]}>
          {formatSaving(suggestion, tariff)}
        </AppText>
        {suggestion.isProvisional && (
          <FootnoteText color={statusColors.warning}>{t('devices.provisional.title')}</FootnoteText>
        )}
        {hasReminder && (
          <FootnoteText color={colors.accent}>{t('devices.reminder.isSet')}</FootnoteText>
        )}
      </SpreadRow>
    </>
  );
}

export function DevicePanel({ plan }) {
  const navigation = useNavigation();
  const { device, suggestion, hasReminder } = plan;
  const isFound = suggestion.status === 'found';

  return (
    <RowPanel>
      <PressableArea onPress={() => navigation.navigate('DeviceDetail', { deviceId: device.id })}>
        <ListRow
          icon={ICON_BY_DEVICE_KIND[device.kind]}
          title={device.name}
          detail={summarizeDevice(device)}
        >
          {isFound ? <StartTime startMs={suggestion.startMs} /> : <Chevron />}
        </ListRow>
        {isFound && <WindowSummary suggestion={suggestion} hasReminder={hasReminder} />}
      </PressableArea>
      {!isFound && <NoWindowNotice plan={plan} />}
    </RowPanel>
  );
}
