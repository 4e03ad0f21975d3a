import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppTheme } from '@/theme/theme';
import { ChipContent } from '../chip';
import { Dropdown, MultiSelectDropdown, type DropdownProps, type MultiSelectDropdownProps } from './dropdown';

interface SelectChipProps {
  label: string;
  maxWidth?: number;
}

function ChipAnchor({ label, isSelected, maxWidth = 180 }: SelectChipProps & { isSelected?: boolean }) {
  const { colors } = useAppTheme();
  const chevron = (
    <View>
      <ChevronDown size={16} color={isSelected ? colors.onPrimaryContainer : colors.onSurface} />
    </View>
  );
  return (
    <View style={{ maxWidth }}>
      <ChipContent label={label} isSelected={isSelected} trailing={chevron} />
    </View>
  );
}

/** A chip that shows one selected option and opens a menu of the others. */
export function SelectChip<Value extends string>({
  label,
  maxWidth,
  ...props
}: SelectChipProps & DropdownProps<Value>) {
  const text = props.options.find((option) => option.value === props.value)?.label ?? label;
  return (
    <Dropdown
      {...props}
      menuTitle={label}
      anchorLabel={`${label}: ${text}`}
      anchor={<ChipAnchor label={text} maxWidth={maxWidth} />}
    />
  );
}

/** A filter chip. No selected value means that the filter matches everything. */
export function MultiSelectChip({ label, maxWidth, ...props }: SelectChipProps & MultiSelectDropdownProps) {
  const { t } = useTranslation();
  const selectedLabels = props.options
    .filter(({ value }) => props.values.includes(value))
    .map((option) => option.label);
  const text = selectedLabels.length > 1 ? `${label} (${selectedLabels.length})` : (selectedLabels[0] ?? label);
  return (
    <MultiSelectDropdown
      {...props}
      menuTitle={label}
      anchorLabel={`${label}: ${selectedLabels.join(', ') || t('common.all')}`}
      anchor={<ChipAnchor label={text} isSelected={selectedLabels.length > 0} maxWidth={maxWidth} />}
    />
  );
}
