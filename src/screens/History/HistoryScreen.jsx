import {
  groupEntriesByDay,
  selectHistoryEntries,
} from '@huelark/core/history/selectors';
import {historyCleared} from '@huelark/core/history/slice';
import {
  CLEAR_HISTORY_TEXT,
  EMPTY_HISTORY_TEXT,
} from '@huelark/core/history/text';
import {reopenSearch} from '@huelark/core/history/thunks';
import {useIsFocused, useScrollToTop} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import History from 'lucide-react-native/icons/history';
import {useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import HistoryRow from './HistoryRow';
import AppText from '../../components/AppText';
import ConfirmSheet from '../../components/ConfirmSheet';
import ScreenTitle from '../../components/ScreenTitle';
import StateMessage from '../../components/StateMessage';
import TabHeader from '../../components/TabHeader';
import TextButton from '../../components/TextButton';
import useShowResults from '../../navigation/useShowResults';
import {spacing} from '../../theme/theme';

// The newest search is added at the top, where it should be seen.
const CONTENT_POSITION = {disabled: true};

function createRows(entries) {
  return groupEntriesByDay(entries).flatMap(day => [
    {type: 'day', key: `day/${day.entries[0].search.id}`, title: day.title},
    ...day.entries.map(entry => ({type: 'entry', key: entry.search.id, entry})),
  ]);
}

export default function HistoryScreen({navigation}) {
  const dispatch = useDispatch();
  const entries = useSelector(selectHistoryEntries);
  const showResults = useShowResults();
  const listRef = useRef(null);
  const confirmSheetRef = useRef(null);
  useScrollToTop(listRef);
  // Renders on each visit, so that "Today" is still right after midnight.
  useIsFocused();

  function openSearch(search) {
    dispatch(reopenSearch(search));
    showResults();
  }

  function renderRow({item}) {
    return item.type === 'day' ? (
      <AppText role="heading" style={styles.day} variant="overline">
        {item.title}
      </AppText>
    ) : (
      <HistoryRow entry={item.entry} onPress={openSearch} />
    );
  }

  const title = (
    <ScreenTitle
      action={
        entries.length > 0 && (
          <TextButton
            label="Clear all"
            onPress={() => confirmSheetRef.current.open()}
          />
        )
      }
      style={styles.title}
      title="History"
    />
  );

  return (
    <View style={styles.screen}>
      <TabHeader
        onLogoPress={() => listRef.current?.scrollToTop({animated: true})}
      />
      {entries.length > 0 ? (
        <FlashList
          data={createRows(entries)}
          getItemType={row => row.type}
          keyExtractor={row => row.key}
          ListHeaderComponent={title}
          maintainVisibleContentPosition={CONTENT_POSITION}
          ref={listRef}
          renderItem={renderRow}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.emptyContent}>
          {title}
          <StateMessage
            {...EMPTY_HISTORY_TEXT}
            actionLabel="Pick a color"
            icon={History}
            onAction={() => navigation.navigate('PickColor')}
          />
        </ScrollView>
      )}
      <ConfirmSheet
        {...CLEAR_HISTORY_TEXT}
        onConfirm={() => dispatch(historyCleared())}
        ref={confirmSheetRef}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  title: {paddingHorizontal: spacing.md},
  day: {
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
  },
  emptyContent: {flexGrow: 1},
});
