import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PartnerSummary } from '../../../api/api.generated';
import { Avatar } from '../../../components/common/Avatar';
import { Card } from '../../../components/common/Card';
import { ListRow } from '../../../components/common/ListRow';
import { colors, spacing } from '../../../constants/theme';
import { useFormatters } from '../../../i18n/useFormatters';
import { usePartnerCaption } from '../hooks/usePartnerCaption';
import { AnswerButtons } from './AnswerButtons';

export function RequestCard({ sender }: { sender: PartnerSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPercent } = useFormatters();
  const getCaption = usePartnerCaption();
  const { compatibility, displayName, userId } = sender;
  const matchText =
    compatibility === null
      ? undefined
      : t('partners.match', { percent: formatPercent(compatibility) });

  return (
    <Card color={colors.violet} style={styles.card} testID="request-card">
      <ListRow
        leading={<Avatar name={displayName} />}
        title={t('partners.link.incoming', { name: displayName })}
        subtitle={getCaption(sender, matchText)}
        onPress={() => navigation.navigate('PartnerProfile', { userId })}
      />
      <AnswerButtons sender={sender} size="small" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, paddingTop: spacing.xs },
});
