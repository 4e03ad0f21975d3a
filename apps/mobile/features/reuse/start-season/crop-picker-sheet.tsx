import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CropTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { BottomSheet } from '@/components/overlays/bottom-sheet';
import { getCropKey, isSameCrop, type CropIdentity } from '@/domain/crop';
import type { PlanSummary } from '@/domain/plan-summary';
import { buildPlanCopy } from '@/domain/season-copy';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { getCropName } from '@/i18n/labels';
import { useAppTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { describeBudgetSource } from './plan-copy-row';
import { selectKnownCrops } from './selectors';

interface CropPickerSheetProps {
  source: PlanSummary;
  seasonSummaries: readonly PlanSummary[];
  selectedCrop: CropIdentity;
  onSelect: (crop: CropIdentity) => void;
  onClose: () => void;
}

export function CropPickerSheet({ source, seasonSummaries, selectedCrop, onSelect, onClose }: CropPickerSheetProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const crops = useScreenSelector(selectKnownCrops);
  return (
    <BottomSheet
      title={source.plan.fieldName}
      subtitle={t('reuse.startSeason.previousCrop', { crop: getCropName(source.plan, t) })}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label={t('common.crop.label')} style={styles.rows}>
        {crops.map((crop) => (
          <ListRow
            key={getCropKey(crop)}
            role="radio"
            aria-checked={isSameCrop(crop, selectedCrop)}
            leading={<CropTile crop={crop.crop} />}
            title={getCropName(crop, t)}
            subtitle={describeBudgetSource(buildPlanCopy(source, crop, seasonSummaries), t)}
            trailing={isSameCrop(crop, selectedCrop) && <Check size={20} color={colors.primary} />}
            onPress={() => {
              onSelect(crop);
              onClose();
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.lg },
});
