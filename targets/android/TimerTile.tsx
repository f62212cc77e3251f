// The library calls components as plain functions, which React Compiler's output does not survive.
'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget, TextWidget, type HexColor } from 'react-native-android-widget';
import type { Scheme } from '@/theme/palette';
import type { TimerView, ViewColors } from '../timerView';

interface Props {
  readonly view: TimerView;
  readonly scheme: Scheme;
}

const BADGE_SIZE = 36;

/** The Home Screen widget. It becomes a bitmap that cannot tick, so it names the planned end. */
export function TimerTile({ view, scheme }: Props): ReactElement {
  const colors = view.colors[scheme] as Record<keyof ViewColors, HexColor>;
  const words = view.running ? view.words[view.phase] : null;

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: view.url }}
      accessibilityLabel={words?.nameFirst ?? view.title}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: 16,
        borderRadius: 16,
        backgroundColor: colors.card,
      }}
    >
      <FlexWidget
        style={{
          width: BADGE_SIZE,
          height: BADGE_SIZE,
          alignItems: 'center',
          justifyContent: 'center',
          borderRadius: BADGE_SIZE / 2,
          backgroundColor: colors.fill,
        }}
      >
        <TextWidget
          text={view.running ? String(view.slot ?? '') : '+'}
          allowFontScaling={false}
          style={{ fontSize: 18, fontWeight: '700', color: colors.onFill }}
        />
      </FlexWidget>
      <FlexWidget style={{ flex: 1, width: 0, marginLeft: 12 }}>
        <TextWidget
          text={view.title}
          maxLines={words ? 1 : 2}
          truncate="END"
          style={{ fontSize: 15, fontWeight: '600', color: words ? colors.soft : colors.ink }}
        />
        {words && (
          <TextWidget
            text={words.time}
            maxLines={1}
            style={{
              // Android shrinks text to fit only in a box of fixed size.
              width: 'match_parent',
              height: 28,
              adjustsFontSizeToFit: true,
              fontSize: 21,
              fontWeight: '700',
              color: view.running && view.phase === 'over' ? colors.fill : colors.ink,
            }}
          />
        )}
      </FlexWidget>
    </FlexWidget>
  );
}
