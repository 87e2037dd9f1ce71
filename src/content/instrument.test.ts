import { parseInstrument } from '@/domain/assessmentInstrument';
import instrumentJson from './instrument.json';

const { statements, answerLabels } = instrumentJson;

test('instrument.json is valid', () => {
  expect(parseInstrument(instrumentJson).statements).toHaveLength(30);
});

test.each([
  ['29 statements', { statements: statements.slice(1) }, 'at statements'],
  ['a blank statement', { statements: [...statements.slice(1), ' '] }, 'at statements.29'],
  ['a repeated statement', { statements: [...statements.slice(1), statements[1]] }, 'duplicate'],
  ['4 answer labels', { answerLabels: answerLabels.slice(1) }, 'at answerLabels'],
  ['no attribution', { attribution: undefined }, 'at attribution'],
  ['an empty instrumentId', { instrumentId: '' }, 'at instrumentId'],
  ['an unknown field', { scoringKey: [] }, 'at scoringKey'],
])('parseInstrument rejects %s and names the cause', (_description, overrides, expectedMessage) => {
  expect(() => parseInstrument({ ...instrumentJson, ...overrides })).toThrow(expectedMessage);
});
