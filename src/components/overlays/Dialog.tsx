import { useEffect, type ReactNode } from 'react';
import { Animated, Keyboard, ScrollView, View } from 'react-native';
import { useEntrance } from '@/hooks/motion/useEntrance';
import { useTheme } from '@/hooks/useTheme';
import type { OpenQuestion } from '@/state/questionStore';
import { Button } from '../controls/Button';
import { ButtonRow } from '../controls/ButtonRow';
import { Icon } from '../Icon';
import { Text } from '../text/Text';

export function Dialog({
  icon,
  title,
  text,
  yes,
  no,
  neither,
  isDestructive,
  answer,
}: OpenQuestion): ReactNode {
  const { tw } = useTheme();
  const scale = useEntrance(0.94, 1);
  const tone = isDestructive ? 'alarm' : 'action';
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Animated.View
      style={[
        tw`outlined floating m-auto max-h-[85%] w-[90%] max-w-95 rounded-sheet`,
        { transform: [{ scale }] },
      ]}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={tw`gap-2 p-5`}>
        <View
          style={tw`h-13 w-13 items-center justify-center self-center rounded-full bg-${tone}-tint`}
        >
          <Icon name={icon} size={24} color={tone} />
        </View>
        <Text variant="heading" role="heading" aria-level={2} style={tw`text-center`}>
          {title}
        </Text>
        <Text color="soft" style={tw`pb-3 text-center`}>
          {text}
        </Text>
        <ButtonRow>
          <Button kind="tinted" label={no} onPress={() => answer(false)} />
          <Button
            kind={isDestructive ? 'destructive' : 'solid'}
            label={yes}
            onPress={() => answer(true)}
          />
        </ButtonRow>
        {neither && <Button isCompact kind="quiet" label={neither} onPress={() => answer(null)} />}
      </ScrollView>
    </Animated.View>
  );
}
