import { render } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { SheetScrollView } from './sheet-scroll-view';
import { spacing } from './tokens';

const VIEWPORT = { top: 100, bottom: 300 };
const SCROLL_OFFSET = 30;
const scrollTo = jest.fn();

async function showKeyboard(inputBottom) {
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ getBoundingClientRect: () => ({ bottom: inputBottom }) });
  await render(<SheetScrollView />);
  DeviceEventEmitter.emit('keyboardDidShow', {});
}

beforeEach(() => {
  Object.assign(ScrollView.prototype, {
    scrollTo: scrollTo.mockClear(),
    getBoundingClientRect: () => VIEWPORT,
    getInnerViewRef: () => ({ getBoundingClientRect: () => ({ top: VIEWPORT.top - SCROLL_OFFSET }) }),
  });
});

test('a focused input below the viewport is scrolled into view', async () => {
  await showKeyboard(VIEWPORT.bottom + 50);

  expect(scrollTo).toHaveBeenCalledWith({ y: SCROLL_OFFSET + 50 + spacing.lg });
});

test('a focused input inside the viewport is not scrolled', async () => {
  await showKeyboard(VIEWPORT.bottom);

  expect(scrollTo).not.toHaveBeenCalled();
});
