import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type PartnerSummary, useListPartnerLinksQuery } from '../../../api/api.generated';
import { EmptyState } from '../../../components/common/EmptyState';
import { Screen } from '../../../components/common/Screen';
import { SegmentChips } from '../../../components/common/SegmentChips';
import { StackHeader } from '../../../components/common/StackHeader';
import { spacing } from '../../../constants/theme';
import type { ScreenProps } from '../../../navigation/routes';
import { QueryContent } from '../../remoteData';
import { PartnerCard } from '../components/PartnerCard';
import { RequestCard } from '../components/RequestCard';
import { PARTNER_LINK_LISTS } from '../linkLists';

export function PartnerLinksScreen({
  route,
  navigation,
}: ScreenProps<'PartnerLinks'>): ReactElement {
  const { t } = useTranslation();
  const { list } = route.params;
  const query = useListPartnerLinksQuery();

  function renderPartners(partners: PartnerSummary[]): ReactElement {
    if (partners.length === 0) {
      return (
        <EmptyState
          icon="account-multiple-outline"
          title={t('partners.lists.emptyTitle')}
          message={t(`partners.lists.${list}.empty`)}
          action={{ label: t('partners.setup.start'), onPress: navigation.goBack }}
        />
      );
    }
    return (
      <FlashList
        data={partners}
        keyExtractor={(partner) => partner.userId}
        contentContainerStyle={styles.content}
        renderItem={({ item }) => (
          <View style={styles.item}>
            {list === 'incoming' ? (
              <RequestCard key={item.userId} sender={item} />
            ) : (
              <PartnerCard partner={item} />
            )}
          </View>
        )}
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <StackHeader title={t('partners.title')} />
          <SegmentChips
            options={PARTNER_LINK_LISTS.map((value) => ({
              value,
              label: t(`partners.lists.${value}.title`),
            }))}
            value={list}
            onChange={(nextList) => navigation.setParams({ list: nextList })}
          />
        </>
      }
    >
      <QueryContent query={query} skeletonHeights={[76, 76, 76]}>
        {(links) => renderPartners(links[list])}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: spacing.xs },
  item: { paddingBottom: spacing.sm },
});
