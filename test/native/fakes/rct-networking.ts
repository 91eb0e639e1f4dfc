import { DeviceEventEmitter } from 'react-native';
import convertRequestBody from 'react-native/Libraries/Network/convertRequestBody';

// Replaces the native side of React Native's XMLHttpRequest, so axios and FormData run unchanged.

export interface NativeRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  body: { string?: string; formData?: { fieldName: string; uri?: string }[] };
}

/** Receives each request, and resolves with the JSON body of its response. */
export const handleRequest = jest.fn<Promise<unknown>, [NativeRequest]>();

let requestCount = 0;

export const RCTNetworking = {
  addListener: DeviceEventEmitter.addListener.bind(DeviceEventEmitter),
  abortRequest() {},

  async sendRequest(
    method: string,
    _trackingName: string,
    url: string,
    headers: Record<string, string>,
    data: unknown,
    _responseType: string,
    _hasIncrementalUpdates: boolean,
    _timeoutMs: number,
    onCreated: (requestId: number) => void,
  ): Promise<void> {
    requestCount += 1;
    const requestId = requestCount;
    onCreated(requestId);

    const response = await handleRequest({ method, url, headers, body: convertRequestBody(data) });
    DeviceEventEmitter.emit('didReceiveNetworkResponse', [requestId, 200, {}, url]);
    DeviceEventEmitter.emit('didReceiveNetworkData', [requestId, JSON.stringify(response)]);
    DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, null]);
  },
};
