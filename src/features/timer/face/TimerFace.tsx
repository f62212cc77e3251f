import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FaceLayer } from '@/components/face/FaceLayer';
import { HourMarks } from '@/components/face/HourMarks';
import { DIAL, RINGS } from '@/domain/dial/geometry';
import { useTheme } from '@/hooks/useTheme';
import { WhileRunning } from '../WhileRunning';
import { ClockRing } from './ClockRing';
import { SessionRing } from './SessionRing';
import { TimerReadout } from './TimerReadout';

/** On a smaller face the numerals could not be read, so the rings take their room. */
const SMALLEST_WITH_NUMERALS = 230;
/** With no face, the readout is as large as it would be in one of this size. */
const READOUT_ALONE = 300;

interface TimerFaceProps {
  readonly size: number | null;
  readonly height: number;
}

export function TimerFace({ size, height }: TimerFaceProps): ReactNode {
  const { tw } = useTheme();
  const hasNumerals = size !== null && size >= SMALLEST_WITH_NUMERALS;
  const side = size && (hasNumerals ? size : (size * DIAL.size) / (2 * RINGS.rim + 16));
  return (
    <View style={[tw`items-center justify-center`, { minHeight: height }]}>
      {side !== null && (
        <View pointerEvents="none" style={[tw`absolute`, { width: side, height: side }]}>
          <FaceLayer>
            {hasNumerals && <HourMarks />}
            <WhileRunning>
              {(session) => (
                <>
                  <ClockRing session={session} />
                  <SessionRing session={session} />
                </>
              )}
            </WhileRunning>
          </FaceLayer>
        </View>
      )}
      <WhileRunning>
        {(session) => <TimerReadout session={session} faceSize={side ?? READOUT_ALONE} />}
      </WhileRunning>
    </View>
  );
}
