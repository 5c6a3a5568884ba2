import { useTranslation } from 'react-i18next';
import { BrandHeading } from '../../components/common/BrandHeading.js';
import { ListGroup } from '../../components/common/ListGroup.js';
import { ListRow } from '../../components/common/ListRow.js';
import { DatabaseIcon, InfoIcon, ScaleIcon } from '../../components/icons.js';
import { StackLayout } from '../../components/layout/StackLayout.js';
import { APP_VERSION } from '../../config/appVersion.js';
import { PrivacyNote } from './PrivacyNote.js';

const ICON_BY_TOPIC = { source: DatabaseIcon, independence: ScaleIcon, credits: InfoIcon };

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <StackLayout title={t('about.title')}>
      <BrandHeading
        title={t('common.appName')}
        detail={t('about.version', { version: APP_VERSION })}
      />
      <ListGroup>
        {Object.entries(ICON_BY_TOPIC).map(([topic, icon]) => (
          <ListRow
            key={topic}
            icon={icon}
            title={t(`about.${topic}.title`)}
            detail={t(`about.${topic}.detail`)}
          />
        ))}
      </ListGroup>
      <PrivacyNote />
    </StackLayout>
  );
}
