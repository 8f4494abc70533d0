import type { ReactElement } from 'react';
import NativeLinearGradient from 'react-native-linear-gradient';
import type { LinearGradientProps } from '../device/device-services';

export function LinearGradient(props: LinearGradientProps): ReactElement {
  return <NativeLinearGradient {...props} />;
}
