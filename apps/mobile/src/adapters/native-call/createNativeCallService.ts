import type { Clock } from '@callega/core/dates';
import { MediaStream as NativeMediaStream, registerGlobals } from '@livekit/react-native-webrtc';
import * as callKit from 'expo-callkit-telecom';
import type { Functions } from 'firebase/functions';
import { Platform } from 'react-native';

import { callFunction } from '../../services/callFunction';
import type { CallService } from '../../services/CallService';
import type { DeviceNetworkService } from '../createNetworkService';
import { onForeground } from '../onForeground';
import { SipCallService } from '../sip/SipCallService';
import type { Microphone } from '../sip/WebRtc';
import { controlProximitySensor } from './controlProximitySensor';
import { createForegroundService } from './createForegroundService';
import { SystemCallScreen } from './SystemCallScreen';

interface NativeCallServiceOptions {
  functions: Functions;
  clock: Clock;
  networkService: DeviceNetworkService;
}

async function openMicrophone(): Promise<Microphone> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  return {
    stream,
    close() {
      // Unlike in a browser, stopping a track does not free its native audio source.
      if (stream instanceof NativeMediaStream) stream.release();
    },
  };
}

export function createNativeCallService(options: NativeCallServiceOptions): CallService {
  const { functions, clock, networkService } = options;
  registerGlobals();
  const foregroundService = Platform.OS === 'android' ? createForegroundService() : null;
  const nativeCallScreen = new SystemCallScreen({ callKit, foregroundService, onForeground });
  if (Platform.OS === 'android') controlProximitySensor(callKit);

  return new SipCallService({
    webRtc: { RTCPeerConnection, RTCSessionDescription, openMicrophone },
    nativeCallScreen,
    clock,
    fetchCredentials: () => callFunction(functions, 'getSipCredentials', {}),
    abortCall: (callId) => callFunction(functions, 'abortCall', { callId }),
    onNetworkChange: networkService.onNetworkJoin,
  });
}
