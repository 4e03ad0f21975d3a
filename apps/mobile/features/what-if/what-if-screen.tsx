import { router, Stack } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { Disclaimer } from '@/components/disclaimer';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { Page } from '@/components/page/page';
import { PageScrollView } from '@/components/page/page-content';
import { createWhatIfCalculator, NO_CHANGES, WHAT_IF_FACTORS } from '@/domain/what-if';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { joinDetails } from '@/i18n/labels';
import { selectPortfolioBySeason } from '@/store/selectors/portfolio';
import { selectActiveSeason } from '@/store/selectors/seasons';
import { ChangeSlider } from './change-slider';
import { WhatIfDetails, WhatIfProfitCard } from './what-if-results';

/** From iOS 26 a swipe anywhere navigates back, which competes with dragging a slider. */
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export function WhatIfScreen() {
  const { t } = useTranslation();
  const season = useScreenSelector(selectActiveSeason);
  const portfolio = useScreenSelector((state) => selectPortfolioBySeason(state, season?.id));
  const [changes, setChanges] = useState(NO_CHANGES);
  // With many plans, the calculation skips slider positions instead of queueing them.
  const deferredChanges = useDeferredValue(changes);
  const calculateWhatIf = useMemo(() => createWhatIfCalculator(portfolio), [portfolio]);
  const result = useMemo(() => calculateWhatIf(deferredChanges), [calculateWhatIf, deferredChanges]);

  if (!portfolio.profit) {
    return (
      <Page title={t('whatIf.title')} subtitle={season?.label}>
        <PageScrollView>
          <EmptyState
            icon={SlidersHorizontal}
            title={t('whatIf.empty.title')}
            message={t('whatIf.empty.message')}
            action={{ label: t('whatIf.empty.openPlans'), onPress: () => router.dismissTo('/plans?view=list') }}
          />
        </PageScrollView>
      </Page>
    );
  }

  return (
    <Page
      title={t('whatIf.title')}
      subtitle={joinDetails(season?.label, t('whatIf.notSaved'))}
      actions={<IconButton icon={RotateCcw} label={t('whatIf.reset')} onPress={() => setChanges(NO_CHANGES)} />}
    >
      <Stack.Screen options={SCREEN_OPTIONS} />
      <PageScrollView>
        <WhatIfProfitCard result={result} portfolio={portfolio} />
        <Card>
          {WHAT_IF_FACTORS.map((factor) => (
            <ChangeSlider
              key={factor}
              label={t(`whatIf.factors.${factor}`)}
              changePercent={changes[factor]}
              onChange={(changePercent) => setChanges((current) => ({ ...current, [factor]: changePercent }))}
            />
          ))}
        </Card>
        <WhatIfDetails result={result} portfolio={portfolio} />
        <Disclaimer />
      </PageScrollView>
    </Page>
  );
}
