import { METRES_PER_DEGREE } from '@humraah/contract';
import { NavigationContext } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createCarFeed } from './car-feed';
import { PhoneMap } from './phone-map';

const mockNative = {
  drawMap: jest.fn(),
  mountMarker: jest.fn(),
  fitToCoordinates: jest.fn(),
  coordinateForPoint: jest.fn(async ({ x, y }) => ({ latitude: y, longitude: x })),
  pointForCoordinate: async () => ({ x: 180, y: 200 }),
};

jest.mock('react-native-maps', () => {
  const { useEffect, useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: function MapView({ ref, ...props }) {
      mockNative.drawMap();
      useImperativeHandle(ref, () => mockNative);
      return <View testID="map" {...props} />;
    },
    Marker(props) {
      useEffect(() => void mockNative.mountMarker(), []);
      return <View testID="marker" {...props} />;
    },
    Polyline: (props) => <View testID="route" {...props} />,
  };
});

const koramangala = { lat: 12.935, lon: 77.624 };
const indiranagar = { lat: 12.978, lon: 77.64 };
const airport = { lat: 13.199, lon: 77.706 };

const Map = (props) => <PhoneMap accessibilityLabel="Map" {...props} />;
const map = () => screen.getByTestId('map');
const marker = () => screen.getByTestId('marker').props;
const wait = (ms) => act(() => void jest.advanceTimersByTime(ms));
const nextFrame = () => wait(16);
const comeToRest = () => act(async () => map().props.onRegionChangeComplete());
const layOut = () =>
  fireEvent(map(), 'layout', { nativeEvent: { layout: { width: 360, height: 640 } } });

async function show(props) {
  render(<Map {...props} />);
  layOut();
  await act(async () => map().props.onMapReady());
  nextFrame();
}

async function showCar(heading = 0, pingEveryMs = 5000) {
  const car = createCarFeed(() => pingEveryMs, { ...koramangala, heading });
  await show({ car });
  return (northDeg, next = heading) =>
    act(() => car.moveTo({ ...koramangala, lat: koramangala.lat + northDeg, heading: next }));
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

describe('the frame', () => {
  it('credits OpenStreetMap once', async () => {
    await show();

    expect(screen.getAllByText('© OpenStreetMap contributors')).toHaveLength(1);
  });

  it('holds no live map behind another screen', () => {
    const behind = { isFocused: () => false, addListener: () => () => {} };

    render(
      <NavigationContext value={behind}>
        <Map />
      </NavigationContext>,
    );

    expect(mockNative.drawMap).not.toHaveBeenCalled();
  });

  it('lets touches through a still map', () => {
    render(<Map interactive={false} />);

    expect(screen.root).toHaveStyle({ pointerEvents: 'none' });
  });
});

describe('what is drawn', () => {
  it('numbers the stops between pickup and drop-off', async () => {
    const kinds = ['pickup', 'stop', 'stop', 'dropOff'];

    await show({ stops: kinds.map((kind) => ({ ...koramangala, kind })) });

    expect(screen.getAllByText(/^\d$/).map((text) => text.props.children)).toEqual([1, 2]);
  });

  it('centres a small marker on its stop', async () => {
    await show({ stops: [{ ...koramangala, kind: 'stop', isSmall: true }] });

    expect(marker().anchor).toEqual({ x: 0.5, y: 0.5 });
  });

  it('turns a nearby car to its heading', async () => {
    await show({ nearbyCars: [{ ...koramangala, heading: 90 }] });

    expect(marker().rotation).toBe(90);
  });

  it('follows the route with a line', async () => {
    await show({ route: [koramangala, airport] });

    expect(screen.getByTestId('route').props.coordinates).toEqual([
      { latitude: 12.935, longitude: 77.624 },
      { latitude: 13.199, longitude: 77.706 },
    ]);
  });

  it('stops copying a marker into a bitmap once it is drawn', async () => {
    await show({ userPosition: koramangala });

    wait(1000);

    expect(marker().tracksViewChanges).toBe(false);
  });

  it('spreads the pulse from its place on the screen', async () => {
    await show({ pulseAt: koramangala });

    expect(screen.getByTestId('map-pulse')).toHaveStyle({ left: 180, top: 200 });
  });
});

describe('the camera', () => {
  it('waits for the map to be ready', () => {
    render(<Map fitTo={[koramangala, airport]} />);

    layOut();
    nextFrame();

    expect(mockNative.fitToCoordinates).not.toHaveBeenCalled();
  });

  it('waits for the map to have a size', () => {
    render(<Map fitTo={[koramangala, airport]} />);

    fireEvent(map(), 'mapReady');
    nextFrame();

    expect(mockNative.fitToCoordinates).not.toHaveBeenCalled();
  });

  it('fits every point', async () => {
    await show({ fitTo: [indiranagar, airport, koramangala] });

    expect(mockNative.fitToCoordinates.mock.lastCall[0]).toEqual([
      { latitude: 12.935, longitude: 77.624 },
      { latitude: 13.199, longitude: 77.706 },
    ]);
  });

  it('shows a few streets around a single point', async () => {
    await show({ fitTo: [koramangala] });

    const [southWest, northEast] = mockNative.fitToCoordinates.mock.lastCall[0];
    expect((northEast.latitude - southWest.latitude) * METRES_PER_DEGREE).toBeCloseTo(666);
  });

  it('never fits an empty list, which crashes Android', async () => {
    await show({ fitTo: [] });

    expect(mockNative.fitToCoordinates).not.toHaveBeenCalled();
  });

  it('stays put when the same points come in a new list', async () => {
    await show({ fitTo: [koramangala, airport] });

    screen.rerender(<Map fitTo={[koramangala, airport]} />);
    nextFrame();

    expect(mockNative.fitToCoordinates).toHaveBeenCalledTimes(1);
  });

  it.each([
    [7999, 0],
    [8020, 1],
  ])('%i ms after a touch has followed a new fit %i times', async (ms, moves) => {
    await show({ fitTo: [koramangala, airport] });
    mockNative.fitToCoordinates.mockClear();
    fireEvent(map(), 'touchStart');

    screen.rerender(<Map fitTo={[indiranagar, airport]} />);
    wait(ms);

    expect(mockNative.fitToCoordinates).toHaveBeenCalledTimes(moves);
  });

  it('goes back to the same centre when asked again', async () => {
    await show({ centre: koramangala });

    screen.rerender(<Map centre={{ ...koramangala }} />);
    nextFrame();

    expect(mockNative.fitToCoordinates).toHaveBeenCalledTimes(2);
  });

  it('does not move in the frame that changes the padding, when Android still has the old one', async () => {
    await show({ fitTo: [koramangala, airport] });
    mockNative.fitToCoordinates.mockClear();

    screen.rerender(<Map fitTo={[koramangala, airport]} padding={{ bottom: 240 }} />);

    expect(mockNative.fitToCoordinates).not.toHaveBeenCalled();
  });

  it('fits again a frame after the padding changes', async () => {
    await show({ fitTo: [koramangala, airport] });

    screen.rerender(<Map fitTo={[koramangala, airport]} padding={{ bottom: 240 }} />);
    nextFrame();

    expect(mockNative.fitToCoordinates).toHaveBeenCalledTimes(2);
  });

  it('keeps its centre in the middle as a panel grows', async () => {
    await show({ centre: koramangala });

    screen.rerender(<Map centre={koramangala} padding={{ bottom: 240 }} />);
    nextFrame();

    expect(mockNative.fitToCoordinates).toHaveBeenCalledTimes(2);
  });

  it('does not undo a drag as a panel grows', async () => {
    await show({ centre: koramangala });
    fireEvent(map(), 'touchStart');

    screen.rerender(<Map centre={koramangala} padding={{ bottom: 240 }} />);
    nextFrame();

    expect(mockNative.fitToCoordinates).toHaveBeenCalledTimes(1);
  });

  it('keeps some map to fit into under a sheet that covers it all', async () => {
    await show({ fitTo: [koramangala], padding: { top: 80, bottom: 640 } });

    expect(map().props.mapPadding).toMatchObject({ top: 80, bottom: 464 });
  });

  it('reports the middle of the uncovered area after a drag', async () => {
    const onCentreChange = jest.fn();
    await show({ centre: koramangala, padding: { bottom: 240 }, onCentreChange });

    fireEvent(map(), 'touchStart');
    await comeToRest();

    expect(onCentreChange).toHaveBeenCalledWith({ lat: 200, lon: 180 });
  });

  it('does not report its own move as a drag', async () => {
    const onCentreChange = jest.fn();
    await show({ centre: koramangala, onCentreChange });

    await comeToRest();

    expect(onCentreChange).not.toHaveBeenCalled();
  });
});

describe('the car', () => {
  const hundredSteps = Array.from({ length: 100 }, (_, step) => (step + 1) * 0.0001);

  async function driveHundredSteps() {
    const drive = await showCar();
    mockNative.drawMap.mockClear();
    hundredSteps.forEach((northDeg) => {
      drive(northDeg);
      wait(1000);
    });
  }

  it('mounts once for 100 location events', async () => {
    await driveHundredSteps();

    expect(mockNative.mountMarker).toHaveBeenCalledTimes(1);
  });

  it('does not redraw the map for any of 100 location events', async () => {
    await driveHundredSteps();

    expect(mockNative.drawMap).not.toHaveBeenCalled();
  });

  it.each([
    [2500, 12.9355],
    [5000, 12.936],
  ])('has glided on after %i ms', async (ms, latitude) => {
    const drive = await showCar();

    drive(0.001);
    wait(ms);

    expect(marker().coordinate.latitude).toBeCloseTo(latitude, 6);
  });

  it('is halfway after five seconds when pings come every ten', async () => {
    const drive = await showCar(0, 10_000);

    drive(0.004);
    wait(5000);

    expect(marker().coordinate.latitude).toBeCloseTo(12.937, 6);
  });

  it('jumps instead of gliding across the city', async () => {
    const drive = await showCar();

    drive(0.1);

    expect(marker().coordinate.latitude).toBeCloseTo(13.035, 6);
  });

  it('turns the short way round', async () => {
    const drive = await showCar(350);

    drive(0.001, 30);
    wait(300);

    expect(marker().rotation).toBe(10);
  });

  it('keeps facing the same way when a ping has no heading', async () => {
    const drive = await showCar(90);

    drive(0.001, null);
    wait(5000);

    expect(marker().rotation).toBe(90);
  });

  it('turns its picture only where the map cannot turn the marker', async () => {
    await showCar(90);

    const picture = screen.getByTestId('marker').find((node) => node.props.style?.transform);
    expect(picture.props.style.transform).toEqual([
      { rotate: Platform.select({ ios: '90deg', android: '0deg' }) },
    ]);
  });
});

it('adds its pins again behind a route that arrives after them', async () => {
  const stops = [{ ...koramangala, kind: 'pickup' }];
  await show({ stops });

  screen.rerender(<Map stops={stops} route={[koramangala, airport]} />);

  expect(mockNative.mountMarker).toHaveBeenCalledTimes(2);
});
