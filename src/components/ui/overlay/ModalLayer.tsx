import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { durationsMs } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

import { useBackHandler } from '../useBackHandler';
import { Portal } from './Portal';

interface ModalLayerProps {
  /** Called by a tap on the backdrop, Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

/** Shows `children` above the app, over a backdrop, for as long as it is mounted. */
export function ModalLayer({ onDismiss, children }: ModalLayerProps) {
  const { colors } = useTheme();
  useBackHandler(onDismiss);

  // Runs before the portal mounts `children`, so a field with `autoFocus` keeps its keyboard.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <StatusBar style="light" />
      <View onAccessibilityEscape={onDismiss} style={StyleSheet.absoluteFill}>
        <Animated.View
          entering={FadeIn.duration(durationsMs.normal)}
          exiting={FadeOut.duration(durationsMs.normal)}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
        >
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={onDismiss}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
        {children}
      </View>
    </Portal>
  );
}
