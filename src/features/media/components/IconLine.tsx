import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Icon, type IconName } from '../../../components/common/Icon';
import { colors, spacing } from '../../../constants/theme';

interface IconLineProps {
  icon: IconName;
  iconColor?: string;
  text: string;
  detail?: string;
}

export function IconLine({
  icon,
  iconColor = colors.textSecondary,
  text,
  detail,
}: IconLineProps): ReactElement {
  return (
    <View accessible style={styles.line}>
      <Icon name={icon} size={20} color={iconColor} />
      <View style={styles.texts}>
        <AppText variant="detail">{text}</AppText>
        {detail ? (
          <AppText variant="caption" color={colors.textSecondary}>
            {detail}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
});
