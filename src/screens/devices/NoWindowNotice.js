import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common/Notice.js';
import { HourglassIcon, InfoIcon } from '../../components/icons.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { describeShortfall } from '../../i18n/deviceText.js';
import { selectNowMs } from '../../store/selectors/priceSelectors.js';
import { colors } from '../../theme/theme.js';

/** Explains a plan whose suggestion is `infeasible` or `awaitingPrices`. */
export function NoWindowNotice({ plan }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nowMs = useAppStore(selectNowMs);

  if (plan.suggestion.status === 'awaitingPrices') {
    return (
      <Notice
        icon={HourglassIcon}
        color={colors.accent}
        title={t('devices.awaitingPrices.title')}
        detail={t('devices.awaitingPrices.detail')}
      />
    );
  }
  return (
    <Notice
      icon={InfoIcon}
      {...describeShortfall(plan, nowMs)}
      link={{
        label: t('common.edit'),
        onPress: () => navigation.navigate('DeviceEditor', { deviceId: plan.device.id }),
      }}
    />
  );
}
