import type { ReactElement } from 'react';

import { FrequencyCard } from './FrequencyCard';
import { VolumeCard } from './VolumeCard';

export function VolumeSegment(): ReactElement {
  return (
    <>
      <VolumeCard />
      <FrequencyCard />
    </>
  );
}
