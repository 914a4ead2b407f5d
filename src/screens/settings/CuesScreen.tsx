import { useState, type ReactNode } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { Notice } from '../../components/Notice';
import { SaveFailureNotice } from '../../components/SaveFailureNotice';
import { Screen } from '../../components/Screen';
import type { CueKind } from '../../domain/cue';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { AudioOffNotice } from './AudioOffNotice';
import { CuePreviewRow } from './CuePreviewRow';
import { listCuePreviews } from './cuePreviews';
import { useProfileUpdate } from './useProfileUpdate';

const REDUCED_CUES_FOOTNOTE = '“Fewer cues” is on, so “Back in zone” makes no sound.';

export function CuesScreen(): ReactNode {
  const { cuePlayer } = useServices();
  const { profile, updateProfile, hasFailed: hasUpdateFailed } = useProfileUpdate();
  const [lastPlayedKind, setLastPlayedKind] = useState<CueKind | null>(null);
  const playback = useAction((kind: CueKind) => {
    setLastPlayedKind(kind);
    return cuePlayer.previewCue(kind);
  });

  return (
    <Screen
      title="Try the cues"
      subtitle="Tap one to hear and feel it. Set the volume with your phone’s buttons while it plays."
      footer={
        playback.hasFailed && (
          <Notice tone="danger" message="That cue didn’t play. End any call, then try again." />
        )
      }
    >
      {!profile.audioOn && <AudioOffNotice onEnable={() => updateProfile({ audioOn: true })} />}
      {hasUpdateFailed && <SaveFailureNotice />}
      <ListGroup footnote={profile.cueFrequency === 'reduced' ? REDUCED_CUES_FOOTNOTE : undefined}>
        {listCuePreviews(profile).map((preview) => (
          <CuePreviewRow
            key={preview.kind}
            preview={preview}
            isPlaying={playback.isRunning && preview.kind === lastPlayedKind}
            onPlay={() => playback.runAction(preview.kind)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
