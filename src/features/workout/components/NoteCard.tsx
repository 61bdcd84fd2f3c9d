import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { colors, spacing } from '../../../constants/theme';
import { isolateText } from '../../../i18n/bidi';

const PREVIEW_LINE_COUNT = 4;

interface NoteCardProps {
  notes: string;
  /** Opens the note for editing. The card then shows only its first lines. */
  onPress?: () => void;
}

export function NoteCard({ notes, onPress }: NoteCardProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Icon name="note-text-outline" size={20} color={colors.textSecondary} />
      <AppText variant="detail" numberOfLines={onPress && PREVIEW_LINE_COUNT} style={styles.text}>
        {isolateText(notes)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md },
  text: { flex: 1 },
});
