import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { FontScaleLimit } from './font-scale-limit';
import { Text } from './text';

function setFontScale(fontScale) {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });
}

test.each([
  [0.8, 3],
  [1, 3],
  [2, 6],
])('at a font scale of %d, a limit of 3 lines becomes %d', async (fontScale, expectedLineCount) => {
  setFontScale(fontScale);

  await render(<Text numberOfLines={3}>Rent</Text>);

  expect(screen.getByText('Rent')).toHaveProp('numberOfLines', expectedLineCount);
});

test('text that shrinks to fit keeps its line limit', async () => {
  setFontScale(2);

  await render(
    <Text numberOfLines={1} adjustsFontSizeToFit>
      Rent
    </Text>,
  );

  expect(screen.getByText('Rent')).toHaveProp('numberOfLines', 1);
});

test.each([
  [1.25, 20],
  [3, 22.4],
])('at a font scale of %d, limited body text has %d points', async (fontScale, expectedFontSize) => {
  setFontScale(fontScale);

  await render(<Text>Rent</Text>, { wrapper: FontScaleLimit });

  expect(screen.getByText('Rent')).toHaveStyle({ fontSize: expectedFontSize });
  expect(screen.getByText('Rent')).toHaveProp('allowFontScaling', false);
});
