import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { PhotoView } from '../../../api/api.generated';
import { Touchable } from '../../../components/common/Touchable';
import { colors, radii, spacing } from '../../../constants/theme';
import { useFormatters } from '../../../i18n/useFormatters';
import { selectToday } from '../../../store/clock/clockSlice';
import { useAppSelector } from '../../../store/hooks';
import { ImageLabel, ServerImage } from '../../media';

interface PhotoTileProps {
  photo: PhotoView;
  onPress: () => void;
  /** Makes the tile one option of a choice. */
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function PhotoTile({ photo, onPress, isSelected, style }: PhotoTileProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDay } = useFormatters();
  const today = useAppSelector(selectToday);

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={t('photos.photoLabel', { date: formatDate(photo.date) })}
      onPress={() => onPress()}
      style={[styles.tile, isSelected && styles.selected, style]}
      testID="photo-tile"
    >
      <ServerImage url={photo.thumbnailUrl} style={styles.image}>
        <ImageLabel isCompact text={formatRelativeDay(photo.date, today)} />
      </ServerImage>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    padding: spacing.xxs,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radii.card,
  },
  selected: { borderColor: colors.primary },
  image: { aspectRatio: 3 / 4 },
});
