import { getNextRun } from './getNextRun';
import {
  createLampTimeTrigger,
  FLORIDA,
  FRIDAY_NOON,
  mapTestHome,
} from '../../../test/scheduleFixtures';

const NOON_MS = Date.parse(FRIDAY_NOON);
const RUN_MS = Date.parse('2019-06-21T22:30-04:00');

function createCachedRun() {
  const {
    automations: [automation],
    home,
  } = mapTestHome(createLampTimeTrigger('22:30'), { location: FLORIDA });
  return { automation, home, cachedRun: getNextRun(automation, home, NOON_MS) };
}

describe('getNextRun', () => {
  it('reuses a run that is still ahead', () => {
    const { automation, home, cachedRun } = createCachedRun();
    expect(cachedRun.timestampMs).toBe(RUN_MS);
    expect(getNextRun(automation, home, RUN_MS - 1)).toBe(cachedRun);
  });

  it('reuses a run after the home is loaded again unchanged', () => {
    const { automation, home, cachedRun } = createCachedRun();
    expect(getNextRun({ ...automation }, { ...home }, NOON_MS)).toBe(cachedRun);
  });

  it('searches again when the automation changes', () => {
    const { automation, home } = createCachedRun();
    expect(getNextRun({ ...automation, isEnabled: false }, home, NOON_MS)).toBeUndefined();
  });

  it('searches again at the time of the cached run', () => {
    const { automation, home } = createCachedRun();
    expect(getNextRun(automation, home, RUN_MS).timestampMs).toBe(
      Date.parse('2019-06-22T22:30-04:00'),
    );
  });

  it('searches again when the clock is set back', () => {
    const { automation, home } = createCachedRun();
    expect(getNextRun(automation, home, Date.parse('2019-06-20T12:00-04:00')).timestampMs).toBe(
      Date.parse('2019-06-20T22:30-04:00'),
    );
  });

  it('searches again when the time zone of the home changes', () => {
    const { automation, home } = createCachedRun();
    expect(getNextRun(automation, { ...home, timeZone: 'UTC' }, NOON_MS).timestampMs).toBe(
      Date.parse('2019-06-21T22:30Z'),
    );
  });
});
