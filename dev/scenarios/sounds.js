import { DAY_MS, HOUR_MS } from '../../src/constants/time';
import { buildAlarm } from '../sampleData/buildAlarm';
import { buildSound } from '../sampleData/buildSound';
import { seedStorage } from '../sampleData/seedStorage';

export const scenario = {
  description: 'Imported sounds: the default, one that two alarms use, and one without its file',
  setUp(adapters) {
    const now = adapters.clock.getTime();
    const piano = buildSound({ name: 'Morning piano', durationSec: 24 });
    const boarding = buildSound({ name: 'Boarding call', durationSec: 8 });
    const voiceMemo = buildSound({
      name: 'Voice memo from Zoë about the passports and the tickets 🎫',
      durationSec: 30,
    });
    const missing = buildSound({ name: 'Old ringtone' });

    adapters.soundFiles.controls.addFiles([piano, boarding, voiceMemo]);
    seedStorage(adapters, {
      sounds: [piano, boarding, voiceMemo, missing],
      settings: { defaultSoundId: piano.id },
      alarms: [
        buildAlarm({ title: 'Dentist', fireAt: now + 3 * HOUR_MS }),
        buildAlarm({ title: 'Flight to Lisbon', fireAt: now + DAY_MS, soundId: boarding.id }),
        buildAlarm({ title: 'Flight home', fireAt: now + 5 * DAY_MS, soundId: boarding.id }),
      ],
    });
  },
};
