import { EVIDENCE_IMAGE_PATH, submitReport } from '../../../dev/client/community';
import { defineScenarios } from '../support';

async function seedReports(factories) {
  const organizer = await factories.createUser({ displayName: 'Mika' });
  const reporter = await factories.createUser({ displayName: 'Ada' });
  const target = await factories.createUser({ displayName: 'Maximiliana Fontaine' });
  const event = await factories.createEvent(organizer, { autoApprove: true });
  await factories.applyToEvent(reporter, event);
  await factories.applyToEvent(target, event);

  await submitReport(reporter, event, {
    category: 'harassment',
    targetUserId: organizer.id,
    text: 'The organizer mocked me on the microphone after my match.',
  });
  const rulesReport = await submitReport(reporter, event, {
    category: 'rules',
    text: 'Station 4 was set to first to one instead of best of three, so two matches ended early.',
  });
  await organizer.api.patch(`/reports/${rulesReport.id}`, {
    status: 'resolved',
    organizerNote: 'Replayed both matches.',
  });
  await submitReport(reporter, event, { targetUserId: target.id, imageCount: 3 });
  return { organizer, reporter, event };
}

const getOrganizer = (data) => data.organizer;
const getReporter = (data) => data.reporter;
const getFormPath = (data) => `/e/${data.event.id}/report`;
const getListPath = (data) => `/e/${data.event.id}/reports`;

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

const openReport = ({ page }) => page.getByText(/^Their inputs repeated/).click();

async function fillForm({ page, t }) {
  await page.getByRole('radio', { name: t('reports.categories.harassment') }).click();
  await page.getByRole('textbox').fill('I was mocked on the microphone after my match.');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, t('reports.form.addImages'));
  await (await fileChooser).setFiles([EVIDENCE_IMAGE_PATH, EVIDENCE_IMAGE_PATH]);
  await page.getByRole('button', { name: t('reports.form.removeImage', { number: 2 }) }).waitFor();
}

const ALL_STATES = ['content', 'loading', 'empty', 'error', 'offline'];

defineScenarios('reports', {
  seed: seedReports,
  scenarios: [
    { name: 'form', user: getReporter, path: getFormPath },
    {
      name: 'form-operator',
      user: getReporter,
      path: (data) => `${getFormPath(data)}?targetUserId=${data.organizer.id}`,
      prepare: fillForm,
    },
    {
      name: 'form-invalid',
      user: getReporter,
      path: getFormPath,
      prepare: ({ page, t }) => pressButton(page, t('reports.form.submit')),
    },
    {
      name: 'form-targets',
      user: getReporter,
      path: getFormPath,
      prepare: ({ page, t }) => page.getByText(t('reports.form.noTarget')).click(),
    },
    {
      name: 'form-discard',
      user: getReporter,
      path: getFormPath,
      prepare: async ({ page, t }) => {
        await page.getByRole('textbox').fill('In the second game');
        await pressButton(page, t('common.actions.close'));
      },
    },
    { name: 'list', user: getOrganizer, path: getListPath, states: ALL_STATES },
    { name: 'review', user: getOrganizer, path: getListPath, prepare: openReport },
    {
      name: 'evidence',
      user: getOrganizer,
      path: getListPath,
      prepare: async ({ page, t }) => {
        await openReport({ page });
        await pressButton(page, t('reports.evidence.image', { number: 1, total: 3 }));
      },
    },
    { name: 'own-list', user: getReporter, path: '/my-reports', states: ALL_STATES },
    { name: 'own-detail', user: getReporter, path: '/my-reports', prepare: openReport },
  ],
});
