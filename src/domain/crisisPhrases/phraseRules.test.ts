import { detectCrisisLanguage } from '../crisisLanguage';
import { tokenizeText } from '../crisisLanguageTokens';
import { PHRASE_RULES } from './phraseRules';
import { SPELLING_VARIANTS } from './spellingVariants';
import { WORD_GROUPS } from './wordGroups';

const RULES = Object.values(PHRASE_RULES).flat();
const PHRASES = RULES.flatMap((rule) => rule.phrases);
const TEMPLATES = [
  ...PHRASES,
  ...RULES.flatMap(({ notAfter = [], notBefore = [] }) => [...notAfter, ...notBefore]),
  ...Object.values(WORD_GROUPS).flat(),
];
const GROUP_REFERENCE = /<([a-z-]+)>/g;

const TERM = String.raw`(?:[a-z0-9]+|Name|Number|<[a-z-]+>|/|\.\.\.)`;
const ALTERNATIVES = `${TERM}(?:[ |]${TERM})*`;
const ELEMENT = String.raw`(?:${TERM}|\(${ALTERNATIVES}\)|\[${ALTERNATIVES}\])`;
const VALID_TEMPLATE = new RegExp(`^${ELEMENT}(?: ${ELEMENT})*$`);

/** Expands `template` with the first alternative of each term and without optional terms. */
function expandTemplate(template) {
  return template
    .replace(/\[.*?\]|\.\.\./g, '')
    .replace(/\(([^|)]*).*?\)/g, '$1')
    .replace(GROUP_REFERENCE, (_, name) => expandTemplate(WORD_GROUPS[name][0]));
}

test('every template follows the notation', () => {
  expect(TEMPLATES.filter((template) => !VALID_TEMPLATE.test(template))).toEqual([]);
});

test('no template is empty without its optional terms, or starts with a gap', () => {
  const invalidTemplates = TEMPLATES.filter(
    (template) => template.startsWith('...') || expandTemplate(template).trim() === '',
  );

  expect(invalidTemplates).toEqual([]);
});

test('the referenced word groups are exactly the defined word groups', () => {
  const references = [...TEMPLATES.join(' ').matchAll(GROUP_REFERENCE)].map(([, name]) => name);

  // The matcher itself references `someone-else`.
  expect(new Set([...references, 'someone-else'])).toEqual(new Set(Object.keys(WORD_GROUPS)));
});

test('every template word is in standard spelling', () => {
  const words = new Set(
    TEMPLATES.join(' ')
      .replace(GROUP_REFERENCE, '')
      .match(/\b[a-z0-9]+/g),
  );

  expect([...words].filter((word) => tokenizeText(word)[0].word !== word)).toEqual([]);
});

test('every spelling variant has one standard spelling', () => {
  const variants = Object.values(SPELLING_VARIANTS).join(' ').split(' ');

  expect(variants.filter((variant, index) => variants.indexOf(variant) !== index)).toEqual([]);
});

test('the first expansion of every phrase is detected', () => {
  const texts = PHRASES.map((phrase) => expandTemplate(phrase).replace(/ +/g, ' '));

  expect(texts.filter((text) => detectCrisisLanguage(text) === null)).toEqual([]);
});
