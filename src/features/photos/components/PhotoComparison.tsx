import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { PhotoView } from '../../../api/api.generated';
import { EmptyState } from '../../../components/common/EmptyState';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { spacing } from '../../../constants/theme';
import { ComparisonSide, type Side } from './ComparisonSide';
import { ComparisonStats } from './ComparisonStats';
import { PhotoTile } from './PhotoTile';

/** Fits a date with its year on one line, at the default text size. */
const TILE_WIDTH = 122;

const CHOICE_TITLE_KEYS = {
  before: 'photos.compare.chooseBefore',
  after: 'photos.compare.chooseAfter',
} as const;

/** `photos` are newest first. The oldest is compared with the newest until the user chooses. */
export function PhotoComparison({ photos }: { photos: PhotoView[] }): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [activeSide, setActiveSide] = useState<Side>('before');
  const [chosenIds, setChosenIds] = useState<Partial<Record<Side, string>>>({});
  const before = photos.find(({ id }) => id === chosenIds.before) ?? photos.at(-1);
  const after = photos.find(({ id }) => id === chosenIds.after) ?? photos[0];

  if (photos.length < 2 || !before || !after) {
    const message = t('photos.compare.needsTwo');
    return <EmptyState icon="compare" title={t('photos.emptyTitle')} message={message} />;
  }

  const photosBySide = { before, after };
  return (
    <>
      <View role="radiogroup" style={styles.pair}>
        {(['before', 'after'] as const).map((side) => (
          <ComparisonSide
            key={side}
            side={side}
            photo={photosBySide[side]}
            isActive={side === activeSide}
            onPress={() => setActiveSide(side)}
          />
        ))}
      </View>
      <ComparisonStats beforeDate={before.date} afterDate={after.date} />
      <SectionHeader title={t(CHOICE_TITLE_KEYS[activeSide])} />
      <FlatList
        key={activeSide}
        horizontal
        role="radiogroup"
        // Each side's usual choice comes first: the oldest for before, the newest for after.
        data={activeSide === 'before' ? [...photos].reverse() : photos}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <PhotoTile
            photo={item}
            isSelected={item.id === photosBySide[activeSide].id}
            onPress={() => setChosenIds({ ...chosenIds, [activeSide]: item.id })}
            style={{ width: TILE_WIDTH * fontScale }}
          />
        )}
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.stripContent}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', marginHorizontal: -spacing.xs },
  strip: { flexGrow: 0, marginHorizontal: -spacing.lg },
  stripContent: { paddingHorizontal: spacing.md },
});
