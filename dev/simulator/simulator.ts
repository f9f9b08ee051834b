import { EventEmitter } from 'node:events';
import pLimit from 'p-limit';
import { Ledger } from './ledger';
import { scenarioSchema, type ScenarioInput } from './scenario';

/** The state that all of the simulator's routes share: the ledger, the clock and the events. */
export class Simulator {
  ledger = new Ledger();
  clockOffsetMs = 0;
  /** Each `message` goes to the dev app's event stream. */
  readonly events = new EventEmitter<{ message: [name: string, data: unknown] }>().setMaxListeners(
    0,
  );
  readonly url: string;
  readonly functionsUrl: string;
  // A timed poll must not overlap an advance of the clock or a reset.
  private readonly runExclusively = pLimit(1);

  constructor(url: string, functionsUrl: string) {
    this.url = url;
    this.functionsUrl = functionsUrl;
  }

  getNowMs(): number {
    return Date.now() + this.clockOffsetMs;
  }

  setClockOffset(offsetMs: number): void {
    this.clockOffsetMs = offsetMs;
    this.events.emit('message', 'clock', { offsetMs });
  }

  /** Replaces the ledger, which also resets all state made with `defineScenarioState`. */
  loadScenario(input: ScenarioInput): void {
    const scenario = scenarioSchema.parse(input);
    const offsetMs = scenario.now ? Date.parse(scenario.now) - Date.now() : 0;
    const ledger = new Ledger();
    ledger.addScenario(scenario, Date.now() + offsetMs);
    this.ledger = ledger;
    this.setClockOffset(offsetMs);
  }

  addScenario(input: ScenarioInput): void {
    this.ledger.addScenario(scenarioSchema.parse(input), this.getNowMs());
  }

  async callDevBackend(action: 'reset' | 'poll'): Promise<void> {
    const response = await this.runExclusively(() =>
      fetch(`${this.functionsUrl}/devControl/${action}`, { method: 'POST' }),
    );
    if (!response.ok) throw new Error(`devControl/${action} returned HTTP ${response.status}`);
  }
}

/** Returns a getter for state that starts afresh whenever a scenario is loaded. */
export function defineScenarioState<State extends object>(createState: () => State) {
  const statesByLedger = new WeakMap<Ledger, State>();
  return ({ ledger }: Simulator): State => {
    const state = statesByLedger.get(ledger) ?? createState();
    statesByLedger.set(ledger, state);
    return state;
  };
}
