import { App } from '@/App';
import { FIELD_ZOOM } from '@/src/constants/map';
import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';

import { DevControls } from './controls/DevControls';
import { createDevEnvironment } from './createDevEnvironment';
import { getFieldCorner } from './map/farmland';
import { FarmlandMapView, mountedMaps } from './map/FarmlandMapView';

const DEFAULT_CAMERA = { center: getFieldCorner(0, 0), zoom: FIELD_ZOOM };

// The sheet library calls this React Native function on blur; react-native-web has only its former name.
TextInput.State.currentlyFocusedInput ??= TextInput.State.currentlyFocusedField as never;

void createDevEnvironment().then((environment) => {
  Object.assign(window, { plotpace: { ...environment, mountedMaps } });
  registerRootComponent(() => (
    <div className="dev-page">
      <main className="dev-phone">
        <App runtime={environment.runtime} MapView={FarmlandMapView} defaultCamera={DEFAULT_CAMERA} />
      </main>
      <DevControls environment={environment} />
    </div>
  ));
});
