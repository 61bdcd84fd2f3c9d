import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { IconButton } from '../../../components/common/IconButton';
import { LargeHeader } from '../../../components/common/LargeHeader';
import { Screen } from '../../../components/common/Screen';
import { SegmentChips } from '../../../components/common/SegmentChips';
import { spacing } from '../../../constants/theme';
import type { TabRoutes } from '../../../navigation/routes';
import { BodySegment } from '../components/body/BodySegment';
import { DotsSegment } from '../components/dots/DotsSegment';
import { HeatmapSegment } from '../components/heatmap/HeatmapSegment';
import { MusclesSegment } from '../components/muscles/MusclesSegment';
import { PowerSegment } from '../components/power/PowerSegment';
import { VolumeSegment } from '../components/volume/VolumeSegment';

const SEGMENTS = ['power', 'body', 'volume', 'dots', 'muscles', 'heatmap'] as const;

const COMPONENTS_BY_SEGMENT = {
  power: PowerSegment,
  body: BodySegment,
  volume: VolumeSegment,
  dots: DotsSegment,
  muscles: MusclesSegment,
  heatmap: HeatmapSegment,
};

export function AnalyticsScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Analytics'>): ReactElement {
  const { t } = useTranslation();
  const rootNavigation = useNavigation();
  const scrollViewRef = useRef<ScrollView>(null);
  const segment = route.params?.segment ?? 'power';
  const Segment = COMPONENTS_BY_SEGMENT[segment];
  const header = (
    <>
      <LargeHeader
        title={t('common.tabs.analytics')}
        actions={
          segment === 'body' && (
            <IconButton
              icon="plus"
              label={t('body.addEntry')}
              onPress={() => rootNavigation.navigate('BodyEntryForm')}
              testID="add-body-entry"
            />
          )
        }
      />
      <SegmentChips
        options={SEGMENTS.map((value) => ({ value, label: t(`analytics.segment.${value}`) }))}
        value={segment}
        onChange={(nextSegment) => navigation.setParams({ segment: nextSegment })}
      />
    </>
  );
  // Each segment has its own scroll view, so that it opens at the top.
  return (
    <Screen header={header} isScrollable={false}>
      <ScrollView
        ref={scrollViewRef}
        key={segment}
        tabIndex={0}
        contentContainerStyle={styles.content}
      >
        <Segment scrollToTop={() => scrollViewRef.current?.scrollTo({ y: 0 })} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
