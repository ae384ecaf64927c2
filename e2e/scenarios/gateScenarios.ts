export const GATE_SCENARIOS = {
  gate: { showsGate: true, text: 'See what your home will do next' },
  'gate-denied': { parameters: 'access=denied', text: 'Home access is off' },
  'gate-restricted': { parameters: 'access=restricted', text: 'Home access is restricted' },
  'gate-no-homes': { parameters: 'home=none', text: 'Set up a home' },
  'gate-failed': { parameters: 'load=failing', text: 'Your home didn’t load' },
  'gate-loading': {
    parameters: 'load=slow',
    steps: [(page) => page.getByLabel('Loading').waitFor()],
  },
};
