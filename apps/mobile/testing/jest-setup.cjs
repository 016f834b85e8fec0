const { configure } = require('@testing-library/react-native');
const { ScrollView } = require('react-native');

const SCREEN_WIDTH = 390;
const LIST_HEIGHT = 700;
const ROW_HEIGHT = 80;

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

// The preset gives all views one `measure` stub, which never responds. A virtualized list needs sizes to render rows.
ScrollView.prototype.measure.mockImplementation(function measureView(onMeasure) {
  onMeasure(0, 0, SCREEN_WIDTH, this instanceof ScrollView ? LIST_HEIGHT : ROW_HEIGHT, 0, 0);
});

configure({ asyncUtilTimeout: Number(process.env.SCREEN_TIMEOUT_MS ?? 30_000) });

// Screens update when the real server responds, which no act() scope can contain.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
