import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from '@/src/app/App';
import { createAppRuntime } from '@/src/app/createAppRuntime';
import { createDeviceServices } from '@/src/device/createDeviceServices';

void preventAutoHideAsync();

const runtime = createAppRuntime(createDeviceServices());

registerRootComponent(() => createElement(App, { runtime }));
