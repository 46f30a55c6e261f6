import { requireNativeModule } from 'expo';

import { type CallKitTelecom, logNativeError } from './CallKitTelecom';

/** Implemented in modules/proximity-sensor. */
interface ProximitySensor {
  setEnabled(isEnabled: boolean): Promise<void>;
}

/**
 * Enables the proximity sensor while a call uses the earpiece, so that a cheek cannot press a
 * button. Android Telecom leaves this to an app that shows its own call screen.
 */
export function controlProximitySensor(callKit: CallKitTelecom): void {
  const sensor = requireNativeModule<ProximitySensor>('ProximitySensor');

  function updateSensor(): void {
    const { isActive, currentRoute } = callKit.getAudioSession();
    const usesEarpiece = currentRoute.outputs.some(
      ({ portType }) => portType === 'builtInReceiver',
    );
    sensor.setEnabled(isActive && usesEarpiece).catch(logNativeError);
  }

  callKit.addAudioSessionActivatedListener(updateSensor);
  callKit.addAudioSessionDeactivatedListener(updateSensor);
  callKit.addAudioRouteChangedListener(updateSensor);
  // A call can be answered before JavaScript runs.
  updateSensor();
}
