import { createPressStep, EDGE_CASES, openCottage, PROBLEMS } from './scenarioSteps';

async function scrollList(page, distance) {
  await page.getByTestId('timeline-list').getByText('Today').first().hover();
  await page.mouse.wheel(0, distance);
}

/** Intl throws while the Timeline compares an invalid time zone with the home's. */
async function causeRenderError(page) {
  await page.getByText('Today').waitFor();
  await page.evaluate(() => {
    standIns.system.behavior.locale = { ...standIns.system.behavior.locale, timeZone: 'Invalid' };
    standIns.system.enterForeground();
  });
}

export const TIMELINE_SCENARIOS = {
  timeline: { parameters: 'unreachable=1', text: 'on now' },
  'timeline-toast': { steps: [createPressStep(/^Run now/)], text: 'Still scheduled' },
  'timeline-partial': {
    parameters: PROBLEMS,
    steps: [createPressStep('Run all: Bedtime')],
    text: '1 of 2 changed',
  },
  'timeline-pending': { parameters: 'slow=1', steps: [createPressStep(/^Run now/)], text: 'Today' },
  'timeline-untimed': { steps: [(page) => scrollList(page, 9_000)], text: 'Not time-based' },
  'timeline-notices': { parameters: 'hub=disconnected&timeZone=Asia/Tokyo', text: 'Times are in' },
  'timeline-reload-failed': {
    steps: [
      (page) => page.getByText('Today').waitFor(),
      (page) =>
        page.evaluate(() => {
          standIns.home.behavior.failsToLoad = true;
          standIns.system.enterForeground();
        }),
    ],
    text: 'may be out of date',
  },
  'timeline-empty': { steps: [openCottage], text: 'Nothing scheduled' },
  'timeline-long-names': {
    parameters: EDGE_CASES,
    steps: [(page) => scrollList(page, 260)],
    text: 'Today',
  },
  'timeline-large-scene': {
    parameters: `${EDGE_CASES}&now=2027-01-08T23:00Z`,
    steps: [(page) => scrollList(page, 320)],
    text: 'Today',
  },
  'home-picker': {
    parameters: EDGE_CASES,
    steps: [createPressStep(/change home/)],
    text: 'Your homes',
  },
  crash: { steps: [causeRenderError], text: 'Something went wrong' },
};
