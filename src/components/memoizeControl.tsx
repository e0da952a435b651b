import { type ComponentType, memo } from 'react';

import { useStableCallback } from '@/hooks/useStableCallback';

/** Like `memo`, but a new `onPress` function causes no render. A press calls the latest one. */
export function memoizeControl<Props extends { onPress?: () => void }>(
  Control: ComponentType<Props>,
): ComponentType<Props> {
  const MemoizedControl: ComponentType<Props> = memo(Control);

  return function StableControl(props: Props) {
    const handlePress = useStableCallback(() => props.onPress?.());
    return <MemoizedControl {...props} onPress={props.onPress && handlePress} />;
  };
}
