import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Farm } from '@/api/records';
import { SaveButton } from '@/components/forms/save-button';
import { TextField } from '@/components/forms/text-field';
import { goBack } from '@/components/page/go-back';
import { MissingRecordPage } from '@/components/page/missing-record';
import { Page } from '@/components/page/page';
import { PageForm } from '@/components/page/page-form';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { selectFarmById } from '@/store/selectors/farms';
import { FarmInputs, useFarmForm } from './farm-form';
import { useFarmsTab } from './use-farms-tab';

export function FarmEditorScreen() {
  const { farmId } = useLocalSearchParams<{ farmId?: string }>();
  const farm = useScreenSelector((state) => selectFarmById(state, farmId));
  return farmId && !farm ? <MissingRecordPage /> : <FarmEditor farm={farm} />;
}

function FarmEditor({ farm }: { farm?: Farm }) {
  const { t } = useTranslation();
  const { closeToFarmsTab } = useFarmsTab();
  const openFarmDetail = (farmId: string) => closeToFarmsTab(`/farm/${farmId}`);
  const { control, saveButtonProps } = useFarmForm(farm, farm ? goBack : openFarmDetail);
  return (
    <Page
      title={farm ? t('farms.editor.editTitle') : t('farms.editor.newTitle')}
      subtitle={farm?.name ?? t('farms.editor.newSubtitle')}
    >
      <PageForm footer={<SaveButton {...saveButtonProps} />}>
        <FarmInputs control={control} />
        <TextField
          control={control}
          name="notes"
          label={t('farms.editor.notes')}
          placeholder={t('common.optional')}
          multiline
        />
      </PageForm>
    </Page>
  );
}
