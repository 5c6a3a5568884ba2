import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../contexts/StoreContext.js';
import { selectCurrentTariff } from '../../store/selectors/priceSelectors.js';
import { colors } from '../../theme/theme.js';
import { LinkRow } from '../common/ListRow.js';
import { TintedPanel } from '../common/Notice.js';
import { ReceiptEuroIcon } from '../icons.js';

/** Renders only while there is no tariff. */
export function AddTariffLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tariff = useAppStore(selectCurrentTariff);
  if (tariff) return null;

  return (
    <TintedPanel $color={colors.accent}>
      <LinkRow
        icon={ReceiptEuroIcon}
        title={t('now.addTariff.title')}
        detail={t('now.addTariff.detail')}
        onPress={() => navigation.navigate('TariffEditor')}
      />
    </TintedPanel>
  );
}
