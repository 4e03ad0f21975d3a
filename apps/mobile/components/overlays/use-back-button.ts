import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the caller is mounted, Android's back button runs `onPress` and does not reach the navigator. */
export function useBackButton(onPress?: () => void): void {
  const handlePress = useEffectEvent(() => {
    onPress?.();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
    return () => subscription.remove();
  }, []);
}
