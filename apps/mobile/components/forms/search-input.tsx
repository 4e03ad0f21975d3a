import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useAppTheme } from '@/theme/theme';
import { InputAction } from './input-action';
import { TextInput, type TextInputProps } from './text-input';

interface SearchInputProps extends Pick<TextInputProps, 'autoFocus' | 'maxLength'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchInput({ label, ...props }: SearchInputProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <TextInput
      {...props}
      role="searchbox"
      aria-label={label}
      placeholder={label}
      autoCorrect={false}
      returnKeyType="search"
      leading={<Search size={19} color={colors.onSurfaceVariant} />}
      trailing={
        props.value !== '' && (
          <InputAction icon={X} label={t('common.clearSearch')} onPress={() => props.onChangeText('')} />
        )
      }
    />
  );
}
