import { useState } from 'react';
import { useTranslation } from 'react-i18next';

/** Limits `items` to `collapsedCount`. `toggleAction` is a SectionHeader action, present when there are more. */
export function useCollapsedList<Item>(items: Item[], collapsedCount: number) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const toggleAction = {
    label: isExpanded ? t('dashboard.showFewer') : t('dashboard.showAll', { itemCount: items.length }),
    onPress: () => setIsExpanded(!isExpanded),
  };
  return {
    visibleItems: isExpanded ? items : items.slice(0, collapsedCount),
    toggleAction: items.length > collapsedCount ? toggleAction : undefined,
  };
}
