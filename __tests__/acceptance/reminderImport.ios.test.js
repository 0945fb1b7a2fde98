import { pressSave } from '../support/editorSteps';
import { pressAddAlarm, renderReminders } from '../support/importSteps';
import { readStoredRecords } from '../support/renderApp';
import { getButton, openTab } from '../support/screenSteps';

const LINK = 'https://example.org/clinic';
const DUE_DATE = '2027-01-11T10:00:00.000Z';

describe.each([
  ['url', { url: LINK }],
  ['notes', { notes: `Book at ${LINK}.` }],
])('a reminder with the link in its %s', (fieldName, fields) => {
  let app;

  beforeEach(async () => {
    const reminder = { id: 'clinic', title: 'Call the clinic', dueDate: DUE_DATE, ...fields };
    app = await renderReminders({ reminders: [reminder] });
    await pressAddAlarm('Call the clinic');
    await pressSave();
  });

  test('appears in the list for tomorrow at 10:00', async () => {
    await openTab('Alarms');

    expect(getButton(/^Call the clinic.*Tomorrow.*10:00 AM/)).toBeOnTheScreen();
  });

  test('is stored with that link', () => {
    expect(readStoredRecords(app.adapters).alarms).toMatchObject([
      { source: 'reminder', sourceId: 'clinic', fireAt: DUE_DATE, link: LINK },
    ]);
  });
});
