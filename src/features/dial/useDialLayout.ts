import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_HEIGHT } from '@/components/frame/ScreenHeader';
import { TIGHT_SCALE } from '@/components/text/Text';
import { clamp } from '@/core/numbers';
import { useNoticesHeight } from '@/hooks/notices/useNoticesHeight';
import { useDockHeight } from '@/hooks/useDockHeight';
import { useIsLowScreen } from '@/hooks/useScreenSize';
import { WIDE_COLUMN_WIDTH } from '@/theme/themes';

/** Fixed, so that the dial never moves under the finger. */
const CAPTION_HEIGHT = { full: 62, oneLine: 22 };
/** Under `usable` a finger cannot pick a ring, which matters only once the rings have names. */
const SIZE = { smallest: 120, usable: 208, comfortable: 300, largest: 520 };
/** The height of what stands under the dial. The chips keep room for a card, shown or not. */
const BELOW = { starters: 240, twoRows: 182, oneRow: 122 };
const SIDE_MARGIN = 8;
const LISTS = { fromWidth: 700, share: 0.4 };

interface DialLayout {
  readonly size: number;
  /** Zero where it gives way to the first launch's buttons, as on the smallest phones. */
  readonly captionHeight: number;
  /** The chips scroll sideways, where two rows have no room or large text would not fit three. */
  readonly hasOneRow: boolean;
  /** Of today's lists beside the dial. Zero on a phone. */
  readonly listsWidth: number;
}

/** The dial is as wide as the screen allows. It cannot scroll, so it shrinks for what is under it. */
export function useDialLayout(isFirstLaunch: boolean): DialLayout {
  const window = useWindowDimensions();
  const width = Math.min(window.width, WIDE_COLUMN_WIDTH);
  const listsWidth = width >= LISTS.fromWidth && !isFirstLaunch ? width * LISTS.share : 0;

  const caption = CAPTION_HEIGHT[useIsLowScreen() ? 'oneLine' : 'full'];
  const taken =
    useSafeAreaInsets().top + HEADER_HEIGHT + caption + useDockHeight({ hasPill: false });
  const notices = useNoticesHeight();
  const room = window.height - taken - notices;
  const hasOneRow = window.fontScale > TIGHT_SCALE || room - BELOW.twoRows < SIZE.comfortable;
  const below = BELOW[isFirstLaunch ? 'starters' : hasOneRow ? 'oneRow' : 'twoRows'];

  const height = room - below * Math.max(1, window.fontScale);
  const captionHeight = isFirstLaunch && height < SIZE.smallest ? 0 : caption;
  const fitting = Math.min(width - listsWidth - 2 * SIDE_MARGIN, height + caption - captionHeight);
  const least = isFirstLaunch || notices > 0 ? SIZE.smallest : SIZE.usable;
  return { size: clamp(fitting, least, SIZE.largest), captionHeight, hasOneRow, listsWidth };
}
