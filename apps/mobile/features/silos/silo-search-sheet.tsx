import Pencil from 'lucide-react-native/icons/pencil';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { limits } from '@/api/generated/limits';
import type { Silo } from '@/api/records';
import { SearchInput } from '@/components/forms/search-input';
import { Notice } from '@/components/notice';
import { ActionList, type MenuAction } from '@/components/overlays/action-menu';
import { BottomSheet } from '@/components/overlays/bottom-sheet';
import { getNameSortKey } from '@/domain/text';
import { getProvinceName } from '@/i18n/provinces';
import { toSiloReference, type SiloReference } from './silo-reference';

interface SiloSearchSheetProps {
  silos: readonly Silo[];
  onSelect: (reference: SiloReference) => void;
  onClose: () => void;
}

const MAX_RESULT_COUNT = 20;

export function SiloSearchSheet({ onClose, ...props }: SiloSearchSheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('common.silo.searchTitle')} isFullHeight onClose={onClose}>
      <SiloSearch {...props} />
    </BottomSheet>
  );
}

function SiloSearch({ silos, onSelect }: Omit<SiloSearchSheetProps, 'onClose'>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const typedName = query.trim();
  const queryKey = getNameSortKey(typedName);
  const matches = silos.filter(({ name }) => getNameSortKey(name).includes(queryKey));

  const actions = matches.slice(0, MAX_RESULT_COUNT).map(({ id, name, region }): MenuAction => ({
    label: name,
    description: getProvinceName(region, t),
    icon: Warehouse,
    tone: 'warning',
    onPress: () => onSelect(toSiloReference({ siloId: id })),
  }));
  if (typedName !== '' && !matches.some(({ name }) => getNameSortKey(name) === queryKey)) {
    actions.push({
      label: t('common.silo.useText', { name: typedName }),
      description: t('common.silo.useTextDescription'),
      icon: Pencil,
      onPress: () => onSelect(toSiloReference({ siloText: typedName })),
    });
  }

  return (
    <>
      <SearchInput
        autoFocus
        label={t('common.silo.search')}
        maxLength={limits.CropPlan.siloText.maxLength}
        value={query}
        onChangeText={setQuery}
      />
      {silos.length === 0 && <Notice tone="info" message={t('common.silo.emptyList')} />}
      <ActionList actions={actions} />
    </>
  );
}
