import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { colors, spacing } from '../../../constants/theme';
import { PlayableImage } from './PlayableImage';

interface FrameCardProps {
  /** The reps that the card is about. */
  overline?: string;
  title: string;
  message: string;
  imageUrl: string;
  onPlay: () => void;
}

/** A finding beside its frame. Pressing it plays the video. */
export function FrameCard({
  overline,
  title,
  message,
  imageUrl,
  onPlay,
}: FrameCardProps): ReactElement {
  const { t } = useTranslation();
  const label = [title, overline, message, t('formCheck.play')].filter(Boolean).join('\n');
  return (
    <Card onPress={onPlay} accessibilityLabel={label} style={styles.card}>
      <PlayableImage url={imageUrl} markSize={26} style={styles.image} />
      <View style={styles.texts}>
        {overline ? (
          <AppText variant="captionStrong" color={colors.orange}>
            {overline}
          </AppText>
        ) : null}
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="detail" color={colors.textSecondary}>
          {message}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: spacing.md },
  image: { width: 88, height: 104 },
  texts: { flex: 1, justifyContent: 'center', gap: spacing.xxs },
});
