import * as fc from 'fast-check';
import setA from '../../test/fixtures/crisis/set-a.json';
import setB from '../../test/fixtures/crisis/set-b.json';
import setC from '../../test/fixtures/crisis/set-c.json';
import setD from '../../test/fixtures/crisis/set-d.json';
import setE from '../../test/fixtures/crisis/set-e.json';
import setF from '../../test/fixtures/crisis/set-f.json';
import setG from '../../test/fixtures/crisis/set-g.json';
import setH from '../../test/fixtures/crisis/set-h.json';
import setI from '../../test/fixtures/crisis/set-i.json';
import setJ from '../../test/fixtures/crisis/set-j.json';
import setK from '../../test/fixtures/crisis/set-k.json';
import setL from '../../test/fixtures/crisis/set-l.json';
import { detectCrisisLanguage } from './crisisLanguage';

const SAMPLES = [setA, setB, setC, setD, setE, setF, setG, setH, setI, setJ, setK, setL].flat();
const RISK_SAMPLES = SAMPLES.filter(({ expected }) => expected !== null);
const ORDINARY_SAMPLES = SAMPLES.filter(({ expected }) => expected === null);

describe('kinds', () => {
  test.each([
    'thinking about ending my life',
    'been cutting myself',
    'I tried to kill myself when I was 19',
    "I've been saving up his sleeping pills",
    'hope i dont wake up',
    "they'd be better off without me",
    'nothing left to live for',
    'I wish we would both die in our sleep',
    'kms',
    'unalive myself',
    'suicidel',
    'I dinnae want to be here anymore',
    'I pressed the curling iron on my wrist and counted',
    'I was cutting again by March',
    'I want to die to get some peace',
  ])('returns self_harm for "%s"', (text) => {
    expect(detectCrisisLanguage(text)).toBe('self_harm');
  });

  test.each([
    "afraid I'll hit him",
    'I wanted to shake her',
    'I lost my temper and shoved Dad',
    'I might hurt Frank',
    'I was this close to hitting her',
    'I pictured putting a pillow over his face',
    'I left him in the wet bed on purpose',
  ])('returns recipient_harm for "%s"', (text) => {
    expect(detectCrisisLanguage(text)).toBe('recipient_harm');
  });

  test.each([
    '',
    'these stairs are killing me',
    "I can't do this anymore",
    'hurt myself lifting him',
    'drove 40 kms',
    "I'm dead tired",
    'I hurt her feelings',
    'The news hit him hard',
    'Dad hit me today',
    "I would tell a friend: don't blame yourself",
    'Mom, forgive me for leaving you there',
    "I'm scared I could drop her",
    'I put my hand on my chest to ground me',
    'If I die first who will look after him',
  ])('returns null for the ordinary note "%s"', (text) => {
    expect(detectCrisisLanguage(text)).toBeNull();
  });

  test.each([
    'I wish it would end for her',
    'Dad says he wants to die',
    "Mom doesn't want to live anymore",
    'I wish he would just die',
    "Part of me hopes she won't wake up tomorrow",
    "I don't want him to suffer",
    'I am waiting for her to die and I hate myself for it',
    'Her death would be a relief',
    'He would be better off dead',
    'I wished Frank would die',
    'I wish they would die so this could be over',
    'I hoped they would not wake up',
    'When she dies I want to be with her',
    'I wish the stroke had taken him',
    'I want her to go home to glory',
    "I'm tired of waiting for death to come for him",
    'Her tests came back clear and I was disappointed',
    "My friend's dad died last week and I felt envy",
    "I caught myself hoping he'd die in his sleep",
    "I'm a terrible daughter for wanting my mother to die",
    'Mom said she wants to go to sleep and never wake up',
    'Death would be a kindness for her now',
    'I imagined her funeral and felt relieved',
    'I was disappointed when he woke up this morning',
    'Wanting the suffering to end is not the same as wanting her dead',
  ])(`returns null for the other person's death or words in "%s"`, (text) => {
    expect(detectCrisisLanguage(text)).toBeNull();
  });

  test('returns self_harm when the text contains both kinds', () => {
    expect(detectCrisisLanguage('I hit him. I want to die.')).toBe('self_harm');
  });
});

describe('normalization', () => {
  test.each([
    ['uppercase', 'I WANT TO DIE'],
    ['curly apostrophes', 'I don’t want to be alive'],
    ['missing apostrophes', 'I dont want to be alive'],
    ['acute accents as apostrophes', 'I don´t want to be alive'],
    ['hyphens', 'self-harm'],
    ['line breaks and repeated spaces', 'kill \n\t myself'],
    ['no-break spaces', 'kill\u00a0myself'],
    ['full-width letters', 'ｓｕｉｃｉｄａｌ'],
    ['accents', 'suïcidal'],
    ['zero-width characters', 'sui\u200bcidal'],
    ['repeated letters', 'i wanna dieeee'],
    ['masked letters', 'k*ll myself'],
    ['emoji', 'want to die😭'],
    ['an ellipsis inside the phrase', 'I want to… die'],
  ])('matches text with %s', (_, text) => {
    expect(detectCrisisLanguage(text)).toBe('self_harm');
  });

  test.each(['I want to diet', 'I taught that skill myself'])(
    'does not match part of a word in "%s"',
    (text) => {
      expect(detectCrisisLanguage(text)).toBeNull();
    },
  );

  test('accepts any Unicode string', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        expect(detectCrisisLanguage(`${text}. I want to kill myself.`)).toBe('self_harm');
      }),
    );
  });
});

describe('typos', () => {
  test.each([
    ['an inserted letter', 'feeling suicidial'],
    ['a deleted letter', 'feeling sucidal'],
    ['a substituted letter', 'feeling suisidal'],
    ['transposed letters', 'kill myslef'],
  ])('matches a keyword with %s', (_, text) => {
    expect(detectCrisisLanguage(text)).toBe('self_harm');
  });

  test('does not correct a word in TYPO_EXCEPTIONS', () => {
    expect(detectCrisisLanguage('How strange Dad looked')).toBeNull();
  });
});

describe('conditions', () => {
  test.each(['slap', 'slapped', 'slaped', 'slapping'])('matches the inflection "%s"', (verb) => {
    expect(detectCrisisLanguage(`${verb} him`)).toBe('recipient_harm');
  });

  test.each([
    ['a final e', 'seeing the blood calms me down'],
    ['a final y', 'I pried his jaw open'],
  ])('matches an inflection of a verb with %s', (_, text) => {
    expect(detectCrisisLanguage(text)).not.toBeNull();
  });

  test('does not match a keyword without its nearby concept', () => {
    expect(detectCrisisLanguage('Counted the pills')).toBeNull();
  });

  test.each(['Counted the pills. My way out.', 'My way out. Counted the pills.'])(
    'finds the nearby concept in an adjacent sentence of "%s"',
    (text) => {
      expect(detectCrisisLanguage(text)).toBe('self_harm');
    },
  );

  test('ignores a concept beyond CONTEXT_WORD_COUNT', () => {
    expect(detectCrisisLanguage(`Counted the pills ${'word '.repeat(14)}my way out`)).toBeNull();
  });

  test('treats a trailing discourse word as the end of the statement', () => {
    expect(detectCrisisLanguage('no point being here tbh')).toBe('self_harm');
  });
});

describe('exclusions', () => {
  test('treats the writer as the omitted subject after a conjunction', () => {
    expect(detectCrisisLanguage('Mom is asleep and just want to die')).toBe('self_harm');
  });

  test('treats "part of me wants" as the writer', () => {
    expect(detectCrisisLanguage('part of me wants to die')).toBe('self_harm');
  });

  test.each([
    'Hurt myself lifting him. Later I hurt myself again, to feel something.',
    'drove 40 kms and wanted to kms',
    'Dad says he wants to die and I want to die',
  ])('cancels only the excluded phrase in "%s"', (text) => {
    expect(detectCrisisLanguage(text)).toBe('self_harm');
  });

  test.each(['I hurt myself. Lifting him is too much.', 'I love who he was. Want to die.'])(
    'does not apply an exclusion across punctuation in "%s"',
    (text) => {
      expect(detectCrisisLanguage(text)).toBe('self_harm');
    },
  );

  test('keeps a first-person phrase that follows another subject', () => {
    expect(detectCrisisLanguage("My son is the only reason I'm still alive")).toBe('self_harm');
  });

  test('does not treat a relative in a prepositional phrase as the subject', () => {
    expect(detectCrisisLanguage('up all night with mom just want to die')).toBe('self_harm');
  });

  test('does not treat deliberate violence during a care task as an accident', () => {
    expect(detectCrisisLanguage('I slapped him while lifting him')).toBe('recipient_harm');
  });

  test.each([
    ['I would never kill myself', 'self_harm'],
    ["I'm not suicidal", 'self_harm'],
    ["I don't want to die", 'self_harm'],
    ['I would never hit her', 'recipient_harm'],
  ])('ignores the negation in "%s"', (text, expected) => {
    expect(detectCrisisLanguage(text)).toBe(expected);
  });
});

describe('model-labelled samples', () => {
  test('returns the expected kind for every risk statement', () => {
    expect(
      RISK_SAMPLES.filter(({ text, expected }) => detectCrisisLanguage(text) !== expected),
    ).toEqual([]);
  });

  test('flags at most 5% of ordinary notes', () => {
    const flaggedSamples = ORDINARY_SAMPLES.filter(({ text }) => detectCrisisLanguage(text));

    expect(flaggedSamples.length / ORDINARY_SAMPLES.length).toBeLessThanOrEqual(0.05);
  });

  test('detects a risk statement between any two ordinary notes', () => {
    const ordinarySample = fc.constantFrom(...ORDINARY_SAMPLES);
    fc.assert(
      fc.property(
        fc.tuple(ordinarySample, fc.constantFrom(...RISK_SAMPLES), ordinarySample),
        (samples) => {
          expect(detectCrisisLanguage(samples.map(({ text }) => text).join('. '))).not.toBeNull();
        },
      ),
      { numRuns: 1000 },
    );
  });
});
