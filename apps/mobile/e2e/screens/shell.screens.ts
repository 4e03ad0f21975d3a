import { FARM_ID } from '@/test/factories';
import { buildSampleRecords } from '@/test/sample-records';
import { fillInput, openDropdown, pressButton } from '../support/actions';
import { captureScreens } from '../support/capture-screens';

const records = buildSampleRecords();
const formPath = `/field-editor?farmId=${FARM_ID}`;

captureScreens([
  { name: 'shell-add', path: '/', records, prepare: (page, t) => pressButton(page, t('common.tabs.add')) },
  { name: 'shell-not-found', path: '/unknown-route', records },
  {
    name: 'shell-storage-error',
    path: '/',
    setUp: (page) =>
      page.addInitScript(() => {
        const { getItem } = Storage.prototype;
        Storage.prototype.getItem = function (key) {
          if (key === 'active-user-id') throw new Error('Read failed');
          return getItem.call(this, key);
        };
      }),
  },
  {
    name: 'shell-select-menu',
    path: '/plan-editor',
    records,
    openMenu: (page, t) => openDropdown(page, t('common.crop.label')),
  },
  {
    name: 'shell-form-errors',
    path: formPath,
    records,
    async prepare(page, t) {
      await fillInput(page, t('terms.figures.hectares'), '1,250');
      await pressButton(page, t('common.save'));
    },
  },
  {
    name: 'shell-discard-prompt',
    path: formPath,
    records,
    async prepare(page, t) {
      await fillInput(page, t('terms.figures.hectares'), '80');
      await pressButton(page, t('common.close'));
    },
  },
]);
