import { parseInstrument, type Instrument } from '@/domain/assessmentInstrument';
import instrumentJson from './instrument.json';

/** docs/assessment.md describes how to replace the wording. */
export const INSTRUMENT: Instrument = parseInstrument(instrumentJson);
