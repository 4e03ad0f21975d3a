import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DropdownAction } from '@/components/forms/dropdown';
import { FieldLayout } from '@/components/forms/field-layout';
import type { FormFieldProps } from '@/components/forms/form-field-props';
import { PickerValue } from '@/components/forms/picker-value';
import { Select } from '@/components/forms/select';
import { Touchable } from '@/components/touchable';
import { getSiloKey } from '@/domain/pocket-price';
import { useAppSelector } from '@/store/hooks';
import { radius } from '@/theme/tokens';
import {
  getSiloName,
  hasSilo,
  selectSilos,
  selectUsedSilos,
  toSiloReference,
  type SiloReference,
} from './silo-reference';
import { SiloSearchSheet } from './silo-search-sheet';

interface SiloSelectProps {
  label: string;
  value: SiloReference;
  onChange: (value: SiloReference) => void;
  isOptional?: boolean;
  /** Opens the search at once, because iOS would show the menu behind a sheet. */
  isInSheet?: boolean;
  hint?: string;
  error?: string;
}

/** Lists the farmer's own silos first, then all others, with a search that also accepts a typed name. */
export function SiloSelect({ value, onChange, isOptional, isInSheet, ...props }: SiloSelectProps) {
  const { t } = useTranslation();
  const silos = useAppSelector(selectSilos);
  const usedSilos = useAppSelector(selectUsedSilos);
  const [isSearching, setIsSearching] = useState(false);

  const references = [value, ...usedSilos, ...silos.map(({ id }) => toSiloReference({ siloId: id }))];
  const referencesByKey = new Map(references.map((reference) => [getSiloKey(reference), reference]));
  const options = [...referencesByKey].flatMap(([key, reference]) => {
    const label = getSiloName(reference, silos);
    return label ? { value: key, label } : [];
  });

  const valueText = getSiloName(value, silos) ?? t('common.choose');

  const actions: DropdownAction[] = [
    { label: t('common.silo.search'), icon: Search, onPress: () => setIsSearching(true) },
  ];
  if (isOptional && hasSilo(value)) {
    actions.push({ label: t('common.silo.none'), icon: X, onPress: () => onChange(toSiloReference()) });
  }

  return (
    <>
      {isInSheet ? (
        <FieldLayout {...props}>
          <Touchable
            aria-label={`${props.label}: ${valueText}`}
            onPress={() => setIsSearching(true)}
            style={styles.input}
          >
            <PickerValue icon={Search} text={valueText} isPlaceholder={!hasSilo(value)} hasError={!!props.error} />
          </Touchable>
        </FieldLayout>
      ) : (
        <Select
          {...props}
          options={options}
          actions={actions}
          placeholder={isOptional ? t('common.optional') : undefined}
          value={getSiloKey(value)}
          onChange={(key) => onChange(toSiloReference(referencesByKey.get(key)))}
        />
      )}
      {isSearching && (
        <SiloSearchSheet
          silos={silos}
          onClose={() => setIsSearching(false)}
          onSelect={(reference) => {
            setIsSearching(false);
            onChange(reference);
          }}
        />
      )}
    </>
  );
}

/** A SiloSelect bound to a form field of `siloReferenceSchema`. */
export function SiloField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output> & Pick<SiloSelectProps, 'isOptional'>) {
  const { field, fieldState } = useController({ control, name });
  return <SiloSelect {...props} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />;
}

const styles = StyleSheet.create({
  input: { borderRadius: radius.input },
});
