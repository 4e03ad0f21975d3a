import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Bug from 'lucide-react-native/icons/bug';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Fuel from 'lucide-react-native/icons/fuel';
import Mountain from 'lucide-react-native/icons/mountain';
import Package from 'lucide-react-native/icons/package';
import Sprout from 'lucide-react-native/icons/sprout';
import { useTranslation } from 'react-i18next';
import type { CostCategory } from '@/api/records';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { divide } from '@/domain/decimal';
import type { InputTotal } from '@/domain/input-prices';
import { getPricedPer } from '@/domain/pricing-unit';
import { describeUnitPrice, getUnitName, joinDetails } from '@/i18n/labels';
import { useFormatter } from '@/i18n/use-formatter';
import type { Tone } from '@/theme/colors';

const CATEGORY_TILES: Record<CostCategory, { icon: LucideIcon; tone: Tone }> = {
  seed: { icon: Sprout, tone: 'warning' },
  fertiliser: { icon: FlaskConical, tone: 'primary' },
  lime: { icon: Mountain, tone: 'neutral' },
  pestControl: { icon: Bug, tone: 'info' },
  fuel: { icon: Fuel, tone: 'error' },
  other: { icon: Package, tone: 'neutral' },
};

export function InputTotalRow({ total: { inputPrice, planCount, quantity, cost } }: { total: InputTotal }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatDecimal, formatRand } = formatter;
  const { id, name, category, unit, packSize, price } = inputPrice;
  const isUsed = planCount > 0;

  function describeQuantity(count: number): string {
    const quantityText = formatDecimal(count);
    if (unit === 'bag' || unit === 'unit')
      return t(`inputPrices.quantities.${unit}`, { count, quantity: quantityText });
    return `${quantityText} ${getUnitName(unit, t)}`;
  }

  /** In the unit that the input is bought in: "160 t", "24 000 l" or "128 × 60 000 kernels". */
  function describeOrderQuantity(): string {
    const packCount = divide(quantity, packSize).round(3).toNumber();
    if (getPricedPer(unit, packSize) === 'tonne') return `${formatDecimal(packCount)} ${t('terms.units.t')}`;
    return packSize === 1 ? describeQuantity(packCount) : `${formatDecimal(packCount)} × ${describeQuantity(packSize)}`;
  }

  return (
    <ListRow
      {...(isUsed && { value: formatRand(cost), valueCaption: describeOrderQuantity() })}
      testID="input-price-row"
      leading={<IconTile {...CATEGORY_TILES[category]} />}
      title={name}
      subtitle={joinDetails(
        describeUnitPrice({ unit, packSize, unitPrice: price }, t, formatter),
        isUsed ? t('plans.list.planCount', { count: planCount }) : t('inputPrices.unused'),
      )}
      onPress={() => router.navigate({ pathname: '/input-price-editor', params: { inputPriceId: id } })}
    />
  );
}
