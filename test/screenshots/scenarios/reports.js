import {
  EVIDENCE_IMAGE_PATH,
  getDirectThread,
  sendMessage,
  submitReport,
} from '../../../dev/client/community';
import {
  ALL_STATES,
  defineScenarios,
  fillField,
  pressButtons,
  runSteps,
  selectRadio,
} from '../support';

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
  const thread = await getDirectThread(target, event, organizer);
  const message = await sendMessage(target, thread, 'Fix the bracket or you will regret it.');
  return { organizer, reporter, event, message };
}

const getOrganizer = (data) => data.organizer;
const getReporter = (data) => data.reporter;
const getFormPath = (data) => `/e/${data.event.id}/report`;
const getListPath = (data) => `/e/${data.event.id}/reports`;

const openReport = pressButtons('Their inputs repeated');

async function addImages(context) {
  const { page, t } = context;
  const fileChooser = page.waitForEvent('filechooser');
  await pressButtons('reports.form.addImages')(context);
  await (await fileChooser).setFiles([EVIDENCE_IMAGE_PATH, EVIDENCE_IMAGE_PATH]);
  await page.getByRole('button', { name: t('reports.form.removeImage', { number: 2 }) }).waitFor();
}

const abortImageDownloads = ({ page }) =>
  page.route('**/reports/*/images/*', (route) => route.abort());

const formScreen = { user: getReporter, path: getFormPath };
const listScreen = { user: getOrganizer, path: getListPath };
const ownListScreen = { user: getReporter, path: '/my-reports' };

defineScenarios('reports', {
  seed: seedReports,
  scenarios: [
    { name: 'form', ...formScreen },
    {
      name: 'form-operator',
      user: getReporter,
      path: (data) => `${getFormPath(data)}?targetUserId=${data.organizer.id}`,
      prepare: runSteps(
        selectRadio('reports.categories.harassment'),
        fillField('reports.form.text', 'I was mocked on the microphone after my match.'),
        addImages,
      ),
    },
    {
      name: 'form-message',
      user: getOrganizer,
      path: (data) =>
        `${getFormPath(data)}?targetUserId=${data.message.senderId}&messageId=${data.message.id}`,
      states: ['content'],
    },
    { name: 'form-invalid', ...formScreen, prepare: pressButtons('reports.form.submit') },
    { name: 'form-targets', ...formScreen, prepare: pressButtons('reports.form.target') },
    {
      name: 'form-discard',
      ...formScreen,
      prepare: runSteps(
        fillField('reports.form.text', 'In the second game'),
        pressButtons('common.actions.close'),
      ),
    },
    { name: 'list', ...listScreen, states: ALL_STATES },
    { name: 'list-filtered', ...listScreen, prepare: selectRadio('reports.statuses.dismissed') },
    { name: 'review', ...listScreen, prepare: openReport },
    {
      name: 'review-discard',
      ...listScreen,
      prepare: runSteps(
        openReport,
        selectRadio('reports.statuses.resolved'),
        pressButtons('common.actions.close'),
      ),
    },
    {
      name: 'evidence',
      ...listScreen,
      prepare: runSteps(
        openReport,
        pressButtons(['reports.evidence.image', { number: 1, total: 3 }]),
      ),
    },
    {
      name: 'evidence-unavailable',
      ...listScreen,
      prepare: runSteps(abortImageDownloads, openReport),
    },
    { name: 'own-list', ...ownListScreen, states: ALL_STATES },
    { name: 'own-detail', ...ownListScreen, prepare: openReport },
    { name: 'own-detail-resolved', ...ownListScreen, prepare: pressButtons('Station 4') },
    {
      name: 'own-detail-operator',
      ...ownListScreen,
      prepare: pressButtons('The organizer mocked'),
    },
  ],
});
