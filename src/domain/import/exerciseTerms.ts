import { toLookupKey, toWords } from './words';

/** Other spellings and translations of the terms that catalog names consist of. */
const SPELLINGS_BY_TERM: Record<string, string> = {
  barbell: `bb, barbel, barra, barre, Langhantel, LH, bilanciere, sztanga, sztangą, skivstång, штанга,
    штангой, штанги, штангою, بار, बारबेल, บาร์เบล, バーベル, 바벨, 杠铃`,
  dumbbell: `db, dumbell, mancuerna, halteres, haltère, Kurzhantel, KH, manubrio, manubri, hantle,
    hantel, dambıl, гантели, гантель, ダンベル, 덤벨, 哑铃`,
  machine:
    'máquina, Maschine, Masch, macchina, maszyna, maskin, makine, тренажер, マシン, 머신, 器械',
  cable: 'polea, polia, cabo, poulie, Kabel, Kabelzug, cavo, cavi, ケーブル, 케이블, 绳索',
  smith: 'Multipresse, multipower',
  assisted: 'asistida, asistido, assistida, assistido, assisté, assistée, unterstützt, assistito',
  fly: 'flies, flye, flys',
  press: 'presses',
  crunch: 'crunches',
  calf: 'calves',
  up: 'ups',
  'pull up': 'pullup',
  'chin up': 'chinup',
  'push up': 'pushup',
  'sit up': 'situp',
  'pull down': 'pulldown',
  'push down': 'pushdown, pressdown',
  'skull crusher': 'skullcrusher',
  'dead lift': 'deadlift, dl',
  'bench press': 'benchpress',
  'bent over': 'bentover',
  'overhead press': 'ohp',
  'romanian dead lift': 'rdl',
  single: 'one',
};
/** Words that do not change which exercise a name means. */
const IGNORED_WORDS = new Set(['with', 'w', 'the', 'and', 'on', 'flat', 'con', 'com', 'mit']);
const MIN_PLURAL_LENGTH = 4;

function toSingular(word: string): string {
  return word.length >= MIN_PLURAL_LENGTH ? word.replace(/([^s])s$/, '$1') : word;
}

const TERMS_BY_SPELLING = new Map(
  Object.entries(SPELLINGS_BY_TERM).flatMap(([terms, spellings]) =>
    spellings.split(',').map((spelling) => [toSingular(toLookupKey(spelling)), terms.split(' ')]),
  ),
);

/** Returns the distinct words of `name`, each in its one canonical spelling. */
export function toTerms(name: string): string[] {
  const terms = toWords(name)
    .filter((word) => !IGNORED_WORDS.has(word))
    .map(toSingular)
    .flatMap((word) => TERMS_BY_SPELLING.get(word) ?? word);
  // A Smith machine is a machine, whether or not the name says so.
  return [...new Set(terms.includes('smith') ? [...terms, 'machine'] : terms)];
}

/** Returns a key that is equal for `Bench Press (Dumbbell)` and `DB Bench Press`. */
export function toSignature(name: string): string {
  return toTerms(name).sort().join(' ');
}
