import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import type {AnalysisStatus} from './Badge';

type Props = {
  status: AnalysisStatus;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** Fades figures that an edit has overtaken. A `Badge` near by says so. */
export function Dated({status, children, style}: Props): ReactElement {
  const isOld = status !== 'current';
  return (
    <View aria-busy={isOld} style={[style, isOld && styles.old]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({old: {opacity: 0.45}});
