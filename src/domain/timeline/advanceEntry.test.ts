import { advanceEntry } from './advanceEntry';
import {
  buildTestTimeline,
  createLampTimer,
  createLampTimeTrigger,
  FRIDAY_NOON,
} from '../../../test/scheduleFixtures';

const [dailyEntry] = buildTestTimeline(createLampTimeTrigger('19:00')).entries;
const [repeatingEntry] = buildTestTimeline(createLampTimer(FRIDAY_NOON, { minute: 5 })).entries;

describe('advanceEntry', () => {
  it('keeps an entry that is still due', () => {
    expect(advanceEntry(dailyEntry, Date.parse('2019-06-21T18:59-04:00'))).toBe(dailyEntry);
  });

  it('drops an entry at its time', () => {
    expect(advanceEntry(dailyEntry, Date.parse('2019-06-21T19:00-04:00'))).toBeUndefined();
  });

  it('moves an entry with a short interval to its next run', () => {
    const entry = advanceEntry(repeatingEntry, Date.parse('2019-06-24T08:00-04:00'));
    expect(entry.timestampMs).toBe(Date.parse('2019-06-24T08:05-04:00'));
  });
});
