import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppStore } from '../../contexts/StoreContext.js';
import { colors, statusColors } from '../../theme/theme.js';
import { BrandHeading } from '../common/BrandHeading.js';
import { ActionButton } from '../common/buttons.js';
import { Column } from '../common/flex.js';
import { ListRow } from '../common/ListRow.js';
import { Notice } from '../common/Notice.js';
import {
  BellIcon,
  CircleCheckIcon,
  LayoutGridIcon,
  PlugIcon,
  SunIcon,
  TrendingUpIcon,
} from '../icons.js';
import { BottomSheet } from '../overlays/BottomSheet.js';
import { PurchaseControls } from './PurchaseControls.js';

const FEATURES = [
  { key: 'devices', icon: PlugIcon, color: colors.accent },
  { key: 'solar', icon: SunIcon, color: colors.solar },
  { key: 'alerts', icon: BellIcon, color: colors.expensive },
  { key: 'statistics', icon: TrendingUpIcon, color: colors.cheap },
  { key: 'widgets', icon: LayoutGridIcon, color: colors.accent },
];

export function ProSheet() {
  const { t } = useTranslation();
  const isPro = useAppStore((state) => state.entitlement.isPro);
  const closeProSheet = useAppStore((state) => state.closeProSheet);

  const ownedControls = (
    <Column>
      <Notice
        isAnnounced
        icon={CircleCheckIcon}
        color={statusColors.success}
        title={t('pro.owned.title')}
        detail={t('pro.owned.detail')}
      />
      <ActionButton label={t('common.done')} onPress={closeProSheet} />
    </Column>
  );

  return (
    <BottomSheet onDismiss={closeProSheet} footer={isPro ? ownedControls : <PurchaseControls />}>
      <BrandHeading title={t('pro.title')} detail={t('pro.tagline')} />
      <View>
        {FEATURES.map(({ key, icon, color }) => (
          <ListRow
            key={key}
            icon={icon}
            color={color}
            title={t(`pro.features.${key}.title`)}
            detail={t(`pro.features.${key}.detail`)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
