import * as v from 'valibot';
import { ASSESSMENT_ITEM_COUNT } from './assessment';

const textSchema = v.pipe(v.string(), v.trim(), v.nonEmpty());

const instrumentSchema = v.strictObject({
  /** Identifies the wording. Scores are compared only between assessments with the same value. */
  instrumentId: textSchema,
  attribution: textSchema,
  /** The labels of the answers 1 to 5. */
  answerLabels: v.strictTuple([textSchema, textSchema, textSchema, textSchema, textSchema]),
  /** In the item order of ProQOL 5, on which the scoring key depends. */
  statements: v.pipe(
    v.array(textSchema),
    v.length(ASSESSMENT_ITEM_COUNT),
    v.check((texts) => new Set(texts).size === texts.length, 'statements contains a duplicate'),
  ),
});

export type Instrument = v.InferOutput<typeof instrumentSchema>;

/** Throws an error that names the path of each invalid field. */
export function parseInstrument(input: unknown): Instrument {
  const result = v.safeParse(instrumentSchema, input);
  if (!result.success) throw new TypeError(`Invalid instrument:\n${v.summarize(result.issues)}`);
  return result.output;
}
