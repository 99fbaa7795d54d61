import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { TileGrid } from './TileGrid';

const { fround } = Math;
/** The grid's width on a screen of 1080 pixels at density 2.75. */
const ROW_WIDTH = fround(fround(1080 / 2.75) - 40);

test.each([2, 3, 4, 5])(
  '%i columns fit a row in Yoga’s 32-bit arithmetic',
  (columnCount) => {
    render(
      <TileGrid columnCount={columnCount}>
        <View />
      </TileGrid>,
    );
    const [cell] = screen.toJSON().children;
    const widthPercent = fround(parseFloat(cell.props.style.width));
    const cellWidth = fround(fround(widthPercent * ROW_WIDTH) * fround(0.01));

    const totalWidth = Array(columnCount)
      .fill(cellWidth)
      .reduce((sum, width) => fround(sum + width));

    expect(totalWidth).toBeLessThanOrEqual(ROW_WIDTH);
  },
);
