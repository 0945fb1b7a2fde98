import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '../../src/constants/limits';
import { createScenarioTimes } from '../sampleData/scenarioTimes';
import { seedAlarms, seedRingingAlarms } from '../sampleData/seedAlarms';

const repeatToLength = (text, length) => ''.padEnd(length, text);

const LONG_FIELDS = {
  title: repeatToLength(
    'Joint steering committee review of the international expansion budget. ',
    MAX_TITLE_LENGTH,
  ),
  notes: repeatToLength(
    'Read the appendix and bring the signed forms from every regional office. ',
    MAX_NOTES_LENGTH,
  ),
  location:
    'Royal Infirmary, Outpatient Building, Level 4, Donaudampfschifffahrtsgesellschaftssaal',
  passcode: 'Qx7pL2mN4Qx7pL2mN4Qx7pL2mN4Qx7pL',
  link: 'https://conference-registration.faculty-of-engineering.example.org/sessions/opening?seat=14',
};

export const scenario = {
  description: 'Titles, notes and links at their length limits. One such alarm rings.',
  platform: 'android',
  async setUp(adapters) {
    const { getTimeInDays, getTimeInMinutes } = createScenarioTimes(adapters);
    seedAlarms(adapters, [
      { ...LONG_FIELDS, fireAt: getTimeInMinutes(95), timeZone: 'America/Argentina/Buenos_Aires' },
      {
        title: repeatToLength('Donaudampfschifffahrtsgesellschaft', MAX_TITLE_LENGTH),
        fireAt: getTimeInDays(1, 22, 48),
        link: 'https://www.google.com/maps/search/?api=1&query=Royal%20Infirmary%2C%20Outpatient%20Building%2C%20Level%204',
      },
      { title: '東京本社との四半期レビュー会議 🎌', fireAt: getTimeInDays(1500, 10) },
    ]);
    await seedRingingAlarms(adapters, [{ ...LONG_FIELDS, fireAt: getTimeInMinutes(-1) }]);
  },
};
