import { buildContract, buildCropPlan, buildId, CONTRACT_ID, PLAN_ID } from '@/test/factories';
import { buildExtremeRecords, buildSampleRecords, SOYBEAN_PLAN_ID, SUNFLOWER_PLAN_ID } from '@/test/sample-records';
import { fillInput, pressButton } from '../support/actions';
import { captureScreens } from '../support/capture-screens';

const records = buildSampleRecords();
const flaggedRecords = {
  ...records,
  contract: [...records.contract, buildContract({ id: buildId(501), cropPlanId: null, tonnes: 1500, buyer: 'Senwes' })],
};
const listPath = '/market?view=contracts';
const maizePath = `${listPath}&cropKey=maize-white`;

captureScreens([
  { name: 'contracts-all', path: listPath, records },
  { name: 'contracts-crop', path: maizePath, records },
  { name: 'contracts-flagged', path: maizePath, records: flaggedRecords },
  {
    name: 'contracts-link',
    path: maizePath,
    records: flaggedRecords,
    prepare: (page, t) => pressButton(page, t('contracts.flags.unlinked')),
  },
  { name: 'contracts-extreme', path: listPath, records: buildExtremeRecords() },
  { name: 'contracts-empty', path: listPath, records: {} },
  { name: 'contracts-no-results', path: `${listPath}&cropKey=sunflower`, records },
  { name: 'contract-editor-new', path: '/contract-editor', records: {} },
  { name: 'contract-editor-edit', path: `/contract-editor?contractId=${CONTRACT_ID}`, records },
  {
    name: 'contract-editor-prompts',
    path: `/contract-editor?planId=${PLAN_ID}`,
    records: { ...records, cropPlan: [...records.cropPlan, buildCropPlan({ id: buildId(502), fieldName: 'Bult' })] },
    async prepare(page, t) {
      await fillInput(page, t('contracts.editor.reference'), 'wm-2701');
      await fillInput(page, t('terms.figures.tonnes'), '1500');
      await pressButton(page, t('common.save'));
    },
  },
  { name: 'plan-contracts', path: `/plan/${PLAN_ID}?tab=contracts`, records },
  { name: 'plan-contracts-share', path: `/plan/${SOYBEAN_PLAN_ID}?tab=contracts`, records: buildExtremeRecords() },
  { name: 'plan-contracts-empty', path: `/plan/${SUNFLOWER_PLAN_ID}?tab=contracts`, records },
]);
