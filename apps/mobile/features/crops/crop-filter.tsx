import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/components/chip';
import { getCropKey, type CropIdentity } from '@/domain/crop';
import { getCropName } from '@/i18n/labels';

export const ALL_CROPS = 'all';

interface CropFilterProps {
  crops: readonly CropIdentity[];
  /** A crop key, or ALL_CROPS. */
  value: string;
  onChange: (value: string) => void;
}

/** Renders nothing for fewer than two `crops`. */
export function CropFilter({ crops, ...props }: CropFilterProps) {
  const { t } = useTranslation();
  if (crops.length < 2) return null;
  const options = [
    { value: ALL_CROPS, label: t('common.all') },
    ...crops.map((crop) => ({ value: getCropKey(crop), label: getCropName(crop, t) })),
  ];
  return <ChipGroup {...props} isScrollable label={t('common.crop.label')} options={options} />;
}
