import ScanFace from 'lucide-react-native/icons/scan-face';
import {StyleSheet, View} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';

import DottedRingIcon from '../../components/DottedRingIcon';
import Icon from '../../components/Icon';

const SPIN = {
  animationName: {to: {transform: [{rotate: '360deg'}]}},
  animationDuration: '3s',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'linear',
};

/** The Analyze mark, large, around a face. */
export default function FaceRing({size, isSpinning = false}) {
  const isMotionReduced = useReducedMotion();

  return (
    <View style={[styles.ring, {height: size, width: size}]}>
      <Animated.View
        style={[styles.dots, isSpinning && !isMotionReduced && SPIN]}>
        <DottedRingIcon size={size} />
      </Animated.View>
      <Icon icon={ScanFace} size={size / 3} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {alignItems: 'center', justifyContent: 'center'},
  dots: {position: 'absolute'},
});
