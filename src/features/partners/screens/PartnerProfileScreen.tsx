import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useGetPartnerQuery } from '../../../api/api.generated';
import { getErrorCode } from '../../../api/errors';
import { Screen } from '../../../components/common/Screen';
import { StackHeader } from '../../../components/common/StackHeader';
import { spacing } from '../../../constants/theme';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { selectIsOnline } from '../../../store/sync/selectors';
import { FeedList } from '../../feed';
import { QueryContent } from '../../remoteData';
import { LinkFooter } from '../components/LinkFooter';
import { PartnerMenu } from '../components/PartnerMenu';
import { PartnerOverview } from '../components/PartnerOverview';

export function PartnerProfileScreen({ route }: ScreenProps<'PartnerProfile'>): ReactElement {
  const { t } = useTranslation();
  const { userId } = route.params;
  const query = useGetPartnerQuery({ partnerId: userId }, { refetchOnMountOrArgChange: true });
  const isOnline = useAppSelector(selectIsOnline);
  const partner = getErrorCode(query.error) === 'not_found' ? undefined : query.currentData;
  const canAnswer = partner && partner.linkState !== 'accepted' && isOnline && !query.error;

  return (
    <Screen
      isScrollable={false}
      header={<StackHeader actions={partner && <PartnerMenu partner={partner} />} />}
      footer={canAnswer && <LinkFooter partner={partner} />}
    >
      <QueryContent query={query} skeletonHeights={[168, 320, 76]}>
        {(profile) =>
          profile.linkState === 'accepted' ? (
            <FeedList
              source={{ collection: 'partners', id: userId }}
              header={<PartnerOverview partner={profile} />}
              emptyMessage={t('partners.profile.noWorkouts')}
            />
          ) : (
            <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
              <PartnerOverview partner={profile} />
            </ScrollView>
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
