import { EQUIPMENT_TYPES, type Equipment, type MuscleGroup } from '../types';
import { toTerms } from './exerciseTerms';
import { indexByName } from './words';

const MUSCLE_GROUPS_BY_MUSCLE = indexByName<MuscleGroup>({
  legs: `leg, quadricep, quad, hamstring, gluteal, glute, calf, hip, adductor, abductor, pierna, perna,
    gemelo, cadera, jambe, Beine, gambe, ноги`,
  back: 'back, lat, trapeziu, trap, espalda, costa, dos, Rücken, schiena, спина',
  chest: 'chest, pec, pecho, peito, pectoraux, Brust, petto, грудь',
  shoulders: 'shoulder, deltoid, delt, hombro, ombro, épaule, Schultern, spalle, плечи',
  arms: 'arm, bicep, tricep, forearm, wrist, brazo, muñeca, Arme, бицепс, трицепс',
  core: 'core, ab, abs, abdominal, oblique, Bauch',
});

/** Movements in order of precedence. A pattern can match inside a word, for German compounds. */
const MOVEMENTS: [MuscleGroup, RegExp][] = [
  ['core', /crunch|plank|twist|sit up|rollout|torso|(leg|knee) raise/],
  [
    'legs',
    /squat|lunge|thrust|jump|swing|romanian|sentadilla|zancada|agachamento|kniebeuge|bein|waden/,
  ],
  [
    'shoulders',
    /lateral raise|overhead press|upright|face pull|rear|reverse fly|jerk|seit.*heben|schulter/,
  ],
  [
    'back',
    /\brow|pull|\bchin\b|dead lift|shrug|clean|snatch|remo|jalon|dominada|rudern|klimmz|latz|kreuzheben/,
  ],
  ['arms', /curl|push down|skull|\bdip|gripper|trizep|bizep|france/],
  ['chest', /bench|fly|push up|press|banca|supino|apertura|flexion|bankdr|brust/],
];

/** Returns the group of the first muscle that `text` names. */
export function findMuscleGroup(text: string): MuscleGroup | null {
  // In "single arm row" and "leg raise", the named limb is not what is trained.
  const terms = toTerms(text.replace(/(single|one|straight)[ -]arm|leg raise/i, ''));
  return terms.map((term) => MUSCLE_GROUPS_BY_MUSCLE.get(term)).find(Boolean) ?? null;
}

export function findMovementMuscleGroup(name: string): MuscleGroup | null {
  const key = toTerms(name).join(' ');
  return MOVEMENTS.find(([, pattern]) => pattern.test(key))?.[0] ?? null;
}

export function findEquipment(text: string): Equipment | null {
  const terms = toTerms(text);
  // The last match wins, because a "Barbell Bench Press (Smith Machine)" uses a machine.
  return EQUIPMENT_TYPES.filter((equipment) => terms.includes(equipment)).at(-1) ?? null;
}
