import { createParser } from 'eventsource-parser';
import { getDevAddresses } from './devAddresses';

const RECONNECT_DELAY_MS = 1000;

const subscriptions = new Set<{ eventName: string; handleData: (json: string) => void }>();

export function subscribeToSimulator<Data>(
  eventName: string,
  listener: (data: Data) => void,
): () => void {
  const subscription = { eventName, handleData: (json: string) => listener(JSON.parse(json)) };
  subscriptions.add(subscription);
  return () => subscriptions.delete(subscription);
}

// Phones have no EventSource, but their fetch streams.
async function readEventStream(): Promise<void> {
  const parser = createParser({
    onEvent: ({ event, data }) => {
      for (const { eventName, handleData } of subscriptions) {
        if (eventName === event) handleData(data);
      }
    },
  });
  const { body } = await fetch(`${getDevAddresses().simulatorUrl}/control/events`);
  if (!body) return;
  const reader = body.getReader();
  const decoder = new TextDecoder();
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    parser.feed(decoder.decode(chunk.value, { stream: true }));
  }
}

export function connectToSimulator(): void {
  const scheduleReconnect = () => setTimeout(connectToSimulator, RECONNECT_DELAY_MS);
  readEventStream().then(scheduleReconnect, scheduleReconnect);
}

/** Posts JSON to `/control/<path>`, and throws when the simulator is unreachable or refuses. */
export async function postToSimulator<Result>(path: string, body: object): Promise<Result> {
  const response = await fetch(`${getDevAddresses().simulatorUrl}/control/${path}`, {
    method: 'POST',
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`/control/${path} returned HTTP ${response.status}`);
  return response.json();
}
