import {selectIsOnline} from '@huelark/core/connectivity/slice';
import {selectCurrentSearch} from '@huelark/core/history/selectors';
import {startRandomSearch, startSearch} from '@huelark/core/history/thunks';
import {useScrollToTop} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import ResultsOfflineBanner from './ResultsOfflineBanner';
import SearchNavigation from './SearchNavigation';
import SearchResults from './SearchResults';
import ShareSearchButton from './ShareSearchButton';
import StartView from './StartView';
import Toolbar from './Toolbar';
import useSearchPositions from './useSearchPositions';
import TabHeader from '../../components/TabHeader';

export default function ResultsScreen({navigation}) {
  const dispatch = useDispatch();
  const search = useSelector(selectCurrentSearch);
  const isOnline = useSelector(selectIsOnline);
  const positions = useSearchPositions(search?.id);
  const contentRef = useRef(null);
  useScrollToTop(contentRef);

  const shopColors = useCallback(
    colors => dispatch(startSearch({colors})),
    [dispatch],
  );
  const tools = {
    canAnalyze: isOnline,
    openAnalyze: () => navigation.navigate('Analyze'),
    openPickColor: () => navigation.navigate('PickColor'),
    shopRandomColor: () => dispatch(startRandomSearch()),
  };

  return (
    <View style={styles.screen}>
      <TabHeader
        actions={<Toolbar tools={tools} />}
        logoAccessory={
          search && (
            <ShareSearchButton
              colorHexes={search.colors}
              dotColorHex={search.colors[positions.activeSectionIndex]}
            />
          )
        }
        onLogoPress={() => contentRef.current?.scrollToTop()}>
        {search && (
          <SearchNavigation
            activeIndex={positions.activeSectionIndex}
            colorHexes={search.colors}
            onSelectColor={index => contentRef.current?.scrollToSection(index)}
          />
        )}
      </TabHeader>
      <ResultsOfflineBanner />
      {search ? (
        <SearchResults
          onShopColors={shopColors}
          positions={positions}
          ref={contentRef}
          searchId={search.id}
        />
      ) : (
        <StartView onShopColors={shopColors} ref={contentRef} tools={tools} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
});
