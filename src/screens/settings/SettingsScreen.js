import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/common/ListGroup.js';
import { LinkRow } from '../../components/common/ListRow.js';
import { SectionCaption } from '../../components/common/SectionCaption.js';
import {
  BellIcon,
  InfoIcon,
  MapPinIcon,
  ReceiptEuroIcon,
  SparklesIcon,
  TrendingUpIcon,
} from '../../components/icons.js';
import { TabLayout } from '../../components/layout/TabLayout.js';
import { ProTag } from '../../components/pro/ProTag.js';
import { APP_VERSION } from '../../config/appVersion.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { summarizeTariff } from '../../i18n/tariffText.js';
import { formatClockTime } from '../../i18n/timeText.js';
import { formatZoneName } from '../../i18n/zoneText.js';
import { selectCurrentTariff, selectZone } from '../../store/selectors/priceSelectors.js';
import { selectIsUnlocked } from '../../store/selectors/proSelectors.js';
import { colors } from '../../theme/theme.js';
import { ConsumptionLink } from '../consumption/ConsumptionPanel.js';
import { PrivacyNote } from './PrivacyNote.js';

function useNotificationSummary() {
  const { t } = useTranslation();
  const permission = useAppStore((state) => state.notificationPermission);
  const { isEnabled, minuteOfDay } = useAppStore((state) => state.notificationRules.dailySummary);
  if (permission !== 'granted') return t('common.off');
  return isEnabled
    ? t('settings.summaryAt', { time: formatClockTime(minuteOfDay) })
    : t('settings.noSummary');
}

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const zone = useAppStore(selectZone);
  const tariff = useAppStore(selectCurrentTariff);
  const isPro = useAppStore((state) => state.entitlement.isPro);
  const hasStatistics = useAppStore((state) => selectIsUnlocked(state, 'statistics'));
  const openProSheet = useAppStore((state) => state.openProSheet);
  const notificationSummary = useNotificationSummary();

  return (
    <TabLayout title={t('settings.title')}>
      <SectionCaption title={t('settings.home')} />
      <ListGroup>
        <LinkRow
          icon={MapPinIcon}
          title={t('zone.title')}
          detail={formatZoneName(zone)}
          onPress={() => navigation.navigate('Zone')}
        />
        <LinkRow
          icon={ReceiptEuroIcon}
          title={t('settings.tariff')}
          detail={tariff ? summarizeTariff(tariff) : t('settings.noTariff')}
          onPress={() => navigation.navigate('TariffEditor')}
        />
        <ConsumptionLink />
      </ListGroup>

      <SectionCaption title={t('settings.app')} />
      <ListGroup>
        <LinkRow
          icon={BellIcon}
          color={colors.expensive}
          title={t('notifications.title')}
          detail={notificationSummary}
          onPress={() => navigation.navigate('NotificationRules')}
        />
        <LinkRow
          icon={TrendingUpIcon}
          color={colors.cheap}
          title={t('statistics.title')}
          detail={t('settings.statistics')}
          onPress={() => navigation.navigate('Statistics')}
        >
          {!hasStatistics && <ProTag />}
        </LinkRow>
        <LinkRow
          icon={SparklesIcon}
          color={colors.solar}
          title={t('pro.title')}
          detail={isPro ? t('settings.proOwned') : t('settings.proOffer')}
          onPress={openProSheet}
        />
        <LinkRow
          icon={InfoIcon}
          color={colors.secondary}
          title={t('about.title')}
          detail={t('about.version', { version: APP_VERSION })}
          onPress={() => navigation.navigate('About')}
        />
      </ListGroup>
      <PrivacyNote />
    </TabLayout>
  );
}
