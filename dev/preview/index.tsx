import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createServices } from '@/lib/services/createServices';

import { createPreviewPlatform } from './createPreviewPlatform';
import { installAirplaneMode } from './device/airplaneMode';
import { startSimulatedGps } from './location/simulatedLocation';
import { installThumbnailCache } from './map/installThumbnailCache';
import { previewConfig } from './previewConfig';
import { PreviewShell } from './shell/PreviewShell';

installAirplaneMode(previewConfig.apiUrl);
installThumbnailCache(previewConfig.apiUrl);
const services = createServices(createPreviewPlatform(), previewConfig);
startSimulatedGps(services);

function PreviewApp() {
  return (
    <PreviewShell>
      <App services={services} />
    </PreviewShell>
  );
}

registerRootComponent(PreviewApp);
