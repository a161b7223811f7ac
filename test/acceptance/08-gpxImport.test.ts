import { LinearGradient } from '@shopify/react-native-skia';
import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { GRADIENT_BANDS } from '@bunchline/mobile/constants/dataColors.ts';
import { buildGpx, buildPoints } from '#test/builders/routes.ts';
import { createTeam } from '#test/builders/teams.ts';
import { pressButton } from '#test/support/app/actions.ts';
import { launchSignedIn } from '#test/support/app/phone.tsx';
import { pickRouteFile } from '#test/support/app/routes.ts';
import { setUpServerProcess } from '#test/support/app/serverProcess.ts';

const layout = { width: 300, height: 200 };
/** 1,000 points: 5 km up at 7%, then down at 4%. */
const points = buildPoints({
  distanceM: 9990,
  getElevationM: (offsetM) => 100 + Math.min(0.07 * offsetM, 550 - 0.04 * offsetM),
});

const server = setUpServerProcess();

async function layOutView(view) {
  const [measuredView] = view.findAll((element) => element.props.onLayout);
  await act(async () => measuredView.props.onLayout({ nativeEvent: { layout } }));
}

beforeEach(async () => {
  const phone = await launchSignedIn(server, (await createTeam(server)).admin);
  await pickRouteFile(phone, buildGpx({ name: 'Over the col', segments: [points] }));
  await pressButton('Import route');
  await layOutView(await screen.findByRole('img', { name: /^Elevation profile/ }));
});

test('the detail of an imported route shows its distance, ascent and maximum gradient', () => {
  expect(screen.getByRole('heading', { name: 'Over the col' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Distance: 10.0 km')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Ascent: 34\d m$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Max gradient: 7.0 %')).toBeOnTheScreen();
  expect(screen.getByText('5.0 km at 7.0%')).toBeOnTheScreen();
});

test('the profile is coloured by gradient', () => {
  const [descent, , , sixToNinePercent] = GRADIENT_BANDS.map(({ color }) => color);

  const { colors } = screen.UNSAFE_getByType(LinearGradient).props;

  expect([colors[0], colors.at(-1)]).toEqual([sixToNinePercent, descent]);
});

test('dragging on the profile reads out a point and marks it on the map', async () => {
  await layOutView(screen.getByTestId('map'));

  const finger = { x: layout.width };
  act(() => fireGestureHandler(getByGestureTestId('scrub'), [finger, finger, finger]));

  expect(screen.getByLabelText('Height: 250 m')).toBeOnTheScreen();
  expect(screen.getByLabelText('Gradient: −4.0 %')).toBeOnTheScreen();
  expect(screen.getByTestId('marker-cursor')).toBeOnTheScreen();
});
