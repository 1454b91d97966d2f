import { useImperativeHandle } from 'react';

/** Draws nothing. Tests read the props of its last render and call its handlers. */
export function createFakeMapRenderer() {
  function FakeMapRenderer(props) {
    recordProps(props);
    useImperativeHandle(props.ref, () => ({ moveCamera: (camera) => props.onCameraIdle(camera) }));
    return null;
  }
  const recordProps = jest.fn();
  FakeMapRenderer.getProps = () => recordProps.mock.lastCall[0];
  return FakeMapRenderer;
}

export function createFakeNetworkMonitor() {
  const networkMonitor = {
    isConnected: true,
    watchConnection(onChange) {
      onChange(networkMonitor.isConnected);
      return () => {};
    },
  };
  return networkMonitor;
}
