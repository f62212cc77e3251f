import { KEY_RANDOM_BYTES, keyFrom } from '@/domain/sync/syncKey';
import { seededRandom, type SeededRandom } from '../../../dev/seededRandom';
import { at } from '../../rows';
import type { Backup } from '../../server/memoryStore';
import { createStandIn } from '../../server/standIn';
import { settled } from '../../settled';
import { testDevice } from '../../testDevice';
import { addressOf, keyOf, linkOf } from '../household';
import { Network, type Call } from '../Network';
import { Diary } from './Diary';
import { Phone } from './Phone';

/** Two to five phones and a server, with every choice and every id drawn from one seed. */
export class World {
  readonly random: SeededRandom;
  readonly key: string;
  readonly phones: Phone[] = [];
  /** Requests that wait for a step to decide their fate. */
  readonly inFlight: Call[] = [];
  /** The first is that of an empty server. */
  readonly serverBackups: Backup[] = [new Map()];
  readonly diary = new Diary();
  /** In half the worlds, so that the later of two changes made apart must be the one that wins. */
  readonly hasTrueClocks: boolean;
  readonly network = new Network(createStandIn({ now: () => this.now + this.serverClockErrorMs }));
  now = at('09:00');
  serverClockErrorMs = 0;

  constructor(seed: number) {
    this.random = seededRandom(seed);
    this.hasTrueClocks = seed % 2 === 0;
    this.key = keyFrom(new Uint8Array(KEY_RANDOM_BYTES).map(() => this.random.integer(0, 255)));
    this.network.route = (call) => this.inFlight.push(call);
  }

  async addPhone() {
    const secureBytes = () => Promise.reject(new Error('No phone here may make a key'));
    const randomness = { uuid: this.random.uuid, secureBytes };
    const services = { syncAddress: `https://via-${this.phones.length}.test`, randomness };
    this.phones.push(new Phone(await testDevice({ time: '09:00', services }), this.diary));
  }

  /** Does what the Sync page asks of its user. */
  turnOn({ device, app }: Phone) {
    if (linkOf(device).isPaired && keyOf(device)) void app.sync.turnOn();
    else void app.sync.join(addressOf(device), this.key);
  }

  setClocks() {
    for (const phone of this.phones)
      phone.device.clock.time = this.now + (this.hasTrueClocks ? 0 : phone.clockErrorMs);
  }

  async runTimers(ms: number) {
    this.now += ms;
    this.setClocks();
    jest.advanceTimersByTime(ms);
    await settled();
  }
}
