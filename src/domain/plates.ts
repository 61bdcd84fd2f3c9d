import type { PlateInventory } from './types';
import { roundToDecimals } from './units';

const WARMUP_STEPS = [
  { fraction: 0, reps: 10 },
  { fraction: 0.4, reps: 5 },
  { fraction: 0.6, reps: 3 },
  { fraction: 0.8, reps: 2 },
];

/** A loaded bar. Weights are in the unit of the inventory. */
export interface BarLoad {
  totalWeight: number;
  /** The plates on each side, heaviest first. */
  sidePlates: number[];
}

/**
 * Returns the plates for every total that `inventory` can make. Taking the heaviest plate that fits
 * would miss totals when pairs are limited: 30 a side is 15 + 15 for a lifter who also owns a 20.
 */
function mapLoadsByTotal(inventory: PlateInventory): Map<number, number[]> {
  const loads = new Map<number, number[]>([[inventory.barWeight, []]]);
  const lightestFirst = [...inventory.plates].sort((first, second) => first.weight - second.weight);
  for (const { weight, pairCount } of lightestFirst) {
    const lighterLoads = [...loads];
    // A later load replaces an earlier one with the same total, which prefers heavy plates.
    for (let count = 1; count <= pairCount; count++) {
      const addedPlates = Array<number>(count).fill(weight);
      for (const [total, plates] of lighterLoads) {
        loads.set(roundToDecimals(total + 2 * weight * count, 2), addedPlates.concat(plates));
      }
    }
  }
  return loads;
}

const loadsByInventory = new WeakMap<PlateInventory, Map<number, number[]>>();

/** Returns the load that is nearest to `targetWeight`, and the lighter one of two equally near. */
export function findNearestLoad(targetWeight: number, inventory: PlateInventory): BarLoad {
  const loads = loadsByInventory.get(inventory) ?? mapLoadsByTotal(inventory);
  loadsByInventory.set(inventory, loads);

  let nearest: BarLoad = { totalWeight: inventory.barWeight, sidePlates: [] };
  for (const [totalWeight, sidePlates] of loads) {
    const gain =
      Math.abs(nearest.totalWeight - targetWeight) - Math.abs(totalWeight - targetWeight);
    if (gain > 0 || (gain === 0 && totalWeight < nearest.totalWeight)) {
      nearest = { totalWeight, sidePlates };
    }
  }
  return nearest;
}

export interface WarmupSet {
  weight: number;
  reps: number;
}

/** Returns loadable sets that rise from the empty bar and stay under `workingWeight`. */
export function planWarmupSets(workingWeight: number, inventory: PlateInventory): WarmupSet[] {
  const sets: WarmupSet[] = [];
  for (const { fraction, reps } of WARMUP_STEPS) {
    const weight = findNearestLoad(workingWeight * fraction, inventory).totalWeight;
    if (weight < workingWeight && weight !== sets.at(-1)?.weight) sets.push({ weight, reps });
  }
  return sets;
}
