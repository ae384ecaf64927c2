jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// jest has no layout engine. The tall viewport makes FlashList render every row of a test home.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 393, height: 4000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 100, width: 393, height: 4000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 393, height: 60 }),
}));

jest.mock('@gorhom/bottom-sheet', () => ({
  BottomSheetModal: jest.requireActual('./FakeBottomSheetModal').FakeBottomSheetModal,
  BottomSheetModalProvider: ({ children }) => children,
  BottomSheetScrollView: ({ children }) => children,
}));

// Metro compiles global.css, so under jest its variables have no values.
jest.mock('uniwind', () => {
  const { memoize } = jest.requireActual('es-toolkit');
  const getValue = (name) => (name.startsWith('--color-') ? '#000000' : 1);
  return { useCSSVariable: memoize((names) => names.map(getValue)) };
});

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-08T20:00:00Z') });
});
