import { colors } from '../../constants/theme';
import type { AchievementKind } from '../../domain/achievements';

export const BADGE_VIEW_BOX = '0 0 120 120';

interface Layer {
  path: string;
  fill: string;
}

interface BadgeArtwork {
  color: string;
  /** Inked shapes, back to front. The white die-cut edge follows their union. */
  shapes: Layer[];
  /** Drawn over the shapes, without ink. */
  details: Layer[];
}

function drawCircle(x: number, y: number, radius: number): string {
  const diameter = 2 * radius;
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${diameter} 0a${radius} ${radius} 0 1 0 ${-diameter} 0Z`;
}

export const BADGE_ARTWORK: Record<AchievementKind, BadgeArtwork> = {
  // A weight plate worn as a medal.
  personalRecord: {
    color: colors.violet,
    shapes: [
      { path: 'M38 70 25 100l15-2 9 11 13-30Z', fill: colors.violetLight },
      { path: 'M82 70 95 100l-15-2-9 11-13-30Z', fill: colors.violetLight },
      { path: drawCircle(60, 48, 37), fill: colors.violet },
      { path: drawCircle(60, 48, 25), fill: colors.page },
    ],
    details: [
      {
        path: 'm60 30 5.3 11.4 12.3 1.5-9.1 8.5 2.4 12.3L60 57.6l-10.9 6.1 2.4-12.3-9.1-8.5 12.3-1.5Z',
        fill: colors.text,
      },
      { path: 'M29 41a32 32 0 0 1 20-23l1.2 3.3A28.5 28.5 0 0 0 32.4 41.8Z', fill: colors.text },
    ],
  },
  // A hex dumbbell's head with rising chevrons.
  repRecord: {
    color: colors.green,
    shapes: [
      { path: 'M60 11 102 35v50l-42 24-42-24V35Z', fill: colors.green },
      { path: 'M60 31 83 51v14L60 46 37 65V51Z', fill: colors.text },
      { path: 'M60 56 83 76v12L60 71 37 88V76Z', fill: colors.page },
    ],
    details: [{ path: 'M24 39 46 26.4l1.8 3.1L27.5 41.1V52H24Z', fill: colors.text }],
  },
  // A shield with three rising dots.
  dotsTier: {
    color: colors.violet,
    shapes: [
      {
        path: 'M60 11c13 8 26 11 40 11v35c0 25-16 42-40 52C36 99 20 82 20 57V22c14 0 27-3 40-11Z',
        fill: colors.violet,
      },
      {
        path: 'M60 24c10 5 19 8 29 9v24c0 18-11 31-29 40-18-9-29-22-29-40V33c10-1 19-4 29-9Z',
        fill: colors.page,
      },
    ],
    details: [
      { path: drawCircle(46, 72, 5), fill: colors.violet },
      { path: drawCircle(57, 61, 7), fill: colors.violetLight },
      { path: drawCircle(72, 47, 9.5), fill: colors.text },
    ],
  },
  // A kettlebell with a bolt.
  volumeBest: {
    color: colors.yellow,
    shapes: [
      { path: 'M33 56 27 30c-2-11 5-18 15-18h36c10 0 17 7 15 18l-6 26Z', fill: colors.yellow },
      { path: 'M44 48 40 31c-1-4 1-6 5-6h30c4 0 6 2 5 6l-4 17Z', fill: colors.text },
      { path: 'M40 108a38 38 0 1 1 40 0Z', fill: colors.yellow },
    ],
    details: [
      { path: 'M65 52 45 80h13l-4 20 21-29H62Z', fill: colors.page },
      { path: 'M28 72a32 32 0 0 1 14-23l2 3a28.5 28.5 0 0 0-12.5 20.4Z', fill: colors.text },
    ],
  },
  // A calendar page with a flame.
  streak: {
    color: colors.orange,
    shapes: [
      {
        path: 'M29 22h62a12 12 0 0 1 12 12v61a12 12 0 0 1-12 12H29a12 12 0 0 1-12-12V34a12 12 0 0 1 12-12Z',
        fill: colors.orange,
      },
      { path: 'M17 43h86v52a12 12 0 0 1-12 12H29a12 12 0 0 1-12-12Z', fill: colors.page },
      { path: 'M34 17a5 5 0 0 1 10 0v11a5 5 0 0 1-10 0Z', fill: colors.text },
      { path: 'M76 17a5 5 0 0 1 10 0v11a5 5 0 0 1-10 0Z', fill: colors.text },
    ],
    details: [
      {
        path: 'M62 49c1 11 17 17 17 32a19 19 0 0 1-38 0c0-6 3-11 7-15 0 4 2 6 4 7 0-10 3-18 10-24Z',
        fill: colors.orange,
      },
      { path: 'M61 76c2 6 8 8 8 15a9 9 0 0 1-18 0c0-7 7-9 10-15Z', fill: colors.yellow },
    ],
  },
};
