import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Crop } from '@/api/records';
import type { FormFieldProps } from '@/components/forms/form-field-props';
import { SelectField } from '@/components/forms/select';
import { TextField } from '@/components/forms/text-field';
import { CROPS } from '@/domain/crop';

type BoundFieldProps<Values extends FieldValues, Output> = Pick<FormFieldProps<Values, Output>, 'control' | 'name'>;

export function CropField<Values extends FieldValues, Output>(
  props: BoundFieldProps<Values, Output> & { onChange?: (crop: Crop) => void },
) {
  const { t } = useTranslation();
  const options = CROPS.map((crop) => ({ value: crop, label: t(`terms.crops.${crop}`) }));
  return <SelectField {...props} label={t('common.crop.label')} options={options} />;
}

/** Names the crop when CropField holds `other`. */
export function CropLabelField<Values extends FieldValues, Output>(props: BoundFieldProps<Values, Output>) {
  const { t } = useTranslation();
  return (
    <TextField {...props} label={t('common.crop.otherName')} placeholder={t('common.crop.otherNamePlaceholder')} />
  );
}
