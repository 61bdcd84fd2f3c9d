import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useListPartnerLinksQuery } from '../../../api/api.generated';
import { AppText } from '../../../components/common/AppText';
import { AvatarStack } from '../../../components/common/AvatarStack';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { colors, spacing } from '../../../constants/theme';
import { PARTNER_LINK_LISTS } from '../linkLists';
import { RequestCard } from './RequestCard';

/** The newest incoming request, and a shortcut to each list that has anyone in it. */
export function LinkOverview(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: links } = useListPartnerLinksQuery();
  if (!links) return null;

  const [newestSender] = links.incoming;
  // A single incoming request is already on screen.
  const shortcuts = PARTNER_LINK_LISTS.filter(
    (list) => links[list].length > (list === 'incoming' ? 1 : 0),
  );

  return (
    <>
      {newestSender && <RequestCard key={newestSender.userId} sender={newestSender} />}
      {shortcuts.length > 0 && (
        <View style={styles.shortcuts}>
          {shortcuts.map((list) => (
            <Card
              key={list}
              onPress={() => navigation.navigate('PartnerLinks', { list })}
              style={styles.shortcut}
              testID={`partner-links-${list}`}
            >
              <AvatarStack names={links[list].map((partner) => partner.displayName)} maxCount={3} />
              <AppText variant="detailStrong" style={styles.label}>
                {t(`partners.lists.${list}.title`)}
              </AppText>
              <Icon name="chevron-right" size={20} color={colors.textSecondary} />
            </Card>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  shortcut: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  label: { flexGrow: 1, flexShrink: 1 },
});
