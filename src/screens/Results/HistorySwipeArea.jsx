import {selectSearchAtOffset} from '@huelark/core/history/selectors';
import {historyStepped} from '@huelark/core/history/slice';
import {useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useDispatch, useSelector} from 'react-redux';

import SwipeHint from './SwipeHint';
import useHistorySwipe from './useHistorySwipe';
import {colors} from '../../theme/theme';

/** Lets `children` be dragged sideways to the previous or next search. */
export default function HistorySwipeArea({children}) {
  const dispatch = useDispatch();
  const previousSearch = useSelector(state => selectSearchAtOffset(state, -1));
  const nextSearch = useSelector(state => selectSearchAtOffset(state, 1));

  const {gesture, translateX, dragX} = useHistorySwipe({
    canGoBack: previousSearch !== null,
    canGoForward: nextSearch !== null,
    onStep: useCallback(offset => dispatch(historyStepped(offset)), [dispatch]),
  });
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{translateX: translateX.get()}],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.area}>
        {previousSearch && (
          <SwipeHint dragX={dragX} edge="left" search={previousSearch} />
        )}
        {nextSearch && (
          <SwipeHint dragX={dragX} edge="right" search={nextSearch} />
        )}
        <Animated.View style={[styles.content, contentStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: {flex: 1, justifyContent: 'center', overflow: 'hidden'},
  content: {backgroundColor: colors.surface, flex: 1},
});
