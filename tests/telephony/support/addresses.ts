/** Each role has its own loopback address, so a test can tell whose address a message shows. */
export const PHONE_ADDRESS = '127.0.0.1';
export const GATEWAY_ADDRESS = '127.0.0.2';
export const CARRIER_ADDRESS = '127.0.0.3';
export const REMOTE_PARTY_ADDRESS = '127.0.0.4';

export const BACKEND_BASE_PORT = 25_000;
export const FUNCTIONS_PROXY_PORT = 25_115;

export const GATEWAY_PORTS = {
  SIP_PORT: 25_100,
  WEBSOCKET_PORT: 25_101,
  TURN_PORT: 25_102,
  TURN_TLS_PORT: 25_104,
  RTPENGINE_CONTROL_PORT: 25_106,
  KAMAILIO_WEBSOCKET_PORT: 25_107,
  TRUNK_PORT: 25_110,
  RTP_PORT_MIN: 26_000,
  RTP_PORT_MAX: 26_399,
  TURN_RELAY_PORT_MIN: 26_400,
  TURN_RELAY_PORT_MAX: 26_699,
};

/** The first of eight ports. */
export const OBJECT_STORE_PORT = 25_120;

export const FIRST_REMOTE_PARTY_PORT = 25_200;
export const REMOTE_PARTY_RTP_PORTS = '26700-26999';
