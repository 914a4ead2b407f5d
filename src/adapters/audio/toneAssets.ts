import goalMet from '../../../assets/tones/goalMet.wav';
import high from '../../../assets/tones/high.wav';
import inZone from '../../../assets/tones/inZone.wav';
import low from '../../../assets/tones/low.wav';
import notice from '../../../assets/tones/notice.wav';
import signalLost from '../../../assets/tones/signalLost.wav';
import upperLimit from '../../../assets/tones/upperLimit.wav';
import type { CueTone } from '../../domain/cue';

/** Metro asset ids of the files that `npm run generate:tones` writes. */
export const TONE_ASSETS: Record<CueTone, number> = {
  goalMet,
  high,
  inZone,
  low,
  notice,
  signalLost,
  upperLimit,
};
