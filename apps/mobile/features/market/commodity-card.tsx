import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import type { Season } from '@/api/records';
import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { CropTile } from '@/components/icon-tile';
import { Text } from '@/components/text';
import type { CommodityQuotes } from '@/domain/marketing';
import { findHarvestQuote } from '@/domain/quote';
import { useFormatter } from '@/i18n/use-formatter';
import { spacing } from '@/theme/tokens';
import { QuoteRow } from './quote-row';

/** A collapsed card shows this many of the nearest months, and the harvest month. */
const COLLAPSED_MONTH_COUNT = 3;

export function CommodityCard({ group, season }: { group: CommodityQuotes; season: Season | undefined }) {
  const { t } = useTranslation();
  const { formatMonth, formatRandPerTonne } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const { commodity, isPlanned, quotes } = group;

  const harvestQuote = season && isPlanned ? findHarvestQuote(quotes, commodity, season) : undefined;
  const collapsedQuotes = quotes.filter((quote, index) => index < COLLAPSED_MONTH_COUNT || quote === harvestQuote);
  const hiddenCount = quotes.length - collapsedQuotes.length;

  return (
    <Card testID="commodity-card" style={styles.card}>
      <View style={styles.header}>
        <CropTile crop={commodity} />
        <View style={styles.title}>
          <Text role="heading" variant="title">
            {t(`terms.crops.${commodity}`)}
          </Text>
          {isPlanned && <Badge label={t('market.quotes.planned')} />}
        </View>
      </View>
      {(isExpanded ? quotes : collapsedQuotes).map((quote, index) => (
        <Fragment key={quote.contractMonth}>
          {index > 0 && <Divider bold style={styles.divider} />}
          <QuoteRow
            quote={quote}
            title={formatMonth(quote.contractMonth)}
            value={formatRandPerTonne(quote.price)}
            valueCaption={quote === harvestQuote ? t('market.quotes.harvestMonth') : undefined}
            hasChevron
            onPress={() =>
              router.navigate({ pathname: '/pocket-price', params: { commodity, contractMonth: quote.contractMonth } })
            }
          />
        </Fragment>
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          icon={isExpanded ? ChevronUp : ChevronDown}
          label={isExpanded ? t('market.quotes.showFewer') : t('market.quotes.showMore', { count: hiddenCount })}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 0, paddingBottom: spacing.xs, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  divider: { marginHorizontal: spacing.lg },
});
