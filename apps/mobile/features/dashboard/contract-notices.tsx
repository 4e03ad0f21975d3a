import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/notice';
import type { CropPosition } from '@/domain/crop-position';
import type { Portfolio } from '@/domain/portfolio';
import { getCropName, getPlanName, joinDetails } from '@/i18n/labels';
import { useFormatter } from '@/i18n/use-formatter';

function openCropContracts({ cropKey }: CropPosition): void {
  router.navigate({ pathname: '/market', params: { view: 'contracts', cropKey } });
}

export function ContractNotices({ portfolio: { cropPositions, unlinkedTonnes } }: { portfolio: Portfolio }) {
  const { t } = useTranslation();
  const { formatTonnes } = useFormatter();
  return (
    <>
      {cropPositions.map((position) => (
        <OverMarketedNotice key={position.cropKey} position={position} />
      ))}
      {unlinkedTonnes.gt(0) && (
        <Notice
          tone="info"
          icon={Unlink}
          title={t('dashboard.contracts.unlinkedTitle', { tonnes: formatTonnes(unlinkedTonnes) })}
          message={t('dashboard.contracts.unlinkedMessage')}
          onPress={() => router.navigate('/market?view=contracts')}
        />
      )}
    </>
  );
}

/** At most one notice per crop: for the whole crop, or else for its first over-marketed plan. */
function OverMarketedNotice({ position }: { position: CropPosition }) {
  const { t } = useTranslation();
  const { formatTonnes } = useFormatter();

  function describeTonnes(figures: Pick<CropPosition, 'marketedTonnes' | 'productionTonnes'>): string {
    return t('dashboard.contracts.overMarketedMessage', {
      marketed: formatTonnes(figures.marketedTonnes),
      expected: formatTonnes(figures.productionTonnes),
    });
  }

  if (position.isOverMarketed) {
    const title = t('dashboard.contracts.overMarketedTitle', { name: getCropName(position, t) });
    return (
      <Notice
        tone="error"
        title={title}
        message={describeTonnes(position)}
        onPress={() => openCropContracts(position)}
      />
    );
  }

  const [summary, ...otherSummaries] = position.summaries.filter(({ expected }) => expected.hasShortfall);
  if (!summary) return null;
  return (
    <Notice
      tone="warning"
      title={t('dashboard.contracts.overMarketedTitle', { name: getPlanName(summary.plan, t) })}
      message={joinDetails(
        describeTonnes(summary.projection),
        otherSummaries.length > 0 && t('dashboard.contracts.morePlans', { count: otherSummaries.length }),
      )}
      onPress={() => router.navigate(`/plan/${summary.plan.id}?tab=contracts`)}
    />
  );
}
