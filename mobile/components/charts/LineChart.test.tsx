import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderComponent } from '@bunchline/test/support/app/renderComponent.tsx';

import { LineChart } from './LineChart.tsx';

const layout = { width: 300, height: 160 };

async function renderChart(values, xTicks) {
  renderComponent(
    <LineChart
      summary="Power over time"
      xValues={values.map((_, index) => index)}
      xTicks={xTicks}
      series={[{ label: 'Power', color: '#8A0C69', values, variant: 'area' }]}
      formatX={(x) => `${x} min`}
      formatY={(y) => `${y} W`}
    />,
  );
  const chart = screen.getByRole('img', { name: 'Power over time' });
  const [canvasContainer] = chart.findAll((element) => element.props.onLayout);
  await act(async () => canvasContainer.props.onLayout({ nativeEvent: { layout } }));
}

function dragTo(x) {
  act(() => fireGestureHandler(getByGestureTestId('scrub'), [{ x }, { x }, { x }]));
}

it('reads out the value nearest to the finger', async () => {
  await renderChart([100, 200, 300]);

  dragTo(280);

  expect(screen.getByText('300 W', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.getByText('2 min', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('plots the values beyond its last tick', async () => {
  await renderChart([100, 200, 300], [0, 1]);

  dragTo(280);

  expect(screen.getByText('300 W', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('reads out a gap as missing', async () => {
  await renderChart([100, null, 300]);

  dragTo(150);

  expect(screen.getByText('—', { includeHiddenElements: true })).toBeOnTheScreen();
});

it.each([[[]], [[null, null]], [[0, 0]], [[250]]])(
  'shows its legend for the values %j',
  async (values) => {
    await renderChart(values);

    expect(screen.getByText('Power', { includeHiddenElements: true })).toBeOnTheScreen();
  },
);
