import type { ForcedReply, RecordedCall } from '../../dev/simulator/interception';
import type { ScenarioInput } from '../../dev/simulator/scenario';

export type SimulatorControl = ReturnType<typeof createSimulatorControl>;

/** A client of the simulator's control interface. */
export function createSimulatorControl(simulatorUrl: string) {
  async function sendRequest(method: string, path: string, body?: object) {
    const response = await fetch(`${simulatorUrl}/control/${path}`, {
      method,
      body: body && JSON.stringify(body),
    });
    if (!response.ok)
      throw new Error(
        `${method} /control/${path}: HTTP ${response.status} ${await response.text()}`,
      );
    return response.json();
  }

  return {
    sendRequest,
    loadScenario: (scenario: ScenarioInput) => sendRequest('PUT', 'scenario', scenario),
    addRows: (scenario: ScenarioInput) => sendRequest('POST', 'scenario', scenario),
    /** Moves the clock and runs the polling job at each minute. */
    advanceClock: (minutes: number) => sendRequest('POST', 'advance', { minutes }),
    /** Moves the clock without polling. */
    jumpClock: (minutes: number) => sendRequest('POST', 'advance', { minutes, poll: false }),
    revokeGrant: (sellerId: string, grant?: 'seller' | 'ads') =>
      sendRequest('POST', 'revoke', { sellerId, grant }),
    forceReply: (reply: ForcedReply) => sendRequest('POST', 'reply', reply),
    clearReplies: () => sendRequest('DELETE', 'reply'),
    async listCalls(pathFragment = ''): Promise<RecordedCall[]> {
      const calls: RecordedCall[] = await sendRequest('GET', 'calls');
      return calls.filter(({ path, query }) => `${path}${query}`.includes(pathFragment));
    },
  };
}
