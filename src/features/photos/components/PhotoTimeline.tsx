import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { PhotoView } from '../../../api/api.generated';
import { spacing } from '../../../constants/theme';
import { ComparisonCard } from './ComparisonCard';
import { PhotoTile } from './PhotoTile';

const COLUMN_COUNT = 3;

/** `photos` are newest first. */
export function PhotoTimeline({ photos }: { photos: PhotoView[] }): ReactElement {
  const navigation = useNavigation();
  const oldest = photos.at(-1);
  const newest = photos[0];

  return (
    <FlashList
      data={photos}
      numColumns={COLUMN_COUNT}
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
