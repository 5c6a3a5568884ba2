import { useTranslation } from 'react-i18next';
import { SectionCaption } from '../../components/common/SectionCaption.js';
import { DecimalField } from '../../components/forms/DecimalField.js';
import { FieldPair } from '../../components/forms/FieldPair.js';
import { SubmitButton } from '../../components/forms/SubmitButton.js';
import { EditorLayout } from '../../components/layout/EditorLayout.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { LIMITS } from '../../domain/input/limits.js';
import { parseDecimal } from '../../domain/input/parseDecimal.js';
import { useEditor } from '../../hooks/useEditor.js';
import { formatCompactNumber } from '../../i18n/numberText.js';
import { CompassField } from './CompassField.js';
import { LocationFields } from './LocationFields.js';

const NEW_SYSTEM = { peakKw: null, tiltDeg: 30, azimuthDeg: 180, lat: null, lon: null };

function convertFields(record, convertValue) {
  return Object.fromEntries(
    Object.keys(NEW_SYSTEM).map((field) => [field, convertValue(record[field])]),
  );
}

export function SolarSetupScreen() {
  const { t } = useTranslation();
  const solarSystem = useAppStore((state) => state.solarSystem);
  const saveSolarSystem = useAppStore((state) => state.saveSolarSystem);
  const editor = useEditor(convertFields(solarSystem ?? NEW_SYSTEM, formatCompactNumber));

  async function submitSystem(values) {
    await saveSolarSystem(convertFields(values, parseDecimal));
    editor.closeEditor();
  }

  return (
    <EditorLayout
      editor={editor}
      title={t('solar.setup.title')}
      footer={<SubmitButton label={t('solar.setup.save')} onSubmit={submitSystem} />}
    >
      <FieldPair>
        <DecimalField
          name="peakKw"
          label={t('solar.setup.peak')}
          hint={t('solar.setup.peakHint')}
          unit={t('units.kw')}
          limits={LIMITS.peakKw}
        />
        <DecimalField
          name="tiltDeg"
          label={t('solar.setup.tilt')}
          hint={t('solar.setup.tiltHint')}
          unit={t('units.degreeSign')}
          limits={LIMITS.tiltDeg}
        />
      </FieldPair>
      <SectionCaption title={t('solar.setup.direction')} />
      <CompassField />
      <DecimalField
        name="azimuthDeg"
        label={t('solar.setup.azimuth')}
        unit={t('units.degreeSign')}
        limits={LIMITS.azimuthDeg}
      />
      <SectionCaption title={t('solar.setup.location')} />
      <LocationFields />
    </EditorLayout>
  );
}
