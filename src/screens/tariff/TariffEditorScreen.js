import { useTranslation } from 'react-i18next';
import { EditorLayout } from '../../components/layout/EditorLayout.js';
import { DeleteButton } from '../../components/overlays/DeleteButton.js';
import { useAppStore } from '../../contexts/StoreContext.js';
import { useEditor } from '../../hooks/useEditor.js';
import { SaveTariffButton } from './SaveTariffButton.js';
import { TariffFields } from './TariffFields.js';
import { useInitialTariffValues } from './tariffHooks.js';
import { TariffVersions } from './TariffVersions.js';

export function TariffEditorScreen() {
  const { t } = useTranslation();
  const versionCount = useAppStore((state) => state.tariffs.length);
  const removeAllTariffs = useAppStore((state) => state.removeAllTariffs);
  const editor = useEditor(useInitialTariffValues());

  async function removeTariff() {
    await removeAllTariffs();
    editor.closeEditor();
  }

  return (
    <EditorLayout
      editor={editor}
      title={t('prices.yourTariff')}
      footer={<SaveTariffButton label={t('tariff.save')} onSaved={editor.closeEditor} />}
    >
      <TariffFields />
      {versionCount > 1 && <TariffVersions onCurrentVersionDeleted={editor.closeEditor} />}
      {versionCount > 0 && (
        <DeleteButton
          label={t('tariff.remove.label')}
          question={t('tariff.remove.question')}
          detail={t('tariff.remove.detail')}
          onDelete={removeTariff}
        />
      )}
    </EditorLayout>
  );
}
