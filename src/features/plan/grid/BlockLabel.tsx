import { memo, type ReactNode } from 'react';
import type { TextStyle } from 'react-native';
import { Text } from '@/components/text/Text';
import { clamp } from '@/core/numbers';
import { breaksAnywhere } from '@/core/text';
import { dotted } from '@/i18n/strings';

const TYPE = {
  tight: { fontSize: 10, lineHeight: 11, paddingLeft: 2.5, letterSpacing: -0.2 },
  usual: { fontSize: 10.5, lineHeight: 11, paddingLeft: 3.5 },
  roomy: { fontSize: 13, lineHeight: 15, paddingLeft: 6 },
} satisfies Record<string, TextStyle>;

const TOP_INSET = 3;
export const LEAST_LABEL_HEIGHT = 14;

/** The least widths for level text, for an item's length, and for each larger type. */
export const BLOCK_WIDTH = { level: 28, usual: 42, withLength: 50, roomy: 64, wide: 130 };

interface BlockLabelProps {
  readonly name: string;
  /** Stands for the name, unless there is room for both. */
  readonly label?: string | null;
  /** A last line, shown where it fits. */
  readonly detail?: string;
  readonly color: string;
  /** The block's colour, where the words must hide what runs behind them. */
  readonly ground?: string;
  /** The part of the block that the label may fill. */
  readonly top: number;
  readonly width: number;
  readonly height: number;
  /** The width of the block's border, which takes no room from the label. */
  readonly outline?: number;
}

/** A word a line and the rest on the last, so that a long word is cut short and not broken in two. */
function linesOf(name: string, most: number): string[] {
  const words = name.split(' ');
  const rest = words.splice(most - 1).join(' ');
  return rest ? [...words, rest] : words;
}

/** As wide as the words, and with its shadow a little more. */
const backingOf = (ground?: string): TextStyle | null =>
  ground
    ? { alignSelf: 'flex-start', backgroundColor: ground, boxShadow: `3px 0 0 ${ground}` }
    : null;

/** In a narrow block the name runs downwards, as on a book's spine, or is cut to its initial. */
function SpineLabel({
  name,
  color,
  ground,
  top,
  width,
  height,
  outline = 0,
}: BlockLabelProps): ReactNode {
  const middle = top + (height - TYPE.usual.lineHeight) / 2;
  const isTall = height >= BLOCK_WIDTH.level;
  const placing: TextStyle = isTall
    ? {
        width: height,
        maxWidth: height,
        left: (width - height) / 2,
        transform: [{ rotate: '90deg' }],
      }
    : { width, paddingLeft: 0, textAlign: 'center' };
  return (
    <Text
      weight="bold"
      numberOfLines={1}
      allowFontScaling={false}
      style={[
        TYPE.usual,
        { position: 'absolute', top: middle, margin: -outline, color },
        placing,
        backingOf(ground),
      ]}
    >
      {isTall ? name : [...name][0]}
    </Text>
  );
}

/** As much of a name as its block has room for. The list is the view for large text. */
export const BlockLabel = memo(function BlockLabel(props: BlockLabelProps): ReactNode {
  const { name, label, detail, color, ground, top, width, height, outline = 0 } = props;
  const title = label || name;
  if (width < BLOCK_WIDTH.level) return <SpineLabel {...props} name={title} />;

  const type =
    TYPE[width >= BLOCK_WIDTH.roomy ? 'roomy' : width >= BLOCK_WIDTH.usual ? 'usual' : 'tight'];
  const room = Math.max(1, Math.floor(height / type.lineHeight));
  const details = detail && room > 1 ? [detail] : [];
  const wraps = breaksAnywhere(title);
  const nameLines =
    width >= BLOCK_WIDTH.wide
      ? [dotted(name, label)]
      : linesOf(title, wraps ? 1 : room - details.length);
  const lines = [...nameLines, ...details];
  const inset = clamp((height - lines.length * type.lineHeight) / 2, 0, TOP_INSET);
  const spareLines = Math.floor((height - inset) / type.lineHeight) - lines.length;
  return lines.map((line, index) => (
    <Text
      key={index}
      weight={index < nameLines.length ? 'bold' : 'regular'}
      numberOfLines={wraps && index === 0 ? 1 + Math.max(0, spareLines) : 1}
      allowFontScaling={false}
      style={[
        type,
        { color, marginHorizontal: -outline, marginTop: index === 0 ? top + inset - outline : 0 },
        backingOf(ground),
      ]}
    >
      {line}
    </Text>
  ));
});
