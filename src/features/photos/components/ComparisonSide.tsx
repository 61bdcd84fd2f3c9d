import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PhotoView } from '../../../api/api.generated';
import { AppText } from '../../../components/common/AppText';
import { Touchable } from '../../../components/common/Touchable';
import { colors, radii, spacing } from '../../../constants/theme';
import { findPhotoWeightKg } from '../../../domain/media/photoWeight';
import { useFormatters } from '../../../i18n/useFormatters';
import { useAppSelector } from '../../../store/hooks';
import { selectBodyEntries, selectUnits } from '../../../store/rows/selectors';
import { ImageLabel, ServerImage } from '../../media';

export type Side = 'before' | 'after';

interface ComparisonSideProps {
  side: Side;
  photo: PhotoView;
  /** Whether choosing a photo replaces this one. */
  isActive: boolean;
  onPress: () => void;
}

export function ComparisonSide({
  side,
  photo,
  isActive,
  onPress,
}: ComparisonSideProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatWeight } = useFormatters();
  const unit = useAppSelector(selectUnits);
  const weightKg = findPhotoWeightKg(useAppSelector(selectBodyEntries), photo.date);
  const title = t(`photos.compare.${side}`);
  const date = formatDate(photo.date);
  const weight = weightKg === null ? null : formatWeight(weightKg, unit);

  return (
    <Touchable
      role="radio"
      aria-checked={isActive}
      aria-label={[title, date, weight].filter(Boolean).join('\n')}
      onPress={() => onPress()}
      style={styles.side}
      testID={`comparison-${side}`}
    >
      <View style={[styles.ring, isActive && styles.active]}>
        <ServerImage url={photo.imageUrl} style={styles.image}>
          <ImageLabel text={title} />
        </ServerImage>
      </View>
      <AppText variant="detailStrong" isCentered>
        {date}
      </AppText>
      {weight && (
        <AppText variant="caption" color={colors.textSecondary} isCentered>
          {weight}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  side: { flex: 1 },
  ring: {
    marginBottom: spacing.xs,
    padding: spacing.xxs,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radii.card + spacing.xs,
  },
  active: { borderColor: colors.primary },
  image: { aspectRatio: 9 / 16, borderRadius: radii.card },
});
