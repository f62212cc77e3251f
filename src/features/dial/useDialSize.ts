import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { clamp } from '@/core/numbers';
import { DIAL } from '@/domain/dial/geometry';
import { useDockHeight } from '@/hooks/useDockHeight';
import { useLostTimer } from '@/hooks/useLostTimer';
import { useStorageTrouble } from '@/hooks/useStorageTrouble';
import { CAPTION_HEIGHT } from './DialCaption';

const SMALLEST = 150;
const LARGEST = 520;
const SIDE_MARGIN = 8;
const HEADER_HEIGHT = 60;
const NOTICE_HEIGHT = 130;
const ALL_BELOW = 200;

/** As wide as the screen allows. The dial cannot scroll, so it shrinks to leave `roomBelow`. */
export function useDialSize(roomBelow: number): number {
  const { width, height } = useWindowDimensions();
  const taken =
    useSafeAreaInsets().top + HEADER_HEIGHT + CAPTION_HEIGHT + useDockHeight({ hasPill: false });
  const notices = [useStorageTrouble(), useLostTimer()].filter(Boolean);
  const room = height - taken - notices.length * NOTICE_HEIGHT;
  // Past a phone's size, the dial grows only once everything under it shows.
  const tallest = Math.min(room - roomBelow, Math.max(DIAL.size, room - ALL_BELOW));
  return clamp(Math.min(width - 2 * SIDE_MARGIN, tallest), SMALLEST, LARGEST);
}
