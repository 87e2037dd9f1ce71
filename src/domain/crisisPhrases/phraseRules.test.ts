import { detectCrisisLanguage } from '../crisisLanguage';
import { meetsConditions } from '../crisisLanguageConditions';
import { findMatches } from '../crisisLanguageTemplates';
import { tokenizeText } from '../crisisLanguageTokens';
import { PHRASE_RULES } from './phraseRules';
import { SPELLING_VARIANTS } from './spellingVariants';
import { WORD_GROUPS } from './wordGroups';

const RULES = Object.values(PHRASE_RULES).flat();
const PHRASES = RULES.flatMap((rule) => rule.phrases);
const TEMPLATES = [
  ...PHRASES,
  ...RULES.flatMap((rule) =>
    [rule.after, rule.near, rule.notAfter, rule.notBefore, rule.notInClause].flat(2),
  ).filter(Boolean),
  ...Object.values(WORD_GROUPS).flat(),
];
const GROUP_REFERENCE = /<([a-z-]+)>/g;

const TERM = String.raw`(?:[a-z0-9]+~?|Name|Number|<[a-z-]+>|/|\.\.\.)`;
const ALTERNATIVES = `${TERM}(?:[ |]${TERM})*`;
const ELEMENT = String.raw`(?:${TERM}|\(${ALTERNATIVES}\)|\[${ALTERNATIVES}\])`;
const VALID_TEMPLATE = new RegExp(`^${ELEMENT}(?: ${ELEMENT})*$`);

/** Expands `template` with the first alternative of each term and without optional terms. */
function expandTemplate(template) {
  return template
    .replace(/\[.*?\]|\.\.\.|~/g, '')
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

  // The matcher itself references the two subject groups.
  expect(new Set([...references, 'writer-subject', 'other-subject'])).toEqual(
    new Set(Object.keys(WORD_GROUPS)),
  );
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

test.each(RULES)('a rule matches its example "$example"', (rule) => {
  const tokens = tokenizeText(rule.example);
  const tree = { templates: rule.phrases };

  const matches = tokens.flatMap((_, index) =>
    findMatches(tree, tokens, index).filter(({ endIndex }) =>
      meetsConditions(rule, tokens, index, endIndex),
    ),
  );

  expect(matches).not.toEqual([]);
});

test.each(Object.entries(PHRASE_RULES))(
  'every example of a %s rule returns that kind',
  (kind, rules) => {
    const examples = rules.map(({ example }) => example);

    expect(examples.filter((example) => detectCrisisLanguage(example) !== kind)).toEqual([]);
  },
);
