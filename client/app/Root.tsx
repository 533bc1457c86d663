import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '@/hooks/useTheme';
import { RecorderHost } from '@/modules/dashcam/RecorderHost';
import { UpdatePrompts } from '@/modules/packages/UpdatePrompts';
import { UndoDelete } from '@/modules/places/UndoDelete';
import { ToastHost } from '@/modules/toasts/ToastHost';
import { allowEveryOrientation } from '@/services/orientation';
import { ScreenStack } from './ScreenStack';

interface RootProps {
  /** Settles once stored state is read and the installed maps are open. */
  started: Promise<void>;
}

export function Root({ started }: RootProps) {
  const { t } = useTranslation();
  const { night, colors } = useTheme();
  const [iconsLoaded, iconsFailed] = useFonts(MaterialCommunityIcons.font);
  const [restored, setRestored] = useState(false);

  useEffect(() => {
    void started.finally(() => setRestored(true));
    void allowEveryOrientation();
  }, [started]);

  // The window behind the app shows at the corners while the screen turns.
  useEffect(() => void setBackgroundColorAsync(colors.surface), [colors]);

  if (!restored || !(iconsLoaded || iconsFailed)) return null;
  const theme = {
    ...DefaultTheme,
    dark: night,
    colors: {
      primary: colors.accentText,
      background: colors.surface,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
  return (
    <NavigationContainer
      theme={theme}
      onReady={hide}
      documentTitle={{ formatter: () => t('common.appName') }}>
      <StatusBar style={night ? 'light' : 'dark'} />
      <ScreenStack />
      <RecorderHost />
      <UpdatePrompts />
      <ToastHost>
        <UndoDelete />
      </ToastHost>
    </NavigationContainer>
  );
}
