import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../contexts/StoreContext.js';
import { selectIsPurchaseRunning } from '../../store/selectors/proSelectors.js';
import { colors, spacing, statusColors } from '../../theme/theme.js';
import { ActionButton, TextButton } from '../common/buttons.js';
import { Column } from '../common/flex.js';
import { Notice } from '../common/Notice.js';
import { CloudOffIcon, HourglassIcon, InfoIcon, TriangleAlertIcon } from '../icons.js';

const NOTICE_STYLE_BY_STATUS = {
  pending: { icon: HourglassIcon, color: statusColors.warning },
  unavailable: { icon: CloudOffIcon, color: statusColors.warning },
  cancelled: { icon: InfoIcon, color: colors.secondary },
  nothingToRestore: { icon: InfoIcon, color: colors.secondary },
  refused: { icon: TriangleAlertIcon, color: statusColors.error },
  failed: { icon: TriangleAlertIcon, color: statusColors.error },
  restoreFailed: { icon: TriangleAlertIcon, color: statusColors.error },
};

function BuyButton({ proPrice, purchaseStatus }) {
  const { t } = useTranslation();
  const buyPro = useAppStore((state) => state.buyPro);
  const loadProPrice = useAppStore((state) => state.loadProPrice);

  if (proPrice.status === 'loading') return <ActionButton isBusy label={t('pro.loadingPrice')} />;
  if (proPrice.status === 'unavailable')
    return <ActionButton label={t('common.tryAgain')} onPress={loadProPrice} />;
  if (purchaseStatus === 'buying') return <ActionButton isBusy label={t('pro.buying')} />;
  return (
    <ActionButton
      label={t('pro.buy', { price: proPrice.text })}
      onPress={buyPro}
      isDisabled={purchaseStatus === 'restoring'}
    />
  );
}

export function PurchaseControls() {
  const { t } = useTranslation();
  const proPrice = useAppStore((state) => state.proPrice);
  const purchaseStatus = useAppStore((state) => state.purchaseStatus);
  const isRunning = useAppStore(selectIsPurchaseRunning);
  const restorePro = useAppStore((state) => state.restorePro);
  const noticeStatus = [purchaseStatus, proPrice.status].find(
    (status) => status in NOTICE_STYLE_BY_STATUS,
  );

  return (
    <Column $gap={spacing.small}>
      {noticeStatus && (
        <Notice
          isAnnounced
          {...NOTICE_STYLE_BY_STATUS[noticeStatus]}
          title={t(`pro.status.${noticeStatus}.title`)}
          detail={t(`pro.status.${noticeStatus}.detail`)}
        />
      )}
      <BuyButton proPrice={proPrice} purchaseStatus={purchaseStatus} />
      <TextButton
        label={purchaseStatus === 'restoring' ? t('pro.restoring') : t('pro.restore')}
        onPress={restorePro}
        isDisabled={isRunning}
      />
    </Column>
  );
}
