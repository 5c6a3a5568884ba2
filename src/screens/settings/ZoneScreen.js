import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FootnoteText } from '../../components/common/AppText.js';
import { SubmitButton } from '../../components/forms/SubmitButton.js';
import { EditorLayout } from '../../components/layout/EditorLayout.js';
import { ZonePicker } from '../../components/zones/ZonePicker.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { useEditor } from '../../hooks/useEditor.js';
import { selectCurrentTariff } from '../../store/selectors/priceSelectors.js';

export function ZoneScreen() {
  const { t } = useTranslation();
  const zoneCode = useAppStore((state) => state.zoneCode);
  const tariff = useAppStore(selectCurrentTariff);
  const changeZone = useAppStore((state) => state.changeZone);
  const editor = useEditor({ zoneCode });
  const { value, onChange } = useController({
    name: 'zoneCode',
    control: editor.form.control,
  }).field;

  async function saveZone(values) {
    await changeZone(values.zoneCode);
    editor.closeEditor();
  }

  return (
    <EditorLayout
      editor={editor}
      title={t('zone.title')}
      footer={<SubmitButton label={t('common.save')} onSubmit={saveZone} />}
    >
      <ZonePicker selectedCode={value} onSelect={onChange} />
      {tariff && <FootnoteText>{t('zone.tariffNote')}</FootnoteText>}
    </EditorLayout>
  );
}
