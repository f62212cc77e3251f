import type { ScaledSize } from 'react-native';
import { HEADER_HEIGHT } from '@/components/frame/ScreenHeader';
import { TIGHT_SCALE } from '@/components/text/Text';

/** The heights of what surrounds the face, each with its gap, at the usual text size. */
const HEIGHTS = { frame: HEADER_HEIGHT + 16, activity: 44, intrusion: 24, facts: 76 };
/** Until they are measured: an overrun, a language or large text can each add a row. */
export const USUAL_CONTROLS_HEIGHT = 104;
const FACE = { largest: 460, smallest: 150, readoutOnly: 72 };

interface TimerLayout {
  /** Whether the note stands under the category, and not beside it. */
  readonly isNoteBelow: boolean;
  /** Whether the planned times go under the buttons, where they may need scrolling to. */
  readonly areFactsLast: boolean;
  readonly faceHeight: number;
  /** Null where only the readout fits. */
  readonly faceSize: number | null;
}

/** Gives the face whatever room is left once every button shows without scrolling. */
export function timerLayout(
  { width, height, fontScale }: ScaledSize,
  controlsHeight: number,
): TimerLayout {
  const { frame, activity, intrusion, facts } = HEIGHTS;
  const isTextLarge = fontScale > TIGHT_SCALE;
  const room = height - frame - activity * (isTextLarge ? 2 : 1) - intrusion - controlsHeight;

  // The face comes before the facts, but the facts before empty space.
  const areFactsLast =
    isTextLarge || room - facts < (room >= FACE.smallest ? FACE.smallest : FACE.readoutOnly);
  const faceHeight = room - (areFactsLast ? 0 : facts);
  return {
    isNoteBelow: isTextLarge,
    areFactsLast,
    faceHeight: Math.max(faceHeight, FACE.readoutOnly),
    faceSize:
      faceHeight < FACE.smallest ? null : Math.min(width - 16, faceHeight - 8, FACE.largest),
  };
}
