import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/App';
import { reportError } from '@/lib/errors/reportError';
import { createFixBatchHandler } from '@/lib/recording/createFixBatchHandler';
import { createServices } from '@/lib/services/createServices';
import { createNativePlatform } from '@/platform/native/createNativePlatform';
import { defineLocationTask } from '@/platform/native/defineLocationTask';
import { readNativeConfig } from '@/platform/native/readNativeConfig';

// Created at module scope: the screens and the background task share one recorder.
const config = readNativeConfig();
const services = createServices(createNativePlatform(config), config);
defineLocationTask(createFixBatchHandler(services));

preventAutoHideAsync().catch(reportError);
registerRootComponent(() => createElement(App, { services }));
