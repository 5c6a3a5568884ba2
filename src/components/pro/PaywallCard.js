import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../contexts/StoreContext.js';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen.js';
import { sizes, spacing, statusColors } from '../../theme/theme.js';
import { AppText, FootnoteText } from '../common/AppText.js';
import { ActionButton } from '../common/buttons.js';
import { Row } from '../common/flex.js';
import { StatePanel } from '../common/StatePanel.js';
import { CheckIcon, LockIcon } from '../icons.js';

/** Replaces the locked `feature`. `children` illustrate it, where there is room. */
export function PaywallCard({ feature, children }) {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  const openProSheet = useAppStore((state) => state.openProSheet);

  return (
    <StatePanel
      icon={LockIcon}
      title={t(`paywall.${feature}.title`)}
      detail={t(`paywall.${feature}.detail`)}
    >
      {!isNarrowScreen && children}
      {t(`paywall.${feature}.benefits`, { returnObjects: true }).map((benefit) => (
        <Row key={benefit} $gap={spacing.small}>
          <CheckIcon color={statusColors.success} size={sizes.icon} />
          <AppText>{benefit}</AppText>
        </Row>
      ))}
      <ActionButton label={t('paywall.buy')} onPress={openProSheet} />
      <FootnoteText align="center">{t('paywall.terms')}</FootnoteText>
    </StatePanel>
  );
}
