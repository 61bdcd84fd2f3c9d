import fc from 'fast-check';

import { listRows, Simulation } from './model/Simulation';
import type { Step } from './model/Simulation';
import { setUpTestServer } from './support/TestServer';

const SEQUENCE_COUNT = Number(process.env.MODEL_SEQUENCE_COUNT ?? 15);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const TIMEOUT_MS = 120_000 + SEQUENCE_COUNT * 10_000;

const server = setUpTestServer();

const stepArbitrary = fc.record({
  action: fc.oneof(
    fc.constantFrom(...Object.keys(new Simulation(server).actions)),
    fc.constantFrom('edit', 'edit', 'logWorkout', 'toggleConnection', 'resolveRejection'),
  ),
  phoneIndex: fc.integer({ min: 0, max: 1 }),
  choice: fc.integer({ min: 0, max: 59 }),
});

function indexById(rows) {
  return Object.fromEntries(rows.map((row) => [row.id, row]));
}

async function expectConvergence(steps: Step[]) {
  const simulation = new Simulation(server);
  const { model, phones, savedRowsByName } = simulation;
  try {
    await simulation.start();
    for (const step of steps) await simulation.runStep(step);
    await simulation.drainQueues();

    const expectedRows = indexById(
      Object.entries(model.getLiveRows()).map(([id, name]) => ({
        ...savedRowsByName.get(name),
        id,
      })),
    );
    expect(simulation.mismatches).toEqual([]);
    expect(model.listUnreceivedNames()).toEqual([]);
    expect(simulation.deletedRowIds.filter((rowId) => !model.isDeleted(rowId))).toEqual([]);
    for (const phone of [...phones, await server.createPhone(simulation.session)]) {
      expect(phone.state.queue.entries).toEqual([]);
      expect(indexById(listRows(phone))).toEqual(expectedRows);
      phone.isOnline = false;
      await phone.restart();
      expect(indexById(listRows(phone))).toEqual(expectedRows);
    }
  } finally {
    server.killPhones();
  }
}

test(
  'after random edits and faults, both phones, their storage and the server equal the model',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, { minLength: 1, maxLength: 50, size: 'max' }),
        expectConvergence,
      ),
      {
        numRuns: SEQUENCE_COUNT,
        seed: SEED,
      },
    ),
  TIMEOUT_MS,
);
