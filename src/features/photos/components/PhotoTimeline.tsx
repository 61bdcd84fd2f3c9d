import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { PhotoView } from '../../../api/api.generated';
import { spacing } from '../../../constants/theme';
import { ComparisonCard } from './ComparisonCard';
import { PhotoTile } from './PhotoTile';

/** The narrowest tile whose date fits on one line, at the default text size. */
const MIN_TILE_WIDTH = 115;
const MIN_COLUMN_COUNT = 2;

/** `photos` are newest first. */
export function PhotoTimeline({ photos }: { photos: PhotoView[] }): ReactElement {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(width / fontScale / MIN_TILE_WIDTH));
  const oldest = photos.at(-1);
  const newest = photos[0];

  return (
    <FlashList
      data={photos}
      numColumns={columnCount}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={
        oldest && newest && oldest !== newest ? (
          <ComparisonCard before={oldest} after={newest} style={styles.header} />
        ) : null
      }
      renderItem={({ item }) => (
        <PhotoTile
          photo={item}
          onPress={() => navigation.navigate('Photo', { photoId: item.id })}
        />
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
    />
  );
}

// Each tile's own padding adds `spacing.xs` to the gutter.
const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.md },
  header: { margin: spacing.xs, marginBottom: spacing.sm },
});
