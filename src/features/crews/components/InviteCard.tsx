import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CrewDetail } from '../../../api/api.generated';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { colors, spacing } from '../../../constants/theme';
import { formatInviteCode } from '../../../domain/inviteCodes';
import { useServices } from '../../../services/ServicesContext';

export function InviteCard({ crew }: { crew: CrewDetail }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const code = formatInviteCode(crew.inviteCode);
  return (
    <Card color={colors.violet} style={styles.card}>
      <View>
        <AppText variant="caption" color={colors.textSecondary} isCentered>
          {t('crews.invite.code')}
        </AppText>
        <AppText variant="title" isCentered selectable style={styles.code} testID="invite-code">
          {code}
        </AppText>
      </View>
      <Button
        label={t('crews.invite.share')}
        icon="share-variant-outline"
        size="medium"
        onPress={() => sharing.shareText(t('crews.invite.text', { name: crew.name, code }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  code: { letterSpacing: 3, writingDirection: 'ltr' },
});
