import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common/Notice.js';
import { ShieldCheckIcon } from '../../components/icons.js';
import { statusColors } from '../../theme/theme.js';

export function PrivacyNote() {
  const { t } = useTranslation();
  return (
    <Notice
      icon={ShieldCheckIcon}
      color={statusColors.success}
      title={t('settings.privacy.title')}
      detail={t('settings.privacy.detail')}
    />
  );
}
