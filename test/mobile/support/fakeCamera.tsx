import { View } from 'react-native';

export function createFakeCamera(controls) {
  return {
    requestPermission: async () => controls.isCameraAllowed,
    CodeScanner: props => <View testID="code-scanner" {...props} />,
  };
}

export function createFakeImageProcessor(_controls) {
  return {};
}
