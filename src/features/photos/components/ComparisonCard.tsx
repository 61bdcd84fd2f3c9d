import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { PhotoView } from '../../../api/api.generated';
import { Card } from '../../../components/common/Card';
import { ListRow } from '../../../components/common/ListRow';
import { spacing } from '../../../constants/theme';
import { useFormatters } from '../../../i18n/useFormatters';
import { ServerImage } from '../../media';

interface ComparisonCardProps {
  before: PhotoView;
  after: PhotoView;
  style: StyleProp<ViewStyle>;
}

export function ComparisonCard({ before, after, style }: ComparisonCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();

  return (
    <Card style={[styles.card, style]}>
      <ListRow
        title={t('photos.compare.title')}
        subtitle={`${formatDate(before.date)} – ${formatDate(after.date)}`}
        onPress={() => navigation.navigate('PhotoComparison')}
        leading={
          <View style={styles.pair}>
            {[before, after].map(({ id, thumbnailUrl }) => (
              <ServerImage key={id} url={thumbnailUrl} style={styles.thumbnail} />
            ))}
          </View>
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, paddingVertical: spacing.xxs },
  pair: { flexDirection: 'row', gap: spacing.xxs },
  thumbnail: { width: 36, height: 52, borderRadius: spacing.sm },
});
