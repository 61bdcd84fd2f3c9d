import type { TrackedLift } from '../../../domain/types';

export type Placement = TrackedLift | 'squat_front';
type Point = readonly [x: number, y: number];

interface Figure {
  head: Point;
  /** Each list of joints is drawn as one line. */
  limbs: readonly (readonly Point[])[];
  /** The center of a plate, seen end-on. */
  plate?: Point;
  equipmentPath?: string;
}

/** In the coordinates of PlacementDrawing's view box. */
// prettier-ignore
export const PLACEMENT_FIGURES: Record<Placement, Figure> = {
  squat: {
    head: [134, 53],
    limbs: [[[124, 67], [101, 99], [131, 101], [119, 128]]],
    plate: [114, 62],
  },
  squat_front: {
    head: [120, 48],
    limbs: [
      [[107, 128], [100, 103], [114, 96], [108, 65], [95, 77], [93, 61]],
      [[133, 128], [140, 103], [126, 96], [132, 65], [145, 77], [147, 61]],
      [[108, 65], [132, 65]],
      [[114, 96], [126, 96]],
    ],
    equipmentPath: 'M66 61H174M76 47V75M82 44V78M164 47V75M158 44V78',
  },
  deadlift: {
    head: [144, 60],
    limbs: [[[132, 112], [130, 69], [96, 84], [121, 101], [116, 128]]],
    plate: [132, 114],
  },
  bench: {
    head: [160, 93],
    limbs: [[[141, 52], [142, 75], [143, 96], [106, 96], [80, 98], [80, 128]]],
    plate: [141, 50],
    equipmentPath: 'M96 106H172M106 106V130M162 106V130',
  },
  row: {
    head: [150, 50],
    limbs: [[[133, 95], [126, 77], [135, 57], [99, 72], [112, 100], [108, 128]]],
    plate: [133, 96],
  },
  overhead_press: {
    head: [110, 49],
    limbs: [[[130, 35], [131, 56], [113, 63], [114, 92], [118, 110], [114, 128]]],
    plate: [130, 33],
  },
};
