import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import NativeMap from 'react-native-maps';
import { GoogleMapView } from '../../adapters/phone/GoogleMapView';

// Like the library's, this map shows no children until it has been ready.
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle, useState } = require('react');
  const commands = { getCamera: jest.fn(), setCamera: jest.fn(), animateCamera: jest.fn() };
  function MapView({ ref, children, onMapReady, ...rest }) {
    const [isReady, setReady] = useState(false);
    useImperativeHandle(ref, () => commands);
    return createElement(
      'MapView',
      { ...rest, onMapReady: () => [setReady(true), onMapReady()] },
      isReady && children,
    );
  }
  const layers = ['Circle', 'Marker', 'Overlay', 'Polygon', 'Polyline', 'UrlTile'].map(name => [
    name,
    name,
  ]);
  return {
    __esModule: true,
    default: Object.assign(MapView, { commands }),
    PROVIDER_GOOGLE: 'google',
    ...Object.fromEntries(layers),
  };
});

const { getCamera, setCamera, animateCamera } = NativeMap.commands;
const POINT = { latitude: 40, longitude: -3 };
const RING = [
  [-3, 40],
  [-2, 40],
  [-2, 41],
  [-3, 40],
];
const SCENE = {
  tiles: [
    { urlTemplate: 'https://tiles.example/{z}', maxZoom: 19 },
    { urlTemplate: 'file:///a/{z}', maxZoom: 15 },
  ],
  overlay: { id: 'a', uri: 'data:image/png;base64,', bounds: [-4, 39, -2, 41], opacity: 0.35 },
  parcels: [
    { id: 'p', rings: [RING, RING], fill: '#0f08', stroke: '#0f0', strokeWidth: 2, raised: true },
  ],
  highlights: [],
  lines: [{ id: 'l', positions: RING, colour: '#000', width: 2, level: 0 }],
  pin: { point: POINT, colour: '#077' },
  user: { point: POINT, accuracyM: 12, colour: '#00f', halo: '#00f2' },
};

const propsOf = type => screen.UNSAFE_queryAllByType(type).map(node => node.props);
const becomeReady = () => act(async () => propsOf('MapView')[0].onMapReady());

describe.each(['android', 'ios'])('on %s', platform => {
  let props;
  beforeEach(() => {
    jest.clearAllMocks();
    jest.replaceProperty(Platform, 'OS', platform);
    getCamera.mockResolvedValue({ center: POINT, zoom: 16.5, heading: 20, pitch: 0 });
    props = {
      ref: createRef(),
      label: 'Map',
      initialCamera: { ...POINT, zoom: 6, heading: 0 },
      scene: SCENE,
      onSettled: jest.fn(),
      onPress: jest.fn(),
    };
    render(<GoogleMapView {...props} />);
  });

  test('the map background is light, whatever the system theme', () => {
    expect(propsOf('MapView')[0].userInterfaceStyle).toBe('light');
  });

  test('Google’s base map gives way to the scene, stacked in order', async () => {
    expect(propsOf('MapView')).toMatchObject([
      {
        provider: 'google',
        mapType: platform === 'ios' ? 'standard' : 'none',
        initialCamera: { pitch: 0, heading: 0 },
      },
    ]);
    await becomeReady();
    expect(propsOf('MapView')[0].mapType).toBe('none');
    expect(props.onSettled).toHaveBeenCalledWith({ ...POINT, zoom: 16.5, heading: 20 });
    expect(propsOf('UrlTile').map(tile => [tile.maximumNativeZ, tile.minimumZ])).toEqual([
      [19, undefined],
      [15, undefined],
    ]);
    expect(propsOf('Overlay')).toMatchObject([
      {
        opacity: 0.35,
        bounds: [
          [41, -2],
          [39, -4],
        ],
      },
    ]);
    expect(propsOf('Polygon')[0].holes[0][0]).toEqual(POINT);
    expect(propsOf('Circle')[0].radius).toBe(12);

    const [overlay, polygon] = platform === 'ios' ? [100, propsOf('Polygon')[0].zIndex] : [-1, 0];
    const levels = [
      ...propsOf('UrlTile').map(tile => tile.zIndex),
      overlay,
      polygon,
      propsOf('Polyline')[0].zIndex,
    ];
    expect(levels).toEqual([...new Set(levels)].sort((a, b) => a - b));
  });

  test('a new fix leaves the parcels alone, and being ready again rebuilds them', async () => {
    await becomeReady();
    const [drawn] = propsOf('Polygon');
    screen.rerender(
      <GoogleMapView {...props} scene={{ ...SCENE, user: { ...SCENE.user, accuracyM: 4 } }} />,
    );
    expect(propsOf('Polygon')[0]).toBe(drawn);
    getCamera.mockRejectedValue(new Error('detached'));
    await becomeReady();
    expect(propsOf('Polygon')[0]).not.toBe(drawn);
  });

  test('a move waits for the map, and sends only what it was given', async () => {
    props.ref.current.moveTo({ ...POINT, zoom: 17 }, 300);
    await becomeReady();
    props.ref.current.moveTo({ heading: 90 }, 200);
    expect(setCamera.mock.calls).toStrictEqual([[{ center: POINT, zoom: 17 }]]);
    expect(animateCamera.mock.calls).toStrictEqual([[{ heading: 90 }, { duration: 200 }]]);
  });

  test('a tap on the land is reported, and one on a marker is not', () => {
    ['press', 'marker-press'].forEach(action =>
      propsOf('MapView')[0].onPress({ nativeEvent: { action, coordinate: POINT } }),
    );
    expect(props.onPress.mock.calls).toEqual([[POINT]]);
  });
});
