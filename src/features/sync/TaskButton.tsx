import { useTransition, type ComponentProps, type ReactNode } from 'react';
import { Button } from '@/components/Button';

interface TaskButtonProps extends Omit<ComponentProps<typeof Button>, 'isBusy' | 'onPress'> {
  readonly onPress: () => Promise<void>;
}

/** A button that is busy until its work is done. */
export function TaskButton({ onPress, ...props }: TaskButtonProps): ReactNode {
  const [isBusy, start] = useTransition();
  return <Button isBusy={isBusy} onPress={() => start(onPress)} {...props} />;
}
