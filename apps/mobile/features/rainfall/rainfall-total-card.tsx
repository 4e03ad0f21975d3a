import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Rainfall } from '@/api/records';
import { Amount } from '@/components/amount';
import { GradientCard } from '@/components/gradient-card';
import { Text } from '@/components/text';
import { parseCalendarDate } from '@/domain/calendar-date';
import { sumRainfall } from '@/domain/rainfall';
import { joinDetails } from '@/i18n/labels';
import { useFormatter } from '@/i18n/use-formatter';
import { useAppTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

/** `observations` are sorted newest first. */
export function RainfallTotalCard({ label, observations }: { label: string; observations: readonly Rainfall[] }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatDate, formatMillimetres } = useFormatter();
  const lastRainDate = observations.find(({ mm }) => mm > 0)?.date;
  const lastRainMm = sumRainfall(observations.filter(({ date }) => date === lastRainDate));

  function describeLastRain(date: string): string {
    if (isToday(parseCalendarDate(date))) return t('rainfall.lastRainToday');
    if (isYesterday(parseCalendarDate(date))) return t('rainfall.lastRainYesterday');
    return t('rainfall.lastRainOn', { date: formatDate(date) });
  }

  return (
    <GradientCard gradient="rainfall">
      <View style={styles.labelRow}>
        <CloudRain size={18} color={colors.onGradient} />
        <Text variant="label" color="onGradient">
          {label}
        </Text>
      </View>
      <Amount variant="display" color="onGradient" testID="rainfall-total">
        {formatMillimetres(sumRainfall(observations))}
      </Amount>
      <Text variant="bodySmall" color="onGradient">
        {lastRainDate
          ? joinDetails(describeLastRain(lastRainDate), formatMillimetres(lastRainMm))
          : t('rainfall.noRain')}
      </Text>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
