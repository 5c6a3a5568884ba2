import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { FIXED_TARIFF } from '../../dev/sampleData.js';
import { Bars } from '../../src/components/charts/Bars.js';
import { fillFields, pressControls, renderApp, waitForIdle } from '../helpers/renderApp.js';

jest.mock('expo-haptics');

const FORECAST_CHART = '48-hour price chart';

async function openCharts(tabName, scenario) {
  await renderApp({ tariffs: [FIXED_TARIFF], ...scenario });
  await pressControls('Charts', tabName);
}

async function dragTo(chartLabel, touch) {
  act(() => fireGestureHandler(getByGestureTestId(chartLabel), [touch]));
  await waitForIdle();
}

function listBarProps() {
  return screen
    .getByLabelText(FORECAST_CHART)
    .findByType(Bars)
    .children.map((bar) => bar.props);
}

describe('48h', () => {
  test('updates the readout on a drag', async () => {
    await openCharts('48h');

    await dragTo(FORECAST_CHART, { x: 315 });

    expect(screen.getByText('Tomorrow 23:00–00:00')).toBeVisible();
    expect(screen.getByLabelText('Difference +6.00')).toBeVisible();
  });

  test('re-renders no bar on a drag', async () => {
    await openCharts('48h');
    const propsBeforeDrag = listBarProps();

    await dragTo(FORECAST_CHART, { x: 315 });

    expect(listBarProps().filter((props, index) => props === propsBeforeDrag[index])).toHaveLength(
      48,
    );
  });

  test('gives one haptic tick per newly selected hour', async () => {
    await openCharts('48h');

    await dragTo(FORECAST_CHART, { x: 315 });
    await dragTo(FORECAST_CHART, { x: 316 });

    expect(jest.requireMock('expo-haptics').selectionAsync).toHaveBeenCalledTimes(1);
  });

  test('lets a screen reader step to the next hour', async () => {
    await openCharts('48h');

    fireEvent(screen.getByLabelText(FORECAST_CHART), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(screen.getByLabelText(FORECAST_CHART)).toHaveAccessibilityValue({
      text: 'Today 16:00–17:00, Expensive, market 17.00 c/kWh, you pay 30.00 c/kWh',
    });
  });

  test.each([
    ['2027-03-27T15:00+01:00', 47],
    ['2027-10-30T15:00+02:00', 49],
  ])('draws at %s %i bars', async (time, expectedBarCount) => {
    await openCharts('48h', { nowMs: Date.parse(time) });

    expect(listBarProps()).toHaveLength(expectedBarCount);
  });
});

test('Tiers stops its day switcher at the last published day', async () => {
  await openCharts('Tiers');

  await pressControls('Next day');

  expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
});

describe('Cumulative', () => {
  test('prices the default 8 kWh on the tariff', async () => {
    await openCharts('Cumulative');

    expect(screen.getByLabelText('On your tariff €2.40 whole day')).toBeVisible();
  });

  test('reads the running cost on a drag', async () => {
    await openCharts('Cumulative');

    await dragTo('Cost over the day', { x: 61 });

    expect(screen.getByLabelText('On your tariff €0.14 until 02:00')).toBeVisible();
  });

  test('follows an edited daily total, shape and hour', async () => {
    await openCharts('Cumulative');

    await pressControls('Daily use');
    await fillFields({ 'Electricity used per day': '9,9' });
    await pressControls('Out all day', 'Raise this hour', 'Save');

    expect(screen.getByLabelText('On your tariff €3.00 whole day')).toBeVisible();
  });
});

test('Heatmap reads the touched cell', async () => {
  await openCharts('Heatmap');

  await dragTo('Market prices by day and hour', { x: 30, y: 25 });

  expect(screen.getByLabelText('Market prices by day and hour')).toHaveAccessibilityValue({
    text: 'Thu 00:00–01:00, 1.00 c/kWh',
  });
});
