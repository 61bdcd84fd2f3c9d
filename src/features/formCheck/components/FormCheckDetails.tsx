import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FormCheckView } from '../../../api/api.generated';
import { RecordJobStatus } from '../../media';
import { FilmingGuide } from './FilmingGuide';
import { FormCheckFindings } from './FormCheckFindings';
import { FrameCard } from './FrameCard';
import { HeroFrame } from './HeroFrame';
import { type Playback, PlaybackSheet } from './PlaybackSheet';

export function FormCheckDetails({ formCheck }: { formCheck: FormCheckView }): ReactElement {
  const { t } = useTranslation();
  const [playback, setPlayback] = useState<Playback | null>(null);
  const { job, lift, result, thumbnailUrl, videoUrl } = formCheck;
  const heroFrame = result?.fixes[0]?.frame ?? result?.frame ?? null;

  function playFromHeroFrame(): void {
    setPlayback({
      title: t(`terms.trackedLift.${lift}`),
      startSeconds: heroFrame?.timeSeconds ?? 0,
    });
  }

  return (
    <>
      {result?.unclearReason ? (
        <>
          <FrameCard
            title={t('formCheck.unclear.title')}
            message={t(`formCheck.unclear.${result.unclearReason}`)}
            imageUrl={thumbnailUrl}
            onPlay={playFromHeroFrame}
          />
          <FilmingGuide lift={lift} />
        </>
      ) : (
        <>
          <HeroFrame frame={heroFrame} thumbnailUrl={thumbnailUrl} onPlay={playFromHeroFrame} />
          {result ? (
            <FormCheckFindings result={result} onPlay={setPlayback} />
          ) : (
            <RecordJobStatus
              jobState={job}
              tag="formChecks"
              pendingLabel={t('formCheck.pending')}
            />
          )}
        </>
      )}
      {playback && (
        <PlaybackSheet videoUrl={videoUrl} playback={playback} onClose={() => setPlayback(null)} />
      )}
    </>
  );
}
