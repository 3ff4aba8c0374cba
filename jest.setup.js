require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// MMKV keeps its values in memory under Jest, but still imports its native side.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
// A phone says when a modal has appeared, which the preset's stand-in never does.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const {createElement, useEffect} = require('react');
  function Modal({visible = true, ...props}) {
    const {onShow} = props;
    useEffect(() => void (visible && onShow?.()), [visible, onShow]);
    return visible ? createElement('Modal', props) : null;
  }
  return {__esModule: true, default: Modal};
});
