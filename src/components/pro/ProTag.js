import { useTranslation } from 'react-i18next';
import { Tag } from '../common/Tag.js';
import { LockIcon } from '../icons.js';

export function ProTag() {
  const { t } = useTranslation();
  return <Tag icon={LockIcon} label={t('pro.tag')} />;
}
