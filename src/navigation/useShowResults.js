import {StackActions, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

/** Returns `showResults(params)`, which closes any modal and selects the Shop tab. */
export default function useShowResults() {
  const navigation = useNavigation();

  return useCallback(
    params =>
      navigation.dispatch(
        StackActions.popTo('Tabs', {screen: 'Shop', params, merge: true}),
      ),
    [navigation],
  );
}
