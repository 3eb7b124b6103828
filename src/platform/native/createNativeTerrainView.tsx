import { useEffect, useRef, useState, type ComponentType } from 'react';
import { Linking } from 'react-native';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';

import type { AppConfig } from '@/platform/config';
import type { TerrainViewProps } from '@/platform/terrain';

import { buildPoseScript, buildTerrainPage } from './terrainPage';

/** Returns null when the build has no Google Maps key. */
export function createNativeTerrainView({
  apiUrl,
  googleMapsApiKey,
}: Pick<AppConfig, 'apiUrl' | 'googleMapsApiKey'>): ComponentType<TerrainViewProps> | null {
  if (googleMapsApiKey === null) return null;

  return function NativeTerrainView({ scene, pose, bottomInset, onReady, onError }) {
    const webViewRef = useRef<WebView>(null);
    const [isReady, setIsReady] = useState(false);
    // `baseUrl` is the referrer that the key's restriction must allow.
    const [source] = useState(() => ({
      html: buildTerrainPage(googleMapsApiKey, scene, pose),
      baseUrl: apiUrl,
    }));

    useEffect(() => {
      if (isReady) webViewRef.current?.injectJavaScript(buildPoseScript(pose));
    }, [isReady, pose]);

    function handleMessage({ nativeEvent }: WebViewMessageEvent) {
      if (nativeEvent.data !== 'ready') return onError();
      setIsReady(true);
      onReady();
    }

    return (
      <WebView
        ref={webViewRef}
        source={source}
        // Google's logo and legal links must stay visible above the panel.
        containerStyle={{ marginBottom: bottomInset }}
        scrollEnabled={false}
        onMessage={handleMessage}
        onOpenWindow={({ nativeEvent }) => void Linking.openURL(nativeEvent.targetUrl)}
        onError={onError}
        onRenderProcessGone={onError}
        onContentProcessDidTerminate={onError}
      />
    );
  };
}
