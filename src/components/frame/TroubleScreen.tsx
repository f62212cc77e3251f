import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { OpenProblem } from '@/data/disk';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { Button } from '../controls/Button';
import { Icon } from '../Icon';
import { Text } from '../text/Text';

interface TroubleScreenProps {
  readonly trouble: OpenProblem | 'crash';
  readonly onRetry: () => void;
  readonly onSkip?: () => void;
}

/** Stands in for the whole app when that cannot be shown. */
export function TroubleScreen({ trouble, onRetry, onSkip }: TroubleScreenProps): ReactNode {
  const { tw } = useTheme();
  return (
    <ScrollView
      role="main"
      style={tw`bg-page`}
      contentContainerStyle={tw`column grow items-center justify-center gap-3 px-8 py-16`}
    >
      <Icon name="alert-circle-outline" size={44} color="caution" />
      <Text variant="figure" role="heading" style={tw`text-center`}>
        {t(`trouble.${trouble}.title`)}
      </Text>
      <Text color="soft" style={tw`pb-3 text-center`}>
        {t(`trouble.${trouble}.text`)}
      </Text>
      <Button label={t('common.tryAgain')} onPress={onRetry} style={tw`min-w-52`} />
      {onSkip && (
        <>
          <Button kind="tinted" label={t('trouble.skip')} onPress={onSkip} style={tw`min-w-52`} />
          <Text variant="small" style={tw`text-center`}>
            {t('trouble.skip.hint')}
          </Text>
        </>
      )}
    </ScrollView>
  );
}
