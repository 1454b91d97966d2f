import './support/mockMapLibre';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { NativeModules, Platform, Text } from 'react-native';

import { NativeMapRenderer } from '@/platform/NativeMapRenderer';
import type { MapHandle, MapMarker, MapOverlay, MapRendererProps } from '@/types/map.types';

const { setStop } = NativeModules.MLRNCameraModule;

const TARGET_CAMERA = { center: { lat: 10, lon: 20 }, zoom: 5 };
const VIEW_STATE = {
  center: [20, 10],
  zoom: 5,
  bearing: 0,
  pitch: 0,
  bounds: [19, 9, 21, 11],
  animated: false,
  userInteraction: true,
};

function buildOverlay(id: string, layerIds: string[]): MapOverlay {
  return {
    id,
    data: { type: 'FeatureCollection', features: [] },
    layers: layerIds.map((layerId) => ({ id: layerId, type: 'circle', source: id })),
  };
}

function buildMarker(): MapMarker {
  return {
    id: 'label',
    coordinates: { lat: -30, lon: 121 },
    offset: { x: 12, y: -4 },
    element: <Text>SS-001</Text>,
    onPress: jest.fn(),
  };
}

function renderMap(overrides: Partial<MapRendererProps> = {}) {
  const ref = createRef<MapHandle>();
  const props: MapRendererProps = {
    ref,
    mapStyle: { version: 8, sources: {}, layers: [] },
    initialCamera: { center: { lat: -30, lon: 121 }, zoom: 14 },
    maxZoom: 20,
    overlays: [],
    markers: [],
    isInteractive: true,
    onCameraMove: jest.fn(),
    onCameraIdle: jest.fn(),
    onPress: jest.fn(),
    ...overrides,
  };
  render(<NativeMapRenderer {...props} />);
  // The library mounts the native view after its first layout.
  fireEvent(screen.getByTestId('map-view'), 'layout');
  return { props, moveCamera: (camera = TARGET_CAMERA) => ref.current!.moveCamera(camera) };
}

function emitMapEvent(handlerName: string, nativeEvent: object | null = null) {
  screen.getByTestId('map').props[handlerName]({ nativeEvent });
}

function findNativeViews(typePattern: RegExp) {
  return screen.root.findAll(({ type }) => typeof type === 'string' && typePattern.test(type));
}

afterEach(() => {
  jest.restoreAllMocks();
  setStop.mockClear();
});

describe.each([
  ['android', /^MLRNMarkerView$/],
  ['ios', /^MLRNPointAnnotation$/],
] as const)('on %s', (os, markerTypePattern) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', os);
  });

  test('disables rotation, pitch and the ornaments', () => {
    renderMap();

    expect(screen.getByTestId('map').props).toMatchObject({
      touchRotate: false,
      touchPitch: false,
      attribution: false,
      logo: false,
      compass: false,
    });
  });

  test('centres a marker at its offset from the position', () => {
    renderMap({ markers: [buildMarker()] });

    expect(findNativeViews(markerTypePattern)[0].props).toMatchObject({
      lngLat: [121, -30],
      anchor: { x: 0.5, y: 0.5 },
      offset: { x: 12, y: -4 },
    });
  });

  test('delivers a marker press without bubbling it to the map', () => {
    const marker = buildMarker();
    const stopPropagation = jest.fn();
    renderMap({ markers: [marker] });

    findNativeViews(markerTypePattern)[0].props.onPress({ stopPropagation });

    expect(marker.onPress).toHaveBeenCalledTimes(1);
    expect(stopPropagation).toHaveBeenCalledTimes(1);
  });
});

test('passes the initial camera with the longitude first', () => {
  renderMap();

  expect(screen.getByTestId('map-camera').props).toMatchObject({
    initialViewState: { center: [121, -30], zoom: 14 },
    maxZoom: 20,
  });
});

test('leaves touches to its parent when not interactive', () => {
  renderMap({ isInteractive: false });

  expect(screen.root.props.pointerEvents).toBe('none');
  expect(screen.getByTestId('map').props).toMatchObject({ dragPan: false, touchZoom: false });
});

test('animates the camera once the style has loaded', () => {
  const { moveCamera } = renderMap();
  emitMapEvent('onDidFinishLoadingStyle');

  moveCamera();

  expect(setStop.mock.calls).toEqual([
    [expect.anything(), { center: [20, 10], zoom: 5, duration: 400, easing: 'ease' }],
  ]);
});

test('defers the latest camera command until the style has loaded', () => {
  const { moveCamera } = renderMap();
  moveCamera({ ...TARGET_CAMERA, zoom: 3 });
  moveCamera({ ...TARGET_CAMERA, zoom: 7 });
  expect(setStop).not.toHaveBeenCalled();

  emitMapEvent('onDidFinishLoadingStyle');

  expect(setStop.mock.calls).toEqual([[expect.anything(), expect.objectContaining({ zoom: 7 })]]);
});

test('does not repeat a deferred camera command after a style reload', () => {
  renderMap().moveCamera();
  emitMapEvent('onDidFinishLoadingStyle');

  emitMapEvent('onDidFinishLoadingStyle');

  expect(setStop).toHaveBeenCalledTimes(1);
});

describe.each([
  ['onRegionIsChanging', 'onCameraMove'],
  ['onRegionDidChange', 'onCameraIdle'],
] as const)('%s', (handlerName, callbackName) => {
  test(`calls ${callbackName}`, () => {
    const { props } = renderMap();
    emitMapEvent('onDidFinishLoadingStyle');

    emitMapEvent(handlerName, VIEW_STATE);

    expect(props[callbackName]).toHaveBeenCalledWith(TARGET_CAMERA);
  });

  test('is ignored before the style has loaded', () => {
    const { props } = renderMap();

    emitMapEvent(handlerName, VIEW_STATE);

    expect(props[callbackName]).not.toHaveBeenCalled();
  });
});

test.each([
  [121.5, 121.5],
  [181, -179],
  [-190, 170],
])('reports a press at longitude %d as %d', (nativeLon, expectedLon) => {
  const { props } = renderMap();

  emitMapEvent('onPress', { lngLat: [nativeLon, -30], point: [100, 200] });

  expect(props.onPress).toHaveBeenCalledWith({ lat: -30, lon: expectedLon });
});

test('places each layer above the previous one, across overlays', () => {
  renderMap({ overlays: [buildOverlay('grid', ['lines']), buildOverlay('samples', ['halos', 'pins'])] });

  expect(findNativeViews(/^MLRNLayer$/).map(({ props }) => [props.id, props.afterId])).toEqual([
    ['lines', undefined],
    ['halos', 'lines'],
    ['pins', 'halos'],
  ]);
});

test('serializes only the overlay whose data changed', () => {
  const samples = buildOverlay('samples', ['pins']);
  const { props } = renderMap({ overlays: [samples, buildOverlay('user', ['dot'])] });
  const movedUser = buildOverlay('user', ['dot']);
  const stringify = jest.spyOn(JSON, 'stringify');

  screen.rerender(<NativeMapRenderer {...props} overlays={[{ ...samples }, movedUser]} />);

  const serializedValues = stringify.mock.calls.map(([value]) => value);
  expect(serializedValues).toContain(movedUser.data);
  expect(serializedValues).not.toContain(samples.data);
});
